import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { emptyFilters, type FilterSelections, type OfferFilters } from '@/lib/offer-filters';
import { toggleValue } from '@/lib/lists';

export const useFilterStore = create<OfferFilters>()(
  persist(() => emptyFilters, {
    name: 'offer-filters',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // An allergy outlasts a search. Any other filter would only hide offers on a later day.
    partialize: ({ excludedAllergens }) => ({ excludedAllergens }),
    skipHydration: true,
  }),
);

export function setFilters(changes: Partial<OfferFilters>): void {
  useFilterStore.setState(changes);
}

export function toggleFilterValue<Name extends keyof FilterSelections>(
  name: Name,
  value: FilterSelections[Name][number],
): void {
  useFilterStore.setState((filters) => ({ [name]: toggleValue<unknown>(filters[name], value) }));
}
