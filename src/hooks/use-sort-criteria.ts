import { useMemo } from 'react';

import type { SortCriteria } from '@/lib/offer-sorting';
import { usePreferencesStore } from '@/stores/preferences-store';
import { useCurrentUser } from '@/stores/session-store';

import { usePosition } from './use-position';
import { useSelectedMunicipalityCode } from './use-preferences';

export function useSortCriteria(): SortCriteria {
  const sortOrder = usePreferencesStore((preferences) => preferences.sortOrder);
  const position = usePosition();
  const user = useCurrentUser();
  const fallbackMunicipalityCode = useSelectedMunicipalityCode() ?? user?.municipalityCode;
  return useMemo(
    () => ({ sortOrder, position, fallbackMunicipalityCode }),
    [sortOrder, position, fallbackMunicipalityCode],
  );
}
