import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import type { Coordinates } from '@/lib/distance';
import {
  clusterItems,
  isNearCenter,
  projectCoordinates,
  unprojectOffset,
  type MapCamera,
  type Size,
} from '@/lib/map-camera';
import type { MapService, MapViewProps } from '@/services/device/map';

import { BaseMap } from './base-map';
import { townsByPriority } from './geography';

const LABEL_SIZE = { width: 120, height: 28 };

function FakeMapView({
  targetCamera,
  markers,
  colorScheme,
  onCameraChange,
  onPress,
}: MapViewProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [lastPan, setLastPan] = useState<{ origin: MapCamera; camera: MapCamera }>();
  const camera = lastPan?.origin === targetCamera ? lastPan.camera : targetCamera;
  const towns = clusterItems(townsByPriority, camera.zoom, LABEL_SIZE)
    .map(([town]) => town)
    .filter(({ location }) => isNearCenter(location, camera, size));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(onCameraChange !== undefined)
    .onChange(({ changeX, changeY }) => {
      const center = unprojectOffset(-changeX, -changeY, camera);
      setLastPan({ origin: targetCamera, camera: { ...camera, center } });
    })
    .onEnd(() => onCameraChange?.(camera));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onPress !== undefined)
    .onEnd(({ x, y }) =>
      onPress?.(unprojectOffset(x - size.width / 2, y - size.height / 2, camera)),
    );

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View aria-hidden testID="map" style={StyleSheet.absoluteFill}>
          <BaseMap camera={camera} size={size} colorScheme={colorScheme} />
          {towns.map(({ name, location }) => (
            <Anchor key={name} coordinates={location} camera={camera}>
              <Text variant="badge" color="secondaryText" style={styles.townName}>
                {name}
              </Text>
            </Anchor>
          ))}
          <Text variant="badge" color="secondaryText" style={styles.credit}>
            © OpenStreetMap
          </Text>
        </View>
      </GestureDetector>
      {markers.map(({ id, coordinates, view }) => (
        <Anchor key={id} coordinates={coordinates} camera={camera}>
          {view}
        </Anchor>
      ))}
    </View>
  );
}

type AnchorProps = { coordinates: Coordinates; camera: MapCamera; children: ReactNode };

/** Places the bottom centre of `children` at `coordinates`. */
function Anchor({ coordinates, camera, children }: AnchorProps) {
  const { x, y } = projectCoordinates(coordinates, camera);
  return (
    <View style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}>
      {children}
    </View>
  );
}

export class FakeMap implements MapService {
  readonly View = FakeMapView;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    bottom: '50%',
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  townName: { top: 20 },
  credit: { position: 'absolute', top: spacing.xs, left: spacing.sm },
});
