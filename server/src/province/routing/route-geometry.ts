import type { RouteGeometry } from '@dispatch/common/api/routes';
import type { LngLat } from '@dispatch/common/domain/coordinates';
import { roundLngLat } from '../geometry/segments';
import { containsOffset } from './legs';
import type { Path } from './path-search';
import type { Leg } from './road-graph';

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
