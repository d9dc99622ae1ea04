import { createBasket } from '@/dev/test-utilities/fixtures/baskets';
import { createLocation } from '@/dev/test-utilities/fixtures/common';
import { createFarmSummary } from '@/dev/test-utilities/fixtures/farms';
import type { Basket, FarmSummary } from '@/services/api/generated';

import { emptyFilters, filterBaskets, filterFarms, type OfferFilters } from './offer-filters';

const NOW = new Date('2027-01-12T18:00:00Z');

function isBasketShown(overrides: Partial<Basket>, filters: Partial<OfferFilters>): boolean {
  return filterBaskets([createBasket(overrides)], { ...emptyFilters, ...filters }, NOW).length > 0;
}

function isFarmShown(overrides: Partial<FarmSummary>, filters: Partial<OfferFilters>): boolean {
  return filterFarms([createFarmSummary(overrides)], { ...emptyFilters, ...filters }).length > 0;
}

describe('baskets', () => {
  it.each(['BOULANGERIE', 'viennoiseries', 'fournil', ' cayenne  panier '])(
    'finds one by "%s"',
    (searchQuery) => {
      expect(isBasketShown({}, { searchQuery })).toBe(true);
    },
  );

  it('requires every word of the search', () => {
    expect(isBasketShown({}, { searchQuery: 'panier kourou' })).toBe(false);
  });

  it.each([
    ['meals', true],
    ['grocery', true],
    ['bakery', false],
  ] as const)('with meals and grocery selected, shows %s: %s', (category, isExpected) => {
    expect(isBasketShown({ category }, { categories: ['meals', 'grocery'] })).toBe(isExpected);
  });

  it('hides a sold-out one on request', () => {
    expect(isBasketShown({ remaining: 0 }, { availability: ['inStock'] })).toBe(false);
  });

  it('hides one that may contain any excluded allergen', () => {
    expect(
      isBasketShown({ allergens: ['gluten', 'milk'] }, { excludedAllergens: ['fish', 'milk'] }),
    ).toBe(false);
  });

  it('keeps one that contains only other allergens', () => {
    expect(isBasketShown({ allergens: ['gluten'] }, { excludedAllergens: ['milk'] })).toBe(true);
  });

  it.each([
    ['2027-01-12T02:00:00Z', 'today'],
    ['2027-01-13T00:30:00Z', 'today'],
    ['2027-01-13T03:00:00Z', 'tomorrow'],
    ['2027-01-20T12:00:00Z', 'later'],
  ] as const)('counts a slot that starts at %s as %s in Cayenne', (slotStart, expectedDay) => {
    const days = (['today', 'tomorrow', 'later'] as const).filter((day) =>
      isBasketShown({ slotStart }, { pickupDays: [day] }),
    );

    expect(days).toEqual([expectedDay]);
  });
});

describe('farms', () => {
  it.each([
    ['SAUL', { location: createLocation({ municipalityCode: '97352' }) }],
    ['pasteque', { productNames: ['Pastèque'] }],
    ['oeufs', { productNames: ['Œufs'] }],
    ['saint laurent', { location: createLocation({ municipalityCode: '97311' }) }],
  ])('finds only the farm that matches "%s"', (searchQuery, overrides) => {
    const farms = [createFarmSummary(), createFarmSummary({ id: 'match', ...overrides })];

    expect(filterFarms(farms, { ...emptyFilters, searchQuery })).toMatchObject([{ id: 'match' }]);
  });

  it('names the product that was searched for first', () => {
    const [farm] = filterFarms([createFarmSummary()], { ...emptyFilters, searchQuery: 'lait' });

    expect(farm?.productNames).toEqual(['Laitue', 'Aubergine', 'Ananas', 'Concombre']);
  });

  it('hides one that lacks the selected handover mode', () => {
    expect(isFarmShown({}, { handoverModes: ['farm'] })).toBe(false);
  });

  it.each([
    [3, true],
    [6, false],
  ])('matches weekday %d only if the selected mode is offered on it', (weekday, isExpected) => {
    expect(isFarmShown({}, { handoverModes: ['delivery'], weekdays: [weekday] })).toBe(isExpected);
  });
});
