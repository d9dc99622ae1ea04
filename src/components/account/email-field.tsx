import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/design-system';

type EmailFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues, Output>(
  props: EmailFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
