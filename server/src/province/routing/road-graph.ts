import { getDistanceM, type LngLat, toCoordinates } from '@dispatch/common/domain/coordinates';
import { listAdjacentPairs, type Segment } from '../geometry/segments';
import type { Road, RoadClass } from '../province-data';

/** Assumed average speeds of an emergency vehicle. None is measured. */
export const ROAD_SPEEDS_KPH: Record<RoadClass, number> = {
  motorway: 80,
  trunk: 55,
  primary: 50,
  secondary: 45,
  tertiary: 35,
  unclassified: 25,
  residential: 20,
  service: 15,
  track: 10,
};
const RESTRICTED_ROAD_SPEED_KPH = 10;

export interface Junction {
  index: number;
  incoming: Link[];
  outgoing: Link[];
}

/** The part of a road between two junctions. An offset is a distance along it from `start`. */
export interface Edge {
  road: Road;
  start: Junction;
  end: Junction;
  lengthM: number;
  coordinates: LngLat[];
  segments: EdgeSegment[];
  /** The offsets that a closure makes impassable, or null while the edge is open. */
  closedOffsetsM: number[] | null;
}

export interface EdgeSegment extends Segment {
  edge: Edge;
  startOffsetM: number;
  lengthM: number;
}

export interface RoadPosition {
  edge: Edge;
  offsetM: number;
}

/** A drive along all or part of one edge. */
export interface Leg {
  edge: Edge;
  fromOffsetM: number;
  toOffsetM: number;
  durationSeconds: number;
}

/** A leg, with the junction at its other end. */
export interface Link extends Leg {
  junction: Junction;
}

export interface RoadGraph {
  junctions: Junction[];
  edges: Edge[];
}

export function getDurationSeconds(distanceM: number, speedKph: number): number {
  return (distanceM * 3.6) / speedKph;
}

export function createLeg(edge: Edge, fromOffsetM: number, toOffsetM: number): Leg {
  const { isRestricted, roadClass } = edge.road;
  const speedKph = isRestricted ? RESTRICTED_ROAD_SPEED_KPH : ROAD_SPEEDS_KPH[roadClass];
  const durationSeconds = getDurationSeconds(Math.abs(toOffsetM - fromOffsetM), speedKph);
  return { edge, fromOffsetM, toOffsetM, durationSeconds };
}

export function createLink(
  junction: Junction,
  edge: Edge,
  fromOffsetM: number,
  toOffsetM: number,
): Link {
  const { durationSeconds } = createLeg(edge, fromOffsetM, toOffsetM);
  return { junction, edge, durationSeconds, fromOffsetM, toOffsetM };
}

function createEdge(road: Road, start: Junction, end: Junction, coordinates: LngLat[]): Edge {
  const segments: EdgeSegment[] = [];
  const edge: Edge = { closedOffsetsM: null, road, start, end, lengthM: 0, coordinates, segments };
  for (const [first, second] of listAdjacentPairs(coordinates)) {
    const lengthM = getDistanceM(toCoordinates(first), toCoordinates(second));
    segments.push({ start: first, end: second, edge, startOffsetM: edge.lengthM, lengthM });
    edge.lengthM += lengthM;
  }
  return edge;
}

function connectJunctions(edge: Edge): void {
  const { start, end, lengthM, road } = edge;
  start.outgoing.push(createLink(end, edge, 0, lengthM));
  end.incoming.push(createLink(start, edge, 0, lengthM));
  if (road.isOneWay) return;
  end.outgoing.push(createLink(start, edge, lengthM, 0));
  start.incoming.push(createLink(end, edge, lengthM, 0));
}

export function buildRoadGraph(roads: Road[]): RoadGraph {
  const junctionsById = new Map<number, Junction>();

  function getJunction(id: number): Junction {
    const index = junctionsById.size;
    const junction = junctionsById.get(id) ?? { index, incoming: [], outgoing: [] };
    junctionsById.set(id, junction);
    return junction;
  }

  const edges = roads.flatMap((road) =>
    listAdjacentPairs(road.junctions).map(([[startIndex, startId], [endIndex, endId]]) => {
      const coordinates = road.coordinates.slice(startIndex, endIndex + 1);
      return createEdge(road, getJunction(startId), getJunction(endId), coordinates);
    }),
  );
  edges.forEach(connectJunctions);
  return { junctions: [...junctionsById.values()], edges };
}
