import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, FormTextField, SelectableRow } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import type { ApplicationValues } from '@/lib/business-schemas';

import { AlertEmailField, NameField } from './profile-fields';

const typeOptions = [
  { type: 'shop', icon: 'storefront-outline' },
  { type: 'farm', icon: 'leaf-outline' },
] as const;

export function IdentityFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ApplicationValues>();

  return (
    <>
      <TypeField />
      <NameField />
      <FormTextField
        control={control}
        name="legalName"
        label={t('business.fields.legalName')}
        hint={t('business.fields.legalNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="siret"
        label={t('business.fields.siret')}
        hint={t('business.fields.siretHint')}
        inputMode="numeric"
      />
      <AlertEmailField />
    </>
  );
}

function TypeField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ApplicationValues, 'type'>({ name: 'type' });
  const { value, onChange } = field;
  const label = t('business.fields.type');

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {typeOptions.map(({ type, icon }) => (
          <SelectableRow
            key={type}
            icon={icon}
            title={t(`business.types.${type}.title`)}
            subtitle={t(`business.types.${type}.subtitle`)}
            isSelected={value === type}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
