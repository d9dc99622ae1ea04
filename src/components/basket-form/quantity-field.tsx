import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, Stepper, Text } from '@/components/design-system';
import type { BasketContentValues } from '@/lib/basket-schema';

const MAX_QUANTITY = 1_000_000;

type QuantityStepperProps = {
  value: number;
  /** The number of held and sold baskets, below which the quantity cannot drop. */
  reservedQuantity?: number;
  error?: string;
  onChange: (quantity: number) => void;
};

export function QuantityStepper({
  reservedQuantity = 0,
  error,
  ...stepperProps
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const label = t('basketForm.labels.quantity');
  return (
    <Field
      label={label}
      isLabelHidden
      hint={
        reservedQuantity > 0
          ? t('basketForm.reservedQuantity', { count: reservedQuantity })
          : undefined
      }
      error={error}
    >
      <View style={styles.row}>
        <Text variant="smallStrong">{label}</Text>
        <Stepper
          label={label}
          min={Math.max(1, reservedQuantity)}
          max={MAX_QUANTITY}
          {...stepperProps}
        />
      </View>
    </Field>
  );
}

export function QuantityField(props: Pick<QuantityStepperProps, 'reservedQuantity'>) {
  const { field, fieldState } = useController<BasketContentValues, 'quantity'>({
    name: 'quantity',
  });
  const { value, onChange } = field;
  return (
    <QuantityStepper
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
