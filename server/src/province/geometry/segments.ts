import type { Bounds, LngLat } from '@dispatch/common/domain/coordinates';

export interface Segment {
  start: LngLat;
  end: LngLat;
}

/** `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function listAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  const pairs: [Item, Item][] = [];
  let previous: Item | undefined;
  for (const item of items) {
    if (previous !== undefined) pairs.push([previous, item]);
    previous = item;
  }
  return pairs;
}

export function interpolateSegment({ start, end }: Segment, fraction: number): LngLat {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Six decimals are 0.1 m. */
export function roundLngLat([lng, lat]: LngLat): LngLat {
  return [Math.round(lng * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

/** Returns the fraction of `segment` at which `other` crosses it, or null if it does not. */
export function findCrossingFraction(segment: Segment, other: Segment): number | null {
  const deltaX = segment.end[0] - segment.start[0];
  const deltaY = segment.end[1] - segment.start[1];
  const otherDeltaX = other.end[0] - other.start[0];
  const otherDeltaY = other.end[1] - other.start[1];
  const offsetX = other.start[0] - segment.start[0];
  const offsetY = other.start[1] - segment.start[1];
  const determinant = deltaX * otherDeltaY - deltaY * otherDeltaX;
  const fraction = (offsetX * otherDeltaY - offsetY * otherDeltaX) / determinant;
  const otherFraction = (offsetX * deltaY - offsetY * deltaX) / determinant;
  const isCrossing = fraction >= 0 && fraction <= 1 && otherFraction >= 0 && otherFraction <= 1;
  return isCrossing ? fraction : null;
}

/** Returns the longitude at which a segment crosses `lat`. A shared vertex counts for one side. */
export function findLngAtLat({ start, end }: Segment, lat: number): number | null {
  if (start[1] > lat === end[1] > lat) return null;
  return start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
}

export function getSegmentBounds({ start, end }: Segment): Bounds {
  return [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
}
