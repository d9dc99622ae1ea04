import { z } from 'zod';

import type { Business, Photo, User } from '@/services/api/generated';

import { emailSchema, profileSchema } from './account-schemas';
import { hasValidIbanChecksum, isValidSiret } from './business-identifiers';
import type { Coordinates } from './distance';
import { createChoiceSchema, createRequiredTextSchema, createTextSchema } from './field-schemas';
import { translateError } from './i18n';

export const businessProfileSchema = z.object({
  name: createRequiredTextSchema(60),
  description: createTextSchema(500),
  alertEmail: emailSchema,
  municipalityCode: profileSchema.shape.municipalityCode,
  address: createRequiredTextSchema(200),
  pin: createChoiceSchema<Coordinates>('business.errors.pin'),
  photo: createChoiceSchema<Photo>('photos.required'),
});

export const bankAccountSchema = z.object({
  holderName: createRequiredTextSchema(70),
  iban: z.string().refine(hasValidIbanChecksum, translateError('business.errors.iban')),
});

export const applicationSchema = z.object({
  type: z
    .enum(['shop', 'farm'])
    .nullable()
    .pipe(z.enum(['shop', 'farm'], translateError('business.errors.type'))),
  legalName: createRequiredTextSchema(120),
  siret: z.string().refine(isValidSiret, translateError('business.errors.siret')),
  ...businessProfileSchema.shape,
  ...bankAccountSchema.shape,
});

export type BusinessProfileValues = z.input<typeof businessProfileSchema>;
export type BankAccountValues = z.input<typeof bankAccountSchema>;
export type ApplicationValues = z.input<typeof applicationSchema>;

/** The form fields of the API fields that have another name. */
export const profileFormFieldNames: Record<string, 'pin' | 'photo'> = {
  latitude: 'pin',
  photoId: 'photo',
};

export function toRequestBody<Values extends { pin: Coordinates; photo: Photo }>(values: Values) {
  const { pin, photo, ...fields } = values;
  return { ...fields, latitude: pin.latitude, longitude: pin.longitude, photoId: photo.id };
}

export function toProfileValues(business: Business): BusinessProfileValues {
  const { name, description, alertEmail, photo } = business;
  const { address, municipalityCode, ...pin } = business.location;
  return { name, description, alertEmail, municipalityCode, address, pin, photo };
}

/** Starts from a rejected application if there is one. The server never returns its IBAN. */
export function createApplicationValues(user: User, business: Business | null): ApplicationValues {
  if (business) {
    const { type, legalName, siret, holderName } = business;
    return { ...toProfileValues(business), type, legalName, siret, holderName, iban: '' };
  }
  return {
    type: null,
    name: '',
    legalName: '',
    siret: '',
    alertEmail: user.email ?? '',
    municipalityCode: user.municipalityCode,
    address: '',
    pin: null,
    photo: null,
    description: '',
    holderName: '',
    iban: '',
  };
}
