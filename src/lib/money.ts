import type { Language } from '@/services/api/generated';

import { formatFixedPoint, NO_BREAK_SPACE, parseFixedPoint } from './numbers';

export const MIN_DISCOUNT_PERCENT = 30;

const CENT_DIGITS = 2;
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+[.,])/g;
const thousandsSeparators = { fr: NO_BREAK_SPACE, en: ',' };

/** Returns "1 234,50 €" in French and "1,234.50 €" in English. */
export function formatPrice(cents: number, language: Language): string {
  const sign = cents < 0 ? '−' : '';
  const amount = formatPriceInput(Math.abs(cents), language);
  const groupedAmount = amount.replace(THOUSANDS_BOUNDARY, thousandsSeparators[language]);
  return `${sign}${groupedAmount}${NO_BREAK_SPACE}€`;
}

/** Returns the initial text of a price field, such as "6,50". */
export function formatPriceInput(cents: number, language: Language): string {
  return formatFixedPoint(cents, CENT_DIGITS, language);
}

/** Returns the cents of a typed price, or null if the text is not a price. */
export function parsePrice(text: string): number | null {
  return parseFixedPoint(text.replace(/^\s*€|€\s*$/, ''), CENT_DIGITS);
}

export function formatDiscount(discountPercent: number): string {
  return `−${discountPercent}${NO_BREAK_SPACE}%`;
}

/** Returns the highest price that satisfies `price * 100 <= originalValue * 70`. */
export function calculateMaxPriceCents(originalValueCents: number): number {
  const scaledPrice = originalValueCents * (100 - MIN_DISCOUNT_PERCENT);
  return (scaledPrice - (scaledPrice % 100)) / 100;
}
