import type { RouteGeometry } from '@dispatch/common/api/routes';
import type { PositionReport } from '@dispatch/common/api/units';
import {
  type Coordinates,
  getDistanceM,
  type LngLat,
  toLngLat,
} from '@dispatch/common/domain/coordinates';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';

const OFF_ROUTE_DISTANCE_M = 60;
const INITIAL_REROUTE_INTERVAL_MS = MINUTE_MS;
const MIN_REROUTE_DISTANCE_M = 150;

/** The part of `geometry` that lies ahead of `position`. */
export function getRemainingRoute(
  geometry: RouteGeometry,
  position: Coordinates,
): { coordinates: LngLat[]; isOffRoute: boolean } {
  const { segmentIndex, pointDistance } = nearestPointOnLine(geometry, toLngLat(position), {
    units: 'meters',
  }).properties;
  return {
    coordinates: [toLngLat(position), ...geometry.coordinates.slice(segmentIndex + 1)],
    isOffRoute: pointDistance > OFF_ROUTE_DISTANCE_M,
  };
}

/**
 * A unit far from every mapped road is off each new route too, so the interval doubles with each
 * of `reroutePositions`, the positions at which the route was fetched again.
 */
export function isRerouteDue(
  reroutePositions: PositionReport[],
  position: PositionReport,
): boolean {
  const lastPosition = reroutePositions.at(-1);
  if (!lastPosition) return true;
  const intervalMs = INITIAL_REROUTE_INTERVAL_MS * 2 ** (reroutePositions.length - 1);
  const elapsedMs = Date.parse(position.recordedAt) - Date.parse(lastPosition.recordedAt);
  return elapsedMs >= intervalMs && getDistanceM(lastPosition, position) >= MIN_REROUTE_DISTANCE_M;
}
