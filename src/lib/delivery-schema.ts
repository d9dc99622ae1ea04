import { z } from 'zod';

import { phoneNumberSchema } from './account-schemas';
import { translateError } from './i18n';

const MAX_TEXT_LENGTH = 150;

const textSchema = z
  .string()
  .trim()
  .min(1, translateError('errors.fields.required'))
  .max(MAX_TEXT_LENGTH, translateError('errors.fields.too_long', MAX_TEXT_LENGTH));

export const deliverySchema = phoneNumberSchema.extend({
  address: textSchema,
  landmark: textSchema,
});
