import Mapbox, { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { motion, type ColorScheme } from '@/constants/theme';
import type { Coordinates } from '@/lib/distance';
import { zoomLevels, type MapCamera } from '@/lib/map-camera';

export type MapMarker = {
  id: string;
  /** The bottom centre of `view` is placed here. */
  coordinates: Coordinates;
  view: ReactElement;
};

export type MapViewProps = {
  /** The view moves whenever this is another object. In between, the user can move it. */
  targetCamera: MapCamera;
  markers: MapMarker[];
  colorScheme: ColorScheme;
  /** Fires when the view comes to rest. Without it, the user cannot move the view. */
  onCameraChange?: (camera: MapCamera) => void;
  onPress?: (coordinates: Coordinates) => void;
  onLoadFailure: () => void;
};

export type MapService = {
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
};

const styleUrls = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

function toPosition({ latitude, longitude }: Coordinates): [number, number] {
  return [longitude, latitude];
}

function toCoordinates(position: number[]): Coordinates {
  const [longitude, latitude] = position as [number, number];
  return { latitude, longitude };
}

function toCameraStop({ center, zoom }: MapCamera) {
  return { centerCoordinate: toPosition(center), zoomLevel: zoom };
}

function MapboxCamera({ target }: { target: MapCamera }) {
  const cameraRef = useRef<Camera>(null);
  useEffect(() => {
    const animationDuration = motion.durationMs.slow;
    cameraRef.current?.setCamera({ ...toCameraStop(target), animationDuration });
  }, [target]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={toCameraStop(target)}
      minZoomLevel={zoomLevels.min}
      maxZoomLevel={zoomLevels.max}
    />
  );
}

function MapboxView(props: MapViewProps) {
  const { targetCamera, markers, colorScheme, onCameraChange, onPress, onLoadFailure } = props;
  const hasLoaded = useRef(false);
  const isMovable = onCameraChange !== undefined;

  return (
    <MapView
      styleURL={styleUrls[colorScheme]}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      requestDisallowInterceptTouchEvent={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android cannot clip a surface view to rounded corners.
      surfaceView={false}
      // Mapbox's terms require both to be visible, and cards can cover the bottom edge.
      logoPosition={{ top: 8, left: 8 }}
      attributionPosition={{ top: 8, left: 96 }}
      onPress={({ geometry }) => onPress?.(toCoordinates(geometry.coordinates))}
      onMapIdle={({ properties: { center, zoom } }) =>
        onCameraChange?.({ center: toCoordinates(center), zoom })
      }
      onDidFinishLoadingMap={() => {
        hasLoaded.current = true;
      }}
      // This also fires for a single missing tile of a map that works.
      onMapLoadingError={() => {
        if (!hasLoaded.current) onLoadFailure();
      }}
      style={StyleSheet.absoluteFill}
    >
      <MapboxCamera target={targetCamera} />
      {markers.map(({ id, coordinates, view }) => (
        <MarkerView
          key={id}
          coordinate={toPosition(coordinates)}
          anchor={{ x: 0.5, y: 1 }}
          allowOverlap
        >
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}

export function createMapService(accessToken: string): MapService {
  // On Android the telemetry setting creates a map view, which needs the token.
  void Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));
  return { View: MapboxView };
}
