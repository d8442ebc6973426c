import type { Bounds, LngLat } from '@dispatch/common/domain/coordinates';
import { area, bbox } from '@turf/turf';
import type { PolygonRings } from '../province-data';
import { findLngAtLat, listAdjacentPairs } from './segments';

export function getPolygonBounds(polygons: PolygonRings[]): Bounds {
  const [west, south, east, north] = bbox({ type: 'MultiPolygon', coordinates: polygons });
  return [west, south, east, north];
}

export function getPolygonAreaM2(rings: PolygonRings): number {
  return area({ type: 'Polygon', coordinates: rings });
}

/**
 * Returns the middle of the widest span of the largest polygon at its middle latitude. A geometric
 * centroid can fall outside a concave polygon, and Turf's pointOnFeature on its boundary.
 */
export function findInteriorPoint(polygons: PolygonRings[]): LngLat {
  const largestPolygon = polygons.reduce((largest, rings) =>
    getPolygonAreaM2(rings) > getPolygonAreaM2(largest) ? rings : largest,
  );
  const [, south, , north] = getPolygonBounds([largestPolygon]);
  const lat = (south + north) / 2;
  const crossingLngs = largestPolygon
    .flatMap(listAdjacentPairs)
    .map(([start, end]) => findLngAtLat({ start, end }, lat))
    .filter((lng) => lng !== null)
    .sort((first, second) => first - second);
  const [west, east] = listAdjacentPairs(crossingLngs)
    .filter((_, index) => index % 2 === 0)
    .reduce((widest, span) => (span[1] - span[0] > widest[1] - widest[0] ? span : widest));
  return [(west + east) / 2, lat];
}
