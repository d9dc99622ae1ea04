import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Field, useFieldBoxStyles, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

type PickerFieldProps = FieldProps & {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
};

/** A field whose value is chosen elsewhere, in a sheet or a system picker. */
export function PickerField({
  value,
  placeholder = '',
  icon,
  disabled,
  onPress,
  ...field
}: PickerFieldProps) {
  const boxStyles = useFieldBoxStyles();
  const text = value || placeholder;
  return (
    <Field {...field}>
      <ScalePressable
        aria-label={`${field.label}, ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[boxStyles.box, !!field.error && boxStyles.invalid, disabled && boxStyles.disabled]}
      >
        {icon && <Icon name={icon} />}
        <Text color={value ? 'text' : 'secondaryText'} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="secondaryText" />
      </ScalePressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
