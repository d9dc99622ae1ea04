import { createShopBasket } from '@/dev/test-utilities/fixtures/shop';
import type { ShopBasket } from '@/services/api/generated';

import { createBasketSchema } from './basket-schema';
import { toContentValues } from './shop-baskets';

const validValues = {
  ...toContentValues(createShopBasket(), 'fr'),
  day: '2027-01-12',
  startTime: '18:00',
  endTime: '19:00',
  endsNextDay: false,
};

/** Validates at 15:00 in Cayenne. */
function listInvalidFields(overrides: Partial<typeof validValues>, basket?: ShopBasket) {
  const schema = createBasketSchema(() => new Date('2027-01-12T18:00:00Z'), basket);
  const { error } = schema.safeParse({ ...validValues, ...overrides });
  return error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

it('accepts a discount of exactly 30 %', () => {
  expect(listInvalidFields({ originalValueCents: '7', priceCents: '4,90' })).toEqual([]);
});

it.each([
  [
    'one cent less than a 30 % discount',
    { originalValueCents: '7', priceCents: '4,91' },
    'priceCents',
  ],
  ['a price of zero', { priceCents: '0' }, 'priceCents'],
  ['a malformed price', { priceCents: '1,2,3' }, 'priceCents'],
  ['a value of zero', { originalValueCents: '0' }, 'originalValueCents'],
  ['a value above 1,000 €', { originalValueCents: '1000,01' }, 'originalValueCents'],
  ['a blank title', { title: '  ' }, 'title'],
  ['a quantity of zero', { quantity: 0 }, 'quantity'],
  ['undeclared allergens', { allergens: null }, 'allergens'],
  ['a start at the current time', { startTime: '15:00' }, 'startTime'],
  ['an end at the start', { endTime: '18:00' }, 'endTime'],
])('rejects %s', (_name, overrides, expectedField) => {
  expect(listInvalidFields(overrides)).toEqual([expectedField]);
});

it('reports the violations of every field group at once', () => {
  expect(
    listInvalidFields({ photo: null, category: null, priceCents: '8', endTime: '17:00' }),
  ).toEqual(['photo', 'category', 'priceCents', 'endTime']);
});

it('accepts the unchanged past start of a published basket', () => {
  const basket = createShopBasket({ slotStart: '2027-01-12T17:00:00Z' });

  expect(listInvalidFields({ startTime: '14:00' }, basket)).toEqual([]);
});

it('rejects the past start of a draft', () => {
  const draft = createShopBasket({ slotStart: '2027-01-12T17:00:00Z', status: 'draft' });

  expect(listInvalidFields({ startTime: '14:00' }, draft)).toEqual(['startTime']);
});
