import type { z } from 'zod';

import type {
  BasketContentInput,
  BasketInput,
  Language,
  ShopBasket,
  TimeWindow,
} from '@/services/api/generated';

import type { basketContentSchema, BasketContentValues } from './basket-schema';
import { getBasketSlot } from './basket-slot';
import { formatPriceInput } from './money';

/** A valid form or a `ShopBasket`. */
type BasketContent = z.output<typeof basketContentSchema>;

export function toContentInput(content: BasketContent): BasketContentInput {
  return {
    title: content.title,
    description: content.description,
    category: content.category,
    allergens: content.allergens,
    photoId: content.photo.id,
    originalValueCents: content.originalValueCents,
    priceCents: content.priceCents,
    quantity: content.quantity,
  };
}

export function toBasketInput(
  content: BasketContent,
  slot: TimeWindow,
  status: BasketInput['status'] = 'published',
): BasketInput {
  return {
    ...toContentInput(content),
    slotStart: slot.start,
    slotEnd: slot.end,
    status,
  };
}

/** Returns the form's initial values, which are empty without `content`. */
export function toContentValues(
  content: BasketContent | undefined,
  language: Language,
): BasketContentValues {
  return {
    photo: content?.photo ?? null,
    title: content?.title ?? '',
    description: content?.description ?? '',
    category: content?.category ?? null,
    allergens: content?.allergens ?? null,
    originalValueCents: content ? formatPriceInput(content.originalValueCents, language) : '',
    priceCents: content ? formatPriceInput(content.priceCents, language) : '',
    quantity: content?.quantity ?? 1,
  };
}

/** Returns the number of held and sold baskets. */
export function getReservedQuantity(basket: ShopBasket): number {
  return basket.quantity - basket.remaining;
}

/** A draft keeps its slot until that has started. Anything else takes the server's suggestion. */
export function getPublicationSlot(basket: ShopBasket, now: Date): TimeWindow {
  const keepsSlot = basket.status === 'draft' && new Date(basket.slotStart) > now;
  return keepsSlot ? getBasketSlot(basket) : basket.republishSlot;
}
