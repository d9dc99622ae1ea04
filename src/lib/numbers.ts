import type { Language } from '@/services/api/generated';

export const NO_BREAK_SPACE = '\u00A0';

const decimalSeparators = { fr: ',', en: '.' };
const DECIMAL_PATTERN = /^(?=.*\d)(\d{0,9}|\d{1,3}(?:\s\d{3}){1,2})(?:[.,](\d*))?$/;

/**
 * Parses a non-negative decimal with a comma or a point into an integer count of
 * 10^-fractionDigits units: ("2,4", 2) gives 240. Returns null for any other text.
 */
export function parseFixedPoint(text: string, fractionDigits: number): number | null {
  const match = DECIMAL_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, integerPart = '', fractionPart = ''] = match;
  if (fractionPart.length > fractionDigits) return null;
  return Number(integerPart.replace(/\s/g, '') + fractionPart.padEnd(fractionDigits, '0'));
}

/** The inverse of `parseFixedPoint`, for `fractionDigits` of at least 1. */
export function formatFixedPoint(
  value: number,
  fractionDigits: number,
  language: Language,
): string {
  const digits = String(value).padStart(fractionDigits + 1, '0');
  return (
    digits.slice(0, -fractionDigits) + decimalSeparators[language] + digits.slice(-fractionDigits)
  );
}
