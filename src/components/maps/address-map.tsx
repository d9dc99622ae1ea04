import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/design-system';
import { radius } from '@/constants/theme';
import { useLocationLabel } from '@/hooks/use-location-label';
import { zoomLevels } from '@/lib/map-camera';
import type { Location } from '@/services/api/generated';

import { createLocationMarker } from './location-marker';
import { MapFrame } from './map-frame';

/** The content of an address card: the address, then its map if one is available. */
export function AddressMap({ location }: { location: Location }) {
  const locationLabel = useLocationLabel(location);
  const camera = useMemo(() => ({ center: location, zoom: zoomLevels.street }), [location]);
  return (
    <>
      <ListRow icon="location-outline" title={location.address} subtitle={locationLabel} />
      <MapFrame
        targetCamera={camera}
        markers={[createLocationMarker(location)]}
        style={styles.map}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: radius.field },
});
