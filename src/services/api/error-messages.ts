import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { getLanguage, i18n } from '@/lib/i18n';
import { formatPrice } from '@/lib/money';

import { ApiError } from './api-error';
import type { FieldError } from './generated';

/** Translates any error into the user's words. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.codes.internal_error');
  if (!(error instanceof ApiError)) return defaultValue;
  // A newer server can answer with a code that this version of the app lacks.
  return i18n.t(`errors.codes.${error.code}`, { defaultValue });
}

function getFieldErrorMessage(fieldName: string, { reason, limit = 0 }: FieldError): string {
  return i18n.t(`errors.fields.${reason}`, {
    limit: fieldName.endsWith('Cents') ? formatPrice(limit, getLanguage()) : String(limit),
    defaultValue: i18n.t('errors.fields.invalid'),
  });
}

/**
 * Puts each field violation of `error` on the form field of the same name, or on the one that
 * `formFieldNames` maps it to. Any other failure goes to `formState.errors.root`.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  formFieldNames: Record<string, Path<Values>> = {},
): void {
  const fieldErrors = Object.entries((error instanceof ApiError && error.body?.fields) || {});
  const setRootError = () => form.setError('root', { message: getErrorMessage(error) });
  if (fieldErrors.length === 0) setRootError();

  for (const [apiName, fieldError] of fieldErrors) {
    const formName = formFieldNames[apiName] ?? (apiName as Path<Values>);
    const message = getFieldErrorMessage(apiName, fieldError);
    if (get(form.getValues(), formName) === undefined) setRootError();
    else form.setError(formName, { message }, { shouldFocus: true });
  }
}
