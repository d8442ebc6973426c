import type { LngLat } from '@dispatch/common/domain/coordinates';
import Flatbush from 'flatbush';
import { getSegmentBounds, type Segment } from './segments';

const METERS_PER_DEGREE_LAT = 111_195;
const INDEX_NODE_SIZE = 8;
const INITIAL_SEARCH_RADIUS_M = 20;

export interface SegmentMatch<Item> {
  segment: Item;
  /** Where the nearest point lies, from 0 at the segment's start to 1 at its end. */
  fraction: number;
  distanceM: number;
}

export interface SegmentIndex<Item> {
  /** Lists the segments whose bounding box overlaps that of `segment`. */
  listOverlapping(segment: Segment): Item[];
  findNearest(
    point: LngLat,
    maxDistanceM: number,
    isEligible?: (segment: Item) => boolean,
  ): SegmentMatch<Item> | null;
}

function matchSegment<Item extends Segment>(
  segment: Item,
  point: LngLat,
  metersPerDegreeLng: number,
): SegmentMatch<Item> {
  const { start, end } = segment;
  const deltaX = (end[0] - start[0]) * metersPerDegreeLng;
  const deltaY = (end[1] - start[1]) * METERS_PER_DEGREE_LAT;
  const pointX = (point[0] - start[0]) * metersPerDegreeLng;
  const pointY = (point[1] - start[1]) * METERS_PER_DEGREE_LAT;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = squaredLength === 0 ? 0 : (pointX * deltaX + pointY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  const gapX = pointX - deltaX * fraction;
  const gapY = pointY - deltaY * fraction;
  return { segment, fraction, distanceM: Math.sqrt(gapX * gapX + gapY * gapY) };
}

/** `segments` must not be empty. */
export function createSegmentIndex<Item extends Segment>(segments: Item[]): SegmentIndex<Item> {
  const tree = new Flatbush(segments.length, INDEX_NODE_SIZE);
  for (const segment of segments) tree.add(...getSegmentBounds(segment));
  tree.finish();

  function findNearestInRadius(
    point: LngLat,
    radiusM: number,
    isEligible?: (segment: Item) => boolean,
  ): SegmentMatch<Item> | null {
    const [lng, lat] = point;
    const metersPerDegreeLng = METERS_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
    const radiusLng = radiusM / metersPerDegreeLng;
    const radiusLat = radiusM / METERS_PER_DEGREE_LAT;
    const indexes = tree.search(lng - radiusLng, lat - radiusLat, lng + radiusLng, lat + radiusLat);
    let nearest: SegmentMatch<Item> | null = null;
    for (const index of indexes) {
      const segment = segments[index];
      if (!segment || isEligible?.(segment) === false) continue;
      const match = matchSegment(segment, point, metersPerDegreeLng);
      if (match.distanceM <= (nearest?.distanceM ?? radiusM)) nearest = match;
    }
    return nearest;
  }

  return {
    listOverlapping: (segment) =>
      tree
        .search(...getSegmentBounds(segment))
        .map((index) => segments[index])
        .filter((overlapping) => overlapping !== undefined),

    // Most points are beside a segment, so a growing radius examines the fewest candidates.
    findNearest(point, maxDistanceM, isEligible) {
      for (let radiusM = INITIAL_SEARCH_RADIUS_M; radiusM < maxDistanceM; radiusM *= 3) {
        const nearest = findNearestInRadius(point, radiusM, isEligible);
        if (nearest) return nearest;
      }
      return findNearestInRadius(point, maxDistanceM, isEligible);
    },
  };
}
