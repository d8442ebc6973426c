import { distance } from '@turf/distance';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A GeoJSON position: longitude first. */
export type LngLat = [lng: number, lat: number];

export type Bounds = [west: number, south: number, east: number, north: number];

const LOW_ACCURACY_THRESHOLD_M = 100;
/** Points farther apart than this count as different scenes. */
export const SCENE_RADIUS_M = 300;

export const LOCATION_SOURCES = ['gps', 'last_known', 'village_centroid', 'manual'] as const;
export type LocationSource = (typeof LOCATION_SOURCES)[number];

export function toLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}

export function getDistanceM(origin: Coordinates, destination: Coordinates): number {
  return distance(toLngLat(origin), toLngLat(destination), { units: 'meters' });
}

export function isInsideBounds(
  { lat, lng }: Coordinates,
  [west, south, east, north]: Bounds,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** A GPS receiver without a fix reports 0, 0. */
export function isZeroPosition({ lat, lng }: Coordinates): boolean {
  return lat === 0 && lng === 0;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function isLowAccuracy(locationSource: LocationSource, accuracyM: number | null): boolean {
  if (locationSource === 'manual') return false;
  return accuracyM === null || accuracyM > LOW_ACCURACY_THRESHOLD_M;
}
