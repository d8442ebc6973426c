import { findDirectLeg, isLegClosed, listArrivalLinks, listDepartureLinks } from './legs';
import type { RoadGraph, RoadPosition } from './road-graph';

/** Traverses the graph once, and returns a test of whether any of `origins` can drive to a position. */
export function createReachabilityTest(
  graph: RoadGraph,
  origins: RoadPosition[],
): (destination: RoadPosition) => boolean {
  const isReached = new Uint8Array(graph.junctions.length);
  const stack = origins.flatMap(listDepartureLinks).map((link) => link.junction);
  for (let junction = stack.pop(); junction; junction = stack.pop()) {
    if (isReached[junction.index]) continue;
    isReached[junction.index] = 1;
    for (const link of junction.outgoing) if (!isLegClosed(link)) stack.push(link.junction);
  }
  return (destination) =>
    listArrivalLinks(destination).some((link) => isReached[link.junction.index]) ||
    origins.some((origin) => findDirectLeg(origin, destination));
}
