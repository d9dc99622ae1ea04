import { getMunicipality } from '@/constants/municipalities';
import type { Language, Location } from '@/services/api/generated';

import { formatFixedPoint, NO_BREAK_SPACE } from './numbers';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type Coordinates = { latitude: number; longitude: number };

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const originLatitude = origin.latitude * RADIANS_PER_DEGREE;
  const destinationLatitude = destination.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (destination.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((destinationLatitude - originLatitude) / 2) ** 2 +
    Math.cos(originLatitude) * Math.cos(destinationLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns "450 m", "7,5 km" or "42 km". */
export function formatDistance(distanceKm: number, language: Language): string {
  const meters = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (meters < 1000) return `${meters}${NO_BREAK_SPACE}m`;

  const hectometers = Math.round(distanceKm * 10);
  const kilometers =
    hectometers < 100 ? formatFixedPoint(hectometers, 1, language) : Math.round(distanceKm);
  return `${kilometers}${NO_BREAK_SPACE}km`;
}

/** Returns "450 m", or "Cayenne" without a `position`. */
export function formatProximity(
  location: Location,
  position: Coordinates | undefined,
  language: Language,
): string {
  return position
    ? formatDistance(calculateDistanceKm(position, location), language)
    : getMunicipality(location.municipalityCode).name;
}
