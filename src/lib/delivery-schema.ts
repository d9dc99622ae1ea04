import { phoneNumberSchema } from './account-schemas';
import { createRequiredTextSchema } from './field-schemas';

const MAX_TEXT_LENGTH = 150;

const textSchema = createRequiredTextSchema(MAX_TEXT_LENGTH);

export const deliverySchema = phoneNumberSchema.extend({
  address: textSchema,
  landmark: textSchema,
});
