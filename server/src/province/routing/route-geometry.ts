import type { Route, RouteGeometry } from '@dispatch/common/api/routes';
import type { LngLat } from '@dispatch/common/domain/coordinates';
import { simplify, truncate } from '@turf/turf';
import { roundLngLat } from '../geometry/segments';
import { containsOffset } from './legs';
import type { Path } from './path-search';
import type { Leg } from './road-graph';

/** About 4 m, which keeps the line on its road. */
const SIMPLIFICATION_TOLERANCE_DEG = 0.00004;

/** Lists the edge's vertices that `leg` passes, in driving order. */
function listLegVertices(leg: Leg): LngLat[] {
  const { coordinates, segments, lengthM } = leg.edge;
  const isWholeEdge = Math.abs(leg.toOffsetM - leg.fromOffsetM) === lengthM;
  const vertices = isWholeEdge
    ? coordinates
    : coordinates.filter((_, index) =>
        containsOffset(leg, segments[index]?.startOffsetM ?? lengthM),
      );
  return leg.toOffsetM < leg.fromOffsetM ? vertices.toReversed() : vertices;
}

export function traceRouteGeometry(start: LngLat, path: Path, end: LngLat): RouteGeometry {
  const coordinates = [roundLngLat(start)];
  for (const leg of path.listLegs()) {
    // Consecutive legs share their junction's vertex.
    if (coordinates.length > 1) coordinates.pop();
    for (const vertex of listLegVertices(leg)) coordinates.push(vertex);
  }
  coordinates.push(roundLngLat(end));
  return { type: 'LineString', coordinates };
}

/** For a phone on weak signal: fewer vertices, each to five decimals, which is 1 m. */
export function simplifyRoute(route: Route): Route {
  if (!route.geometry) return route;
  const options = { tolerance: SIMPLIFICATION_TOLERANCE_DEG, highQuality: true };
  return { ...route, geometry: truncate(simplify(route.geometry, options), { precision: 5 }) };
}
