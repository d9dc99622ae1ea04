import { z } from 'zod';

import { translateError } from './i18n';

export const MIN_PASSWORD_LENGTH = 8;
// The limit of bcrypt. An accented letter takes two bytes.
const MAX_PASSWORD_BYTES = 72;
const MAX_DISPLAY_NAME_LENGTH = 60;

const emailSchema = z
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

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, translateError('auth.errors.password')),
});

export const signUpSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, translateError('auth.errors.displayName'))
    .max(
      MAX_DISPLAY_NAME_LENGTH,
      translateError('errors.fields.too_long', MAX_DISPLAY_NAME_LENGTH),
    ),
  email: emailSchema,
  password: newPasswordSchema,
  municipalityCode: z.string().min(1, translateError('auth.errors.municipality')),
});
