import { calculateLineCents, formatQuantity, parseQuantity } from './quantities';

it.each([
  [1250, 'kg', 'fr', '1,25\u00A0kg'],
  [500, 'kg', 'en', '0.5\u00A0kg'],
  [10_000, 'kg', 'fr', '10\u00A0kg'],
  [1_000_000, 'kg', 'en', '1000\u00A0kg'],
  [1000, 'bunch', 'en', '1\u00A0bunch'],
  [2000, 'piece', 'fr', '2\u00A0pièces'],
  [0, 'bunch', 'fr', '0\u00A0botte'],
  [0, 'bunch', 'en', '0\u00A0bunches'],
] as const)(
  'formats %i thousandths of a %s in %s as %s',
  (thousandths, unit, language, expected) => {
    expect(formatQuantity(thousandths, unit, language)).toBe(expected);
  },
);

it.each([
  ['0,350', 'kg', 350],
  [' 1.25 Kg ', 'kg', 1250],
  ['3', 'piece', 3000],
  ['0', 'bunch', 0],
] as const)('parses "%s" as a quantity in %s', (text, unit, expectedThousandths) => {
  expect(parseQuantity(text, unit)).toBe(expectedThousandths);
});

it.each([
  ['', 'kg'],
  ['-1', 'kg'],
  ['1,2345', 'kg'],
  ['500 g', 'kg'],
  ['1,5', 'piece'],
] as const)('rejects "%s" as a quantity in %s', (text, unit) => {
  expect(parseQuantity(text, unit)).toBeNull();
});

it.each([
  [350, 330, 116],
  [1250, 330, 413],
  [349, 330, 115],
])('prices %i thousandths at %i cents as %i cents', (thousandths, unitPriceCents, expected) => {
  expect(calculateLineCents(thousandths, unitPriceCents)).toBe(expected);
});
