import { createLeg, createLink, type Leg, type Link, type RoadPosition } from './road-graph';

export function getLegLengthM({ fromOffsetM, toOffsetM }: Leg): number {
  return Math.abs(toOffsetM - fromOffsetM);
}

export function containsOffset({ fromOffsetM, toOffsetM }: Leg, offsetM: number): boolean {
  return offsetM >= Math.min(fromOffsetM, toOffsetM) && offsetM <= Math.max(fromOffsetM, toOffsetM);
}

export function isLegClosed(leg: Leg): boolean {
  const { closedOffsetsM } = leg.edge;
  if (closedOffsetsM === null) return false;
  for (const offsetM of closedOffsetsM) if (containsOffset(leg, offsetM)) return true;
  return false;
}

function isLegDrivable(leg: Leg): boolean {
  const isWrongWay = leg.edge.road.isOneWay && leg.toOffsetM < leg.fromOffsetM;
  return !isWrongWay && !isLegClosed(leg);
}

/** Lists the drivable legs from a position to the ends of its edge. */
export function listDepartureLinks({ edge, offsetM }: RoadPosition): Link[] {
  return [
    createLink(edge.start, edge, offsetM, 0),
    createLink(edge.end, edge, offsetM, edge.lengthM),
  ].filter(isLegDrivable);
}

/** Lists the drivable legs to a position from the ends of its edge. */
export function listArrivalLinks({ edge, offsetM }: RoadPosition): Link[] {
  const links = [
    createLink(edge.start, edge, 0, offsetM),
    createLink(edge.end, edge, edge.lengthM, offsetM),
  ].filter(isLegDrivable);
  if (edge.start !== edge.end) return links;
  // Both ends of a loop are one junction, which needs only its faster leg.
  return links.sort((first, second) => first.durationSeconds - second.durationSeconds).slice(0, 1);
}

/** Finds the drive between two positions that passes no junction. */
export function findDirectLeg(origin: RoadPosition, destination: RoadPosition): Leg | null {
  if (origin.edge !== destination.edge) return null;
  const leg = createLeg(origin.edge, origin.offsetM, destination.offsetM);
  return isLegDrivable(leg) ? leg : null;
}
