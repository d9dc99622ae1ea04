import { z } from 'zod';

import type { Allergen, BasketCategory, Photo, ShopBasket } from '@/services/api/generated';

import { getBasketSlot, resolveSlot } from './basket-slot';
import { createChoiceSchema, createRequiredTextSchema, createTextSchema } from './field-schemas';
import { i18n, translateError } from './i18n';
import { calculateMaxPriceCents, MIN_DISCOUNT_PERCENT } from './money';
import { priceSchema } from './price-schema';

const MAX_TITLE_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 500;

const detailsSchema = z.object({
  photo: createChoiceSchema<Photo>('photos.required'),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'basketForm.errors.title'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  category: createChoiceSchema<BasketCategory>('basketForm.errors.category'),
  allergens: createChoiceSchema<Allergen[]>('basketForm.errors.allergens'),
  quantity: z.number().min(1, translateError('errors.fields.too_small', 1)),
});

const pricesSchema = z
  .object({ originalValueCents: priceSchema, priceCents: priceSchema })
  .refine((prices) => prices.priceCents <= calculateMaxPriceCents(prices.originalValueCents), {
    path: ['priceCents'],
    ...translateError('basketForm.errors.discount', MIN_DISCOUNT_PERCENT),
  });

/** Everything but the slot. An intersection checks the discount even while other fields are empty. */
export const basketContentSchema = detailsSchema.and(pricesSchema);
export type BasketContentValues = z.input<typeof basketContentSchema>;

function createSlotSchema(getNow: () => Date, basket: ShopBasket | undefined) {
  return z
    .object({
      day: z.string(),
      startTime: z.string(),
      endTime: z.string(),
      endsNextDay: z.boolean(),
    })
    .transform((values, context) => {
      const now = getNow();
      const slot = resolveSlot(values, now, basket && getBasketSlot(basket));
      const keepsPublishedStart = basket?.status !== 'draft' && slot.start === basket?.slotStart;
      const addViolation = (field: keyof typeof values, reason: 'in_past' | 'before_start') =>
        context.addIssue({
          code: 'custom',
          path: [field],
          message: i18n.t(`errors.fields.${reason}`),
        });

      if (new Date(slot.start) <= now && !keepsPublishedStart) addViolation('startTime', 'in_past');
      if (new Date(slot.end) <= new Date(slot.start)) addViolation('endTime', 'before_start');
      else if (new Date(slot.end) <= now && keepsPublishedStart) addViolation('endTime', 'in_past');
      return { slot };
    });
}

/** `getNow` is called at each validation. `basket` is the one being edited. */
export function createBasketSchema(getNow: () => Date, basket?: ShopBasket) {
  return basketContentSchema.and(createSlotSchema(getNow, basket));
}
