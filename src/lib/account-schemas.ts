import { z } from 'zod';

import { CODE_LENGTH } from './codes';
import { createRequiredTextSchema } from './field-schemas';
import { translateError } from './i18n';

export const MIN_PASSWORD_LENGTH = 8;
// The limit of bcrypt. An accented letter takes two bytes.
const MAX_PASSWORD_BYTES = 72;
const MAX_DISPLAY_NAME_LENGTH = 60;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email(translateError('auth.errors.email')));

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, translateError('errors.fields.too_short', MIN_PASSWORD_LENGTH))
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    translateError('auth.errors.passwordTooLong', MAX_PASSWORD_BYTES),
  );

export const passwordProofSchema = z.object({
  password: z.string().min(1, translateError('auth.errors.password')),
});

export const signInSchema = passwordProofSchema.extend({ email: emailSchema });

export const profileSchema = z.object({
  displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH, 'auth.errors.displayName'),
  municipalityCode: z.string().min(1, translateError('auth.errors.municipality')),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export const signUpSchema = profileSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

// Only the server has the numbering plans that decide whether a number is valid.
export const phoneNumberSchema = z.object({
  phoneNumber: z.string().trim().min(1, translateError('errors.fields.not_mobile_number')),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const changePasswordSchema = z.object({ newPassword: newPasswordSchema });

export const resetPasswordSchema = changePasswordSchema.extend({
  code: z.string().length(CODE_LENGTH, translateError('verification.incompleteCode')),
});
