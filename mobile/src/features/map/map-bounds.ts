import type { Bounds, Coordinates } from '@dispatch/common/domain/coordinates';

/** About 450 m, so that a single point shows the streets around it. */
const MIN_SPAN_DEG = 0.004;

function getRange(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(0, MIN_SPAN_DEG - (max - min)) / 2;
  return [min - margin, max + margin];
}

export function getBounds(points: Coordinates[]): Bounds | undefined {
  if (points.length === 0) return undefined;
  const [west, east] = getRange(points.map((point) => point.lng));
  const [south, north] = getRange(points.map((point) => point.lat));
  return [west, south, east, north];
}

/** Bounds of the same size around `center`. */
export function centerBounds([west, south, east, north]: Bounds, center: Coordinates): Bounds {
  const halfWidth = (east - west) / 2;
  const halfHeight = (north - south) / 2;
  const { lat, lng } = center;
  return [lng - halfWidth, lat - halfHeight, lng + halfWidth, lat + halfHeight];
}
