import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, ChipGroup, Field, Notice } from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';
import { radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { calculateDistanceKm, type Coordinates } from '@/lib/distance';
import { zoomLevels } from '@/lib/map-camera';
import { getAppServices } from '@/services/app-services';

import { createLocationMarker } from './location-marker';
import { MapFrame } from './map-frame';
import { useMapCamera } from './use-map-camera';
import { ZoomButtons } from './zoom-buttons';

type LocationPinFieldProps = {
  label: string;
  /** The map shows this municipality until there is a pin. */
  municipalityCode: string;
  value: Coordinates | null;
  error?: string;
  onChange: (coordinates: Coordinates) => void;
};

async function requestPosition() {
  const { location } = getAppServices();
  await location.requestPermission();
  return location.getPosition();
}

/** Its buttons also place the pin without a map, and with a screen reader. */
export function LocationPinField({
  label,
  municipalityCode,
  value,
  error,
  onChange,
}: LocationPinFieldProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { name, latitude, longitude } = getMunicipality(municipalityCode);
  const townCenter = { latitude, longitude };
  const { camera, moveCamera, cameraProps } = useMapCamera(
    { center: value ?? townCenter, zoom: value ? zoomLevels.street : zoomLevels.town },
    municipalityCode,
  );

  function placeAndShowPin(center: Coordinates) {
    onChange(center);
    moveCamera({ center, zoom: zoomLevels.street });
  }

  const positionRequest = useMutation({
    mutationFn: requestPosition,
    onSuccess: (position) => {
      if (position) placeAndShowPin(position);
    },
  });
  const isPositionUnavailable =
    positionRequest.isError || (positionRequest.isSuccess && !positionRequest.data);
  const hint = value
    ? t('maps.pin.placed', {
        name,
        distance: formatDistance(calculateDistanceKm(townCenter, value)),
      })
    : t('maps.pin.missing');

  return (
    <Field label={label} hint={hint} error={error}>
      <MapFrame
        {...cameraProps}
        markers={value ? [createLocationMarker(value)] : []}
        onPress={onChange}
        fallback={<Notice icon="map-outline" message={t('maps.pin.noMap')} />}
        style={styles.map}
      >
        <ZoomButtons camera={camera} onChange={moveCamera} />
        {!value && (
          <Badge tone="surface" icon="hand-left-outline" label={t('maps.pin.instruction')} />
        )}
      </MapFrame>
      <ChipGroup style={styles.buttons}>
        <Button
          variant="outline"
          size="small"
          icon="locate"
          label={t('maps.myPosition')}
          isLoading={positionRequest.isPending}
          onPress={() => positionRequest.mutate()}
        />
        <Button
          variant="outline"
          size="small"
          icon="business-outline"
          label={t('maps.pin.townCenter')}
          onPress={() => placeAndShowPin(townCenter)}
        />
      </ChipGroup>
      {isPositionUnavailable && <Notice tone="warning" message={t('maps.pin.noPosition')} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  buttons: { marginVertical: spacing.xs },
});
