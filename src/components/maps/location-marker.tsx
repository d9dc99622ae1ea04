import { Icon } from '@/components/design-system';
import type { Coordinates } from '@/lib/distance';
import type { MapMarker } from '@/services/device/map';

export function createLocationMarker(coordinates: Coordinates): MapMarker {
  return { id: 'location', coordinates, view: <Icon name="location" size={40} color="primary" /> };
}
