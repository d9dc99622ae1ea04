import type { Coordinates } from './distance';

/** At zoom 0 the whole world is one tile of this many points. Each level doubles the scale. */
const TILE_SIZE = 512;

export const zoomLevels = { min: 5, town: 12, street: 14, max: 17 };

export type MapCamera = { center: Coordinates; zoom: number };
export type Size = { width: number; height: number };

/** Holds for both axes: below 6° of latitude, Mercator stretches the vertical one by under 1 %. */
export function getPointsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

export function clampZoom(zoom: number, maxZoom = zoomLevels.max): number {
  return Math.min(Math.max(zoom, zoomLevels.min), maxZoom);
}

/** Returns the offset of `coordinates` from the centre of the view, in points. */
export function projectCoordinates(coordinates: Coordinates, { center, zoom }: MapCamera) {
  return {
    x: (coordinates.longitude - center.longitude) * getPointsPerDegree(zoom),
    y: (center.latitude - coordinates.latitude) * getPointsPerDegree(zoom),
  };
}

/** The inverse of `projectCoordinates`. */
export function unprojectOffset(x: number, y: number, { center, zoom }: MapCamera): Coordinates {
  return {
    latitude: center.latitude - y / getPointsPerDegree(zoom),
    longitude: center.longitude + x / getPointsPerDegree(zoom),
  };
}

/** Reports whether `coordinates` is less than `maxOffset` from the centre on both axes. */
export function isNearCenter(
  coordinates: Coordinates,
  camera: MapCamera,
  maxOffset: Size,
): boolean {
  const { x, y } = projectCoordinates(coordinates, camera);
  return Math.abs(x) < maxOffset.width && Math.abs(y) < maxOffset.height;
}

function measureRange(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { midpoint: (min + max) / 2, span: max - min };
}

/** Returns the closest camera that shows all of `locations`, which is not empty, within `size`. */
export function fitCamera(locations: Coordinates[], size: Size, maxZoom?: number): MapCamera {
  const latitudes = measureRange(locations.map(({ latitude }) => latitude));
  const longitudes = measureRange(locations.map(({ longitude }) => longitude));
  const pointsPerDegree = Math.min(size.width / longitudes.span, size.height / latitudes.span);
  return {
    center: { latitude: latitudes.midpoint, longitude: longitudes.midpoint },
    zoom: clampZoom(Math.log2(pointsPerDegree / getPointsPerDegree(0)), maxZoom),
  };
}

/** It is drawn at the location of its first item. */
export type Cluster<Item> = [Item, ...Item[]];

/** Groups the items whose markers of `markerSize` would overlap at `zoom`, keeping their order. */
export function clusterItems<Item extends { location: Coordinates }>(
  items: Item[],
  zoom: number,
  markerSize: Size,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const camera = { center: item.location, zoom };
    const cluster = clusters.find(([first]) => isNearCenter(first.location, camera, markerSize));
    if (cluster) cluster.push(item);
    else clusters.push([item]);
  }
  return clusters;
}
