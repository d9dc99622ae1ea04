import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { getLanguage, i18n } from '@/lib/i18n';
import { formatPrice } from '@/lib/money';

import { ApiError, type ApiErrorCode } from './api-error';
import type { ErrorBody, FieldError } from './generated';

function getCodeMessage(code: ApiErrorCode): string {
  // A newer server can answer with a code that this version of the app lacks.
  return i18n.t(`errors.codes.${code}`, { defaultValue: i18n.t('errors.codes.internal_error') });
}

/** Translates any error into the user's words. */
export function getErrorMessage(error: unknown): string {
  return getCodeMessage(error instanceof ApiError ? error.code : 'internal_error');
}

/** Translates the rejection of an outbox entry, which has no form to show a violation in. */
export function getRejectionMessage({ code, fields = {} }: ErrorBody): string {
  const [violation] = Object.entries(fields);
  return violation ? getFieldErrorMessage(...violation) : getCodeMessage(code);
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
  const rejection =
    error instanceof ApiError
      ? { code: error.code, fields: error.body?.fields }
      : { code: 'internal_error' as const };
  setRejectionErrors(form, rejection, formFieldNames);
}

/** `setFormErrors` for a stored error, such as the rejection of an outbox entry. */
export function setRejectionErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  { code, fields = {} }: { code: ApiErrorCode; fields?: ErrorBody['fields'] },
  formFieldNames: Record<string, Path<Values>>,
): void {
  const fieldErrors = Object.entries(fields);
  const setRootError = () => form.setError('root', { message: getCodeMessage(code) });
  if (fieldErrors.length === 0) setRootError();

  for (const [apiName, fieldError] of fieldErrors) {
    const formName = formFieldNames[apiName] ?? (apiName as Path<Values>);
    const message = getFieldErrorMessage(apiName, fieldError);
    if (get(form.getValues(), formName) === undefined) setRootError();
    else form.setError(formName, { message }, { shouldFocus: true });
  }
}
