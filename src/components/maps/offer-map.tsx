import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, IconButton } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { usePosition } from '@/hooks/use-position';
import { calculateDistanceKm, type Coordinates } from '@/lib/distance';
import {
  clusterItems,
  fitCamera,
  isNearCenter,
  unprojectOffset,
  zoomLevels,
  type Cluster,
  type MapCamera,
  type Size,
} from '@/lib/map-camera';
import type { MapMarker } from '@/services/device/map';

import { MapFrame } from './map-frame';
import type { MapOffer } from './map-offer';
import { OfferCarousel } from './offer-carousel';
import { PRICE_PIN_SIZE, PricePin } from './price-pin';
import { useMapCamera } from './use-map-camera';
import { ZoomButtons } from './zoom-buttons';

/** The share of the window in which a pin is clear of the header, the buttons and the cards. */
const FIT_RATIOS = { width: 0.66, height: 0.28 };
const CAROUSEL_HEIGHT = 96;

function fitOffers(offers: MapOffer[], { width, height }: Size, maxZoom?: number): MapCamera {
  const locations = offers.map(({ location }) => location);
  const size = { width: width * FIT_RATIOS.width, height: height * FIT_RATIOS.height };
  const camera = fitCamera(locations, size, maxZoom);
  return { ...camera, center: unprojectOffset(0, CAROUSEL_HEIGHT / 2, camera) };
}

function createPositionMarker(coordinates: Coordinates): MapMarker {
  return { id: 'position', coordinates, view: <Icon name="radio-button-on" color="accent" /> };
}

/** `offers` is sorted and not empty. */
export function OfferMap({ offers, fallback }: { offers: MapOffer[]; fallback: ReactNode }) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const position = usePosition();
  const overview = fitOffers(offers, windowSize, zoomLevels.town);
  const { camera, moveCamera, cameraProps } = useMapCamera(overview, JSON.stringify(overview));
  const clusters = useMemo(
    () => clusterItems(offers, camera.zoom, PRICE_PIN_SIZE),
    [offers, camera.zoom],
  );
  const [selectedOfferId, setSelectedOfferId] = useState<string>();
  const selectedCluster =
    clusters.find((cluster) => cluster.some(({ id }) => id === selectedOfferId)) ?? clusters[0];

  function selectCluster(cluster: Cluster<MapOffer>) {
    const [{ id, location }] = cluster;
    const canSplit = cluster.some((offer) => calculateDistanceKm(location, offer.location) > 0);
    setSelectedOfferId(id);
    if (canSplit) moveCamera(fitOffers(cluster, windowSize));
  }

  // Each marker is a native view, so those far outside the window are left out.
  const pins = clusters
    .filter(([{ location }]) => isNearCenter(location, camera, windowSize))
    .map((cluster) => ({
      id: cluster[0].id,
      coordinates: cluster[0].location,
      view: (
        <PricePin
          offers={cluster}
          isSelected={cluster === selectedCluster}
          onPress={() => selectCluster(cluster)}
        />
      ),
    }));

  return (
    <MapFrame
      {...cameraProps}
      markers={position ? [createPositionMarker(position), ...pins] : pins}
      fallback={fallback}
      style={styles.map}
    >
      <ZoomButtons camera={camera} onChange={moveCamera}>
        {position && (
          <IconButton
            icon="locate"
            label={t('maps.myPosition')}
            onPress={() => moveCamera({ center: position, zoom: zoomLevels.town })}
          />
        )}
      </ZoomButtons>
      {selectedCluster && <OfferCarousel key={selectedCluster[0].id} offers={selectedCluster} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: spacing.sm },
});
