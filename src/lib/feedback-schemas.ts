import { z } from 'zod';

import type { DisputeReason, Photo } from '@/services/api/generated';

import { createTextSchema } from './field-schemas';
import { translateError } from './i18n';

const MAX_TEXT_LENGTH = 1000;

export const starCounts = [1, 2, 3, 4, 5] as const;
export type StarCount = (typeof starCounts)[number];

export const disputeReasons = [
  'notReceived',
  'incomplete',
  'poorQuality',
  'notAsDescribed',
  'other',
] as const satisfies DisputeReason[];

const textSchema = createTextSchema(MAX_TEXT_LENGTH);
const photoSchema = z.custom<Photo>().nullable();

export const disputeSchema = z.object({
  reason: z.enum(disputeReasons, translateError('disputes.form.reasonRequired')),
  description: textSchema.min(1, translateError('disputes.form.descriptionRequired')),
  photo: photoSchema,
});

export const reviewSchema = z.object({
  starCount: z.literal(starCounts, translateError('reviews.form.ratingRequired')),
  body: textSchema,
  photo: photoSchema,
});

export const replySchema = z.object({
  body: textSchema.min(1, translateError('errors.fields.required')),
});
