import type { LngLat } from '@dispatch/common/domain/coordinates';
import { listAdjacentPairs } from '@dispatch/server/province/geometry/segments';
import {
  getDurationSeconds,
  type Junction,
  ROAD_SPEEDS_KPH,
  type RoadGraph,
} from '@dispatch/server/province/routing/road-graph';
import createGraph from 'ngraph.graph';
import ngraphPath from 'ngraph.path';

/** ngraph.path's exact finders. Its third, aGreedy, does not guarantee the fastest path. */
export const REFERENCE_FINDERS = ['nba', 'aStar'] as const;

const EARTH_RADIUS_M = 6_371_000;

interface Vector {
  x: number;
  y: number;
  z: number;
}

/** A chord is never longer than the road, so it is an admissible heuristic, and a cheap one. */
function toVector([lng, lat]: LngLat): Vector {
  const lngRadians = (lng * Math.PI) / 180;
  const latRadians = (lat * Math.PI) / 180;
  return {
    x: EARTH_RADIUS_M * Math.cos(latRadians) * Math.cos(lngRadians),
    y: EARTH_RADIUS_M * Math.cos(latRadians) * Math.sin(lngRadians),
    z: EARTH_RADIUS_M * Math.sin(latRadians),
  };
}

/** Copies `graph` into ngraph.path. The result gives a duration in seconds, or null for no path. */
export function createReferenceRouter(
  graph: RoadGraph,
  finderName: (typeof REFERENCE_FINDERS)[number],
): (origin: Junction, destination: Junction) => number | null {
  const reference = createGraph<Vector, number>();
  for (const { start, end, segments } of graph.edges) {
    for (const segment of segments.slice(0, 1))
      reference.addNode(start.index, toVector(segment.start));
    for (const segment of segments.slice(-1)) reference.addNode(end.index, toVector(segment.end));
  }
  for (const { index, outgoing } of graph.junctions) {
    for (const { junction, durationSeconds } of outgoing) {
      // ngraph holds one link for each ordered pair of nodes, and addLink replaces it.
      const parallelSeconds = reference.getLink(index, junction.index)?.data ?? Infinity;
      reference.addLink(index, junction.index, Math.min(durationSeconds, parallelSeconds));
    }
  }

  const maxSpeedKph = Math.max(
    ...new Set(graph.edges.map((edge) => ROAD_SPEEDS_KPH[edge.road.roadClass])),
  );
  const finder = ngraphPath[finderName](reference, {
    oriented: true,
    distance: (_from, _to, link) => link.data,
    heuristic: ({ data: from }, { data: to }) => {
      const chordM = Math.sqrt((from.x - to.x) ** 2 + (from.y - to.y) ** 2 + (from.z - to.z) ** 2);
      return getDurationSeconds(chordM, maxSpeedKph);
    },
  });

  return (origin, destination) => {
    const nodesFromDestination = finder.find(origin.index, destination.index);
    if (nodesFromDestination.length === 0) return null;
    return listAdjacentPairs(nodesFromDestination).reduce(
      (sum, [to, from]) => sum + (reference.getLink(from.id, to.id)?.data ?? NaN),
      0,
    );
  };
}
