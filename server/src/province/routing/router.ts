import type { RoadSection } from '@dispatch/common/api/road-closures';
import type { Route, TravelEstimate } from '@dispatch/common/api/routes';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { Road } from '../province-data';
import type { Terrain } from '../terrain';
import { closeEdgesAt, findRoadSection } from './closed-roads';
import { buildLinkTable } from './link-table';
import { findFastestPaths } from './path-search';
import { createReachabilityTest } from './reachability';
import { buildRoadGraph } from './road-graph';
import { createRoadSnapper } from './road-snapping';
import { traceRouteGeometry } from './route-geometry';
import { estimateByRoad, estimateStraightLine } from './travel-estimates';

export interface Router {
  /** Falls back to the straight line when no road connects the two ends. */
  findRoute(origin: Coordinates, destination: Coordinates): Route;
  /** Pairs each of `origins` with its estimate, from one search. */
  estimateTravel<Origin extends Coordinates>(
    origins: Origin[],
    destination: Coordinates,
  ): { origin: Origin; estimate: TravelEstimate }[];
  /**
   * Returns a test of whether open roads lead from any of `origins` to a destination. Create it
   * once for a list: it costs less than one route, and each test only snaps its destination.
   */
  createRoadAccessTest(origins: Coordinates[]): (destination: Coordinates) => boolean;
  /** Finds the part of a road, between two junctions, that a tap at `coordinates` means. */
  findRoadSection(coordinates: Coordinates): RoadSection | null;
  /** Replaces the points that no route may pass. Each comes from `findRoadSection`. */
  setClosedPoints(points: Coordinates[]): void;
}

export function createRouter(roads: Road[], terrain: Terrain): Router {
  const graph = buildRoadGraph(roads);
  const snapper = createRoadSnapper(graph, terrain);
  let linkTable = buildLinkTable(graph);

  return {
    findRoute(origin, destination) {
      const start = snapper.snapOrigin(origin);
      const end = snapper.snapDestination(destination);
      const [path] = start && end ? findFastestPaths(linkTable, [start], end) : [];
      if (!start || !end || !path) {
        return { ...estimateStraightLine(origin, destination), geometry: null };
      }
      const geometry = traceRouteGeometry(start.roadPoint, path, end.roadPoint);
      return { ...estimateByRoad(start, path, end), geometry };
    },

    estimateTravel(origins, destination) {
      const end = snapper.snapDestination(destination);
      const starts = origins.map(snapper.snapOrigin);
      const paths = end ? findFastestPaths(linkTable, starts, end) : [];
      return origins.map((origin, index) => {
        const start = starts[index];
        const path = paths[index];
        const estimate =
          start && path && end
            ? estimateByRoad(start, path, end)
            : estimateStraightLine(origin, destination);
        return { origin, estimate };
      });
    },

    createRoadAccessTest(origins) {
      const starts = origins.map(snapper.snapOrigin).filter((start) => start !== null);
      const isReachable = createReachabilityTest(graph, starts);
      return (destination) => {
        const end = snapper.snapDestination(destination);
        return end !== null && isReachable(end);
      };
    },

    findRoadSection: (coordinates) => findRoadSection(snapper, coordinates),

    setClosedPoints(points) {
      closeEdgesAt(graph, snapper, points);
      linkTable = buildLinkTable(graph);
    },
  };
}
