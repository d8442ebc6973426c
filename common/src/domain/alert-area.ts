import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { circle } from '@turf/circle';
import { type Coordinates, type LngLat, toLngLat } from './coordinates';

/** A closed GeoJSON ring: its last position repeats its first. */
export type Ring = LngLat[];

/** Either the three circle fields or `polygons` are set. A polygon has no holes. */
export interface AlertArea {
  centerLat: number | null;
  centerLng: number | null;
  radiusKm: number | null;
  polygons: Ring[] | null;
}

export function createCircleArea(center: Coordinates, radiusKm: number): AlertArea {
  return { centerLat: center.lat, centerLng: center.lng, radiusKm, polygons: null };
}

export function createPolygonArea(polygons: Ring[]): AlertArea {
  return { centerLat: null, centerLng: null, radiusKm: null, polygons };
}

export function closeRing(positions: LngLat[]): Ring {
  const [first, last] = [positions[0], positions.at(-1)];
  const isClosed = first?.[0] === last?.[0] && first?.[1] === last?.[1];
  return first && !isClosed ? [...positions, first] : positions;
}

export function getAreaRings({ centerLat, centerLng, radiusKm, polygons }: AlertArea): Ring[] {
  if (centerLat === null || centerLng === null || radiusKm === null) return polygons ?? [];
  return circle([centerLng, centerLat], radiusKm).geometry.coordinates as Ring[];
}

export function isInsideArea(area: AlertArea, coordinates: Coordinates): boolean {
  return getAreaRings(area).some((ring) =>
    booleanPointInPolygon(toLngLat(coordinates), { type: 'Polygon', coordinates: [ring] }),
  );
}
