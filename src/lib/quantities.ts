import type { Language, ProductUnit } from '@/services/api/generated';

import { formatPrice } from './money';
import { formatFixedPoint, NO_BREAK_SPACE, parseFixedPoint } from './numbers';

/** A quantity is an integer count of thousandths of a product's unit. */
const THOUSANDTHS_PER_UNIT = 1000;
const FRACTION_DIGITS = 3;

/** The increment of a stepper, in thousandths. */
export const quantitySteps: Record<ProductUnit, number> = { kg: 500, piece: 1000, bunch: 1000 };

const unitLabels: Record<Language, Record<ProductUnit, { singular: string; plural: string }>> = {
  fr: {
    kg: { singular: 'kg', plural: 'kg' },
    piece: { singular: 'pièce', plural: 'pièces' },
    bunch: { singular: 'botte', plural: 'bottes' },
  },
  en: {
    kg: { singular: 'kg', plural: 'kg' },
    piece: { singular: 'piece', plural: 'pieces' },
    bunch: { singular: 'bunch', plural: 'bunches' },
  },
};

/** Returns "kg" or "pièce". */
export function formatUnit(unit: ProductUnit, language: Language): string {
  return unitLabels[language][unit].singular;
}

/** Returns "3,60 € / kg". */
export function formatUnitPrice(cents: number, unit: ProductUnit, language: Language): string {
  return [formatPrice(cents, language), '/', formatUnit(unit, language)].join(NO_BREAK_SPACE);
}

/** Returns the number alone, without trailing zeros: "1,25" or "3". */
export function formatQuantityInput(thousandths: number, language: Language): string {
  return formatFixedPoint(thousandths, FRACTION_DIGITS, language).replace(/[.,]?0{1,3}$/, '');
}

/** Returns "1,25 kg" or "2 pièces". */
export function formatQuantity(thousandths: number, unit: ProductUnit, language: Language): string {
  const { singular, plural } = unitLabels[language][unit];
  const isSingular =
    thousandths === THOUSANDTHS_PER_UNIT || (thousandths === 0 && language === 'fr');
  const label = isSingular ? singular : plural;
  return formatQuantityInput(thousandths, language) + NO_BREAK_SPACE + label;
}

/**
 * Returns the thousandths of a typed quantity, or null if the text is not a quantity of `unit`.
 * Pieces and bunches are whole.
 */
export function parseQuantity(text: string, unit: ProductUnit): number | null {
  if (unit === 'kg') return parseFixedPoint(text.replace(/kg\s*$/i, ''), FRACTION_DIGITS);
  const thousandths = parseFixedPoint(text, FRACTION_DIGITS);
  return thousandths !== null && thousandths % THOUSANDTHS_PER_UNIT === 0 ? thousandths : null;
}

/** Rounds half up, as the server does for an order line. */
export function calculateLineCents(thousandths: number, unitPriceCents: number): number {
  const scaledCents = thousandths * unitPriceCents + THOUSANDTHS_PER_UNIT / 2;
  return (scaledCents - (scaledCents % THOUSANDTHS_PER_UNIT)) / THOUSANDTHS_PER_UNIT;
}
