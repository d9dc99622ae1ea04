import { createLocation } from '@/dev/test-utilities/fixtures/common';

import { sortOffers, type OfferSortKeys, type SortCriteria } from './offer-sorting';

const cayenne = createLocation();
const matoury = createLocation({ municipalityCode: '97307', latitude: 4.85, longitude: -52.33 });
const kourou = createLocation({ municipalityCode: '97304', latitude: 5.16, longitude: -52.65 });
const defaultKeys = { location: cayenne, pickupTime: '2027-01-12T21:00:00Z', priceCents: 600 };

function sortNames(offers: Record<string, Partial<OfferSortKeys>>, criteria: SortCriteria) {
  return sortOffers(Object.keys(offers), (name) => ({ ...defaultKeys, ...offers[name] }), criteria);
}

it('sorts by distance from the position', () => {
  const offers = { far: { location: kourou }, near: { location: matoury } };

  expect(sortNames(offers, { sortOrder: 'distance', position: cayenne })).toEqual(['near', 'far']);
});

it('sorts by distance from the municipality without a position', () => {
  const offers = { far: { location: kourou }, near: { location: matoury } };

  const names = sortNames(offers, { sortOrder: 'distance', fallbackMunicipalityCode: '97302' });

  expect(names).toEqual(['near', 'far']);
});

it("puts the municipality's own offers first without a position", () => {
  const offers = {
    neighbouring: { location: matoury },
    remote: { location: { ...kourou, municipalityCode: '97302' } },
  };

  const names = sortNames(offers, { sortOrder: 'distance', fallbackMunicipalityCode: '97302' });

  expect(names).toEqual(['remote', 'neighbouring']);
});

it('sorts by pickup time', () => {
  const offers = { late: {}, early: { pickupTime: '2027-01-12T19:00:00Z' } };

  expect(sortNames(offers, { sortOrder: 'pickupTime' })).toEqual(['early', 'late']);
});

it('sorts by price', () => {
  const offers = { expensive: { priceCents: 1000 }, cheap: { priceCents: 250 } };

  expect(sortNames(offers, { sortOrder: 'price' })).toEqual(['cheap', 'expensive']);
});

it('puts sold-out offers last', () => {
  const offers = { soldOut: { priceCents: 100, isSoldOut: true }, available: {} };

  expect(sortNames(offers, { sortOrder: 'price' })).toEqual(['available', 'soldOut']);
});
