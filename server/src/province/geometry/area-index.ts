import type { LngLat } from '@dispatch/common/domain/coordinates';
import type { PolygonRings } from '../province-data';
import { createSegmentIndex } from './segment-index';
import { findCrossingFraction, findLngAtLat, listAdjacentPairs, type Segment } from './segments';

export interface AreaIndex<Area> {
  listContaining(point: LngLat): Area[];
  findNearestBoundary(point: LngLat, maxDistanceM: number): Area | null;
  /** Lists an area once for each time that `segment` crosses its boundary. */
  listCrossed(segment: Segment): Area[];
  /** Lists the fractions of `segment` at which it crosses a boundary, in ascending order. */
  listCrossingFractions(segment: Segment): number[];
}

/** Indexes boundary segments, so that a query costs the same on a coast of any length. */
export function createAreaIndex<Area extends { polygons: PolygonRings[] }>(
  areas: Area[],
): AreaIndex<Area> {
  const boundaries = createSegmentIndex(
    areas.flatMap((area) =>
      area.polygons
        .flat()
        .flatMap((ring) => listAdjacentPairs(ring).map(([start, end]) => ({ start, end, area }))),
    ),
  );

  return {
    // Ray casting: a ray to the east crosses the boundary of a containing area an odd number of times.
    listContaining(point) {
      const [lng, lat] = point;
      const ray: Segment = { start: point, end: [180, lat] };
      const containingAreas = new Set<Area>();
      for (const boundary of boundaries.listOverlapping(ray)) {
        const crossingLng = findLngAtLat(boundary, lat);
        if (crossingLng === null || crossingLng <= lng) continue;
        if (!containingAreas.delete(boundary.area)) containingAreas.add(boundary.area);
      }
      return [...containingAreas];
    },

    findNearestBoundary: (point, maxDistanceM) =>
      boundaries.findNearest(point, maxDistanceM)?.segment.area ?? null,

    listCrossed: (segment) =>
      boundaries
        .listOverlapping(segment)
        .filter((boundary) => findCrossingFraction(segment, boundary) !== null)
        .map((boundary) => boundary.area),

    listCrossingFractions: (segment) =>
      boundaries
        .listOverlapping(segment)
        .map((boundary) => findCrossingFraction(segment, boundary))
        .filter((fraction) => fraction !== null)
        .sort((first, second) => first - second),
  };
}
