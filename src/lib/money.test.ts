import { calculateMaxPriceCents, formatPrice, formatPriceInput, parsePrice } from './money';

describe('parsePrice', () => {
  it.each([
    ['2,4', 240],
    ['2.40', 240],
    ['19,99', 1999],
    [' 6 € ', 600],
    ['€6', 600],
    [',5', 50],
    ['6,', 600],
    ['1\u00A0000,00', 100_000],
  ])('reads "%s" as %i cents', (text, expectedCents) => {
    expect(parsePrice(text)).toBe(expectedCents);
  });

  it.each(['1,2,3', '', ',', '€', '-2', '2,405', '6 50', '1e3', 'six', '12345678901234567890'])(
    'rejects "%s"',
    (text) => {
      expect(parsePrice(text)).toBeNull();
    },
  );
});

describe('formatPrice', () => {
  it.each([
    [650, 'fr', '6,50\u00A0€'],
    [650, 'en', '6.50\u00A0€'],
    [5, 'fr', '0,05\u00A0€'],
    [-200, 'fr', '−2,00\u00A0€'],
    [123_450, 'fr', '1\u00A0234,50\u00A0€'],
    [123_456_789, 'en', '1,234,567.89\u00A0€'],
  ] as const)('formats %i cents in %s as "%s"', (cents, language, expectedText) => {
    expect(formatPrice(cents, language)).toBe(expectedText);
  });
});

describe('formatPriceInput', () => {
  it('omits the currency and the thousands separator', () => {
    expect(formatPriceInput(100_000, 'en')).toBe('1000.00');
  });
});

describe('calculateMaxPriceCents', () => {
  it('allows a discount of exactly 30 %', () => {
    expect(calculateMaxPriceCents(700)).toBe(490);
  });

  it('rounds down, so that the discount never falls below 30 %', () => {
    expect(calculateMaxPriceCents(1001)).toBe(700);
  });
});
