import { getMunicipality } from '@/constants/municipalities';
import { calculateDistanceKm } from '@/lib/distance';
import type { Location } from '@/services/api/generated';

import { useFormatters } from './use-formatters';
import { usePosition } from './use-position';

/** Returns "Cayenne · 450 m", or "Cayenne" without the phone's position. */
export function useLocationLabel(location: Location): string {
  const { formatDistance } = useFormatters();
  const position = usePosition();
  const { name } = getMunicipality(location.municipalityCode);
  return position ? `${name} · ${formatDistance(calculateDistanceKm(position, location))}` : name;
}
