import { getMunicipality } from '@/constants/municipalities';
import type {
  Allergen,
  Basket,
  BasketCategory,
  FarmSummary,
  HandoverMode,
  Location,
} from '@/services/api/generated';

import { getDayOffset } from './dates';
import { matchesSearchQuery } from './search';

export const pickupDays = ['today', 'tomorrow', 'later'] as const;
type PickupDay = (typeof pickupDays)[number];

/** The selected values of each filter. An empty list restricts nothing. */
export type FilterSelections = {
  categories: BasketCategory[];
  pickupDays: PickupDay[];
  availability: ('inStock' | 'soldOut')[];
  excludedAllergens: Allergen[];
  handoverModes: HandoverMode[];
  weekdays: number[];
};

export type OfferFilters = FilterSelections & { searchQuery: string };

export const emptyFilters: OfferFilters = {
  searchQuery: '',
  categories: [],
  pickupDays: [],
  availability: [],
  excludedAllergens: [],
  handoverModes: [],
  weekdays: [],
};

function allowsValue<Value>(selection: Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}

function matchesText(texts: string[], location: Location, searchQuery: string): boolean {
  if (searchQuery === '') return true;
  const municipalityName = getMunicipality(location.municipalityCode).name;
  return matchesSearchQuery([...texts, location.address, municipalityName].join(' '), searchQuery);
}

function matchesPickupDay(basket: Basket, selection: PickupDay[], now: Date): boolean {
  if (selection.length === 0) return true;
  // A live slot that began yesterday is still open today.
  const dayOffset = Math.max(0, getDayOffset(basket.slotStart, now));
  return selection.includes(pickupDays[dayOffset] ?? 'later');
}

export function filterBaskets(baskets: Basket[], filters: OfferFilters, now: Date): Basket[] {
  return baskets.filter((basket) => {
    const { title, description, partner } = basket;
    return (
      allowsValue(filters.categories, basket.category) &&
      allowsValue(filters.availability, basket.remaining > 0 ? 'inStock' : 'soldOut') &&
      !basket.allergens.some((allergen) => filters.excludedAllergens.includes(allergen)) &&
      matchesText([title, description, partner.name], partner.location, filters.searchQuery) &&
      matchesPickupDay(basket, filters.pickupDays, now)
    );
  });
}

/** A card names only the first products, which should explain why the farm was found. */
function sortProductsByMatch(farm: FarmSummary, searchQuery: string): FarmSummary {
  if (searchQuery === '') return farm;
  const getRank = (name: string) => (matchesSearchQuery(name, searchQuery) ? 0 : 1);
  const productNames = [...farm.productNames].sort(
    (first, second) => getRank(first) - getRank(second),
  );
  return { ...farm, productNames };
}

export function filterFarms(farms: FarmSummary[], filters: OfferFilters): FarmSummary[] {
  const { handoverModes, weekdays, searchQuery } = filters;
  return farms
    .filter((farm) =>
      farm.handoverDays.some(
        ({ mode, weekday }) => allowsValue(handoverModes, mode) && allowsValue(weekdays, weekday),
      ),
    )
    .filter((farm) => matchesText([farm.name, ...farm.productNames], farm.location, searchQuery))
    .map((farm) => sortProductsByMatch(farm, searchQuery));
}
