import { type Coordinates, type LngLat, toLngLat } from '@dispatch/common/domain/coordinates';
import { createSegmentIndex } from '../geometry/segment-index';
import { interpolateSegment } from '../geometry/segments';
import { SHORELINE_ERROR_M, type Terrain } from '../terrain';
import { listConnectedEdges, listRoadComponents, type RoadComponent } from './road-components';
import type { Edge, EdgeSegment, RoadGraph, RoadPosition } from './road-graph';

const MAX_OFF_ROAD_DISTANCE_M = 3000;
/** How many edges are tried when the nearest ones are across water. */
const MAX_SNAP_ATTEMPTS = 6;
const FRAGMENT_SAMPLE_SIZE = 9;

export interface Snap extends RoadPosition {
  roadPoint: LngLat;
  offRoadDistanceM: number;
}

export interface RoadSnapper {
  /** Finds the nearest position on any road. */
  findNearestRoad(point: LngLat, maxDistanceM: number): Snap | null;
  /** Finds the nearest walkable position on a road that leads into a usable component. */
  snapOrigin(coordinates: Coordinates): Snap | null;
  /** Finds the nearest walkable position on a road that a usable component leads to. */
  snapDestination(coordinates: Coordinates): Snap | null;
}

export function createRoadSnapper(graph: RoadGraph, terrain: Terrain): RoadSnapper {
  const segments = createSegmentIndex(graph.edges.flatMap((edge) => edge.segments));
  const originEdges = new Set<Edge>();
  const destinationEdges = new Set<Edge>();

  function findNearestRoad(
    point: LngLat,
    maxDistanceM: number,
    isEligible?: (segment: EdgeSegment) => boolean,
  ): Snap | null {
    const match = segments.findNearest(point, maxDistanceM, isEligible);
    if (!match) return null;
    const { segment, fraction, distanceM } = match;
    return {
      edge: segment.edge,
      offsetM: segment.startOffsetM + segment.lengthM * fraction,
      roadPoint: interpolateSegment(segment, fraction),
      offRoadDistanceM: distanceM,
    };
  }

  function snapToEdges(point: LngLat, edges: Set<Edge>): Snap | null {
    const rejectedEdges: Edge[] = [];
    while (rejectedEdges.length < MAX_SNAP_ATTEMPTS) {
      const snap = findNearestRoad(
        point,
        MAX_OFF_ROAD_DISTANCE_M,
        // A point that is near a tunnel on the map is on the ground above it.
        ({ edge }) => edges.has(edge) && !edge.road.isTunnel && !rejectedEdges.includes(edge),
      );
      if (!snap || snap.offRoadDistanceM <= SHORELINE_ERROR_M) return snap;
      if (terrain.isWalkable(point, snap.roadPoint)) return snap;
      rejectedEdges.push(snap.edge);
    }
    return null;
  }

  /**
   * A component that is mostly within walking distance of a longer one is a gap in the map, such
   * as hospital grounds without their gate. Snapping to it would make every route from there fail.
   */
  function isFragment({ edges }: RoadComponent): boolean {
    const points = edges.flatMap((edge) => edge.coordinates);
    const stride = Math.ceil(points.length / FRAGMENT_SAMPLE_SIZE);
    const sample = points.filter((_, index) => index % stride === 0);
    return (
      sample.filter((point) => snapToEdges(point, destinationEdges)).length > sample.length / 2
    );
  }

  for (const component of listRoadComponents(graph)) {
    if (isFragment(component)) continue;
    for (const edge of listConnectedEdges(component, 'incoming')) originEdges.add(edge);
    for (const edge of listConnectedEdges(component, 'outgoing')) destinationEdges.add(edge);
  }
  return {
    findNearestRoad,
    snapOrigin: (coordinates) => snapToEdges(toLngLat(coordinates), originEdges),
    snapDestination: (coordinates) => snapToEdges(toLngLat(coordinates), destinationEdges),
  };
}
