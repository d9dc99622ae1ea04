import { getMunicipality } from '@/constants/municipalities';
import type { Location } from '@/services/api/generated';

import { calculateDistanceKm, type Coordinates } from './distance';

export type SortOrder = 'distance' | 'pickupTime' | 'price';

export type OfferSortKeys = {
  location: Location;
  pickupTime: string;
  priceCents: number;
  isSoldOut?: boolean;
};

export type SortCriteria = {
  sortOrder: SortOrder;
  position?: Coordinates;
  /** The origin of distances without a `position`. Its own offers come first. */
  fallbackMunicipalityCode?: string;
};

function calculateDistanceRank(location: Location, criteria: SortCriteria): number {
  const { position, fallbackMunicipalityCode: code } = criteria;
  if (position) return calculateDistanceKm(position, location);
  if (!code || location.municipalityCode === code) return 0;
  return calculateDistanceKm(getMunicipality(code), location);
}

function calculateRank(keys: OfferSortKeys, criteria: SortCriteria): number {
  switch (criteria.sortOrder) {
    case 'distance':
      return calculateDistanceRank(keys.location, criteria);
    case 'pickupTime':
      return Date.parse(keys.pickupTime);
    case 'price':
      return keys.priceCents;
  }
}

/** Returns `offers` with the sold-out ones last. Offers of equal rank keep their order. */
export function sortOffers<Offer>(
  offers: Offer[],
  getSortKeys: (offer: Offer) => OfferSortKeys,
  criteria: SortCriteria,
): Offer[] {
  return offers
    .map((offer) => {
      const keys = getSortKeys(offer);
      return { offer, stockRank: keys.isSoldOut ? 1 : 0, rank: calculateRank(keys, criteria) };
    })
    .sort((first, second) => first.stockRank - second.stockRank || first.rank - second.rank)
    .map(({ offer }) => offer);
}
