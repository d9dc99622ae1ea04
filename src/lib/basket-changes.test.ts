import { createShopBasket } from '@/dev/test-utilities/fixtures/shop';
import type { ShopBasket } from '@/services/api/generated';

import { describeBasketChanges } from './basket-changes';

const NOW = new Date('2027-01-12T18:00:00Z');

it.each<[Partial<ShopBasket>, string]>([
  [{ quantity: 1 }, 'Quantity: 1'],
  [{ title: 'Panier du soir' }, 'Title: Panier du soir'],
  [{ originalValueCents: 1200 }, 'Original value: 12.00\u00a0€'],
  [{ priceCents: 500 }, 'Selling price: 5.00\u00a0€'],
  [{ slotEnd: '2027-01-13T04:00:00Z' }, 'Pickup: Today, 18:00 – tomorrow, 01:00'],
  [{ category: 'meals' }, 'Category: Meals'],
  [{ allergens: [] }, 'Possible allergens: No allergens'],
  [{ photo: { ...createShopBasket().photo, id: 'photo-2' } }, 'Photo replaced'],
  [{ description: 'Pains du jour' }, 'Description changed'],
])('describes %j as "%s"', (overrides, expectedLine) => {
  expect(describeBasketChanges(createShopBasket(), createShopBasket(overrides), NOW)).toEqual([
    expectedLine,
  ]);
});

it('reports the publication of a draft', () => {
  const draft = createShopBasket({ status: 'draft' });

  expect(describeBasketChanges(draft, createShopBasket(), NOW)).toEqual(['Basket published']);
});

it('ignores reservations', () => {
  const soldOutBasket = createShopBasket({ status: 'soldOut', remaining: 0, activeOrderCount: 2 });

  expect(describeBasketChanges(createShopBasket(), soldOutBasket, NOW)).toEqual([]);
});
