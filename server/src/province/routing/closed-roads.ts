import { MAX_ROAD_TAP_DISTANCE_M, type RoadSection } from '@dispatch/common/api/road-closures';
import { type Coordinates, toCoordinates, toLngLat } from '@dispatch/common/domain/coordinates';
import { interpolateSegment, roundLngLat } from '../geometry/segments';
import type { RoadGraph } from './road-graph';
import type { RoadSnapper } from './road-snapping';

/** A closed point stays this far from a junction, so that it identifies exactly one edge. */
const JUNCTION_CLEARANCE_M = 15;
/** A later import may draw the same road this far from a stored closed point. */
const MAX_REALIGNMENT_M = 50;

export function findRoadSection(snapper: RoadSnapper, tap: Coordinates): RoadSection | null {
  const snap = snapper.findNearestRoad(toLngLat(tap), MAX_ROAD_TAP_DISTANCE_M);
  if (!snap) return null;
  const { road, lengthM, segments, coordinates } = snap.edge;
  const clearanceM = Math.min(JUNCTION_CLEARANCE_M, lengthM / 2);
  const offsetM = Math.min(Math.max(snap.offsetM, clearanceM), lengthM - clearanceM);
  const segment = segments.findLast(({ startOffsetM }) => startOffsetM < offsetM);
  if (!segment) return null;
  const point = interpolateSegment(segment, (offsetM - segment.startOffsetM) / segment.lengthM);
  return {
    ...toCoordinates(roundLngLat(point)),
    roadName: road.name,
    isOneWay: road.isOneWay,
    geometry: { type: 'LineString', coordinates },
  };
}

/** Reopens every other edge. */
export function closeEdgesAt(graph: RoadGraph, snapper: RoadSnapper, points: Coordinates[]): void {
  for (const edge of graph.edges) edge.closedOffsetsM = null;
  for (const point of points) {
    const snap = snapper.findNearestRoad(toLngLat(point), MAX_REALIGNMENT_M);
    if (snap) snap.edge.closedOffsetsM = [...(snap.edge.closedOffsetsM ?? []), snap.offsetM];
  }
}
