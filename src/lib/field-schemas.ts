import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { translateError } from './i18n';

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, translateError('errors.fields.too_long', maxLength));
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyErrorKey: ParseKeys = 'errors.fields.required',
) {
  return createTextSchema(maxLength).min(1, translateError(emptyErrorKey));
}

/** A value that is null until the user has chosen one. */
export function createChoiceSchema<Value>(errorKey: ParseKeys) {
  return z.custom<Value | null>().pipe(z.custom<Value>(Boolean, translateError(errorKey)));
}
