import { NO_LINK, type PathTree, searchBackwards } from './backward-search';
import { findDirectLeg, getLegLengthM, listArrivalLinks, listDepartureLinks } from './legs';
import type { LinkTable } from './link-table';
import type { Leg, Link, RoadPosition } from './road-graph';

export interface Path {
  durationSeconds: number;
  distanceM: number;
  listLegs(): Leg[];
}

function traceLegs(table: LinkTable, tree: PathTree, departure: Link, arrivals: Link[]): Leg[] {
  const legs: (Leg | undefined)[] = [departure];
  let junction = departure.junction.index;
  let link = tree.firstLinks[junction] ?? NO_LINK;
  while (link !== NO_LINK) {
    legs.push(table.links[link]);
    junction = table.toJunctions[link] ?? 0;
    link = tree.firstLinks[junction] ?? NO_LINK;
  }
  legs.push(arrivals.find((arrival) => arrival.junction.index === junction));
  return legs.filter((leg) => leg !== undefined);
}

function findDirectPath(origin: RoadPosition, destination: RoadPosition): Path | null {
  const leg = findDirectLeg(origin, destination);
  if (!leg) return null;
  return {
    durationSeconds: leg.durationSeconds,
    distanceM: getLegLengthM(leg),
    listLegs: () => [leg],
  };
}

/** Finds the fastest path from each of `origins` in one search. Null where there is none. */
export function findFastestPaths(
  table: LinkTable,
  origins: (RoadPosition | null)[],
  destination: RoadPosition,
): (Path | null)[] {
  const starts = origins.map((origin) => ({
    directPath: origin && findDirectPath(origin, destination),
    departures: origin ? listDepartureLinks(origin) : [],
  }));
  const arrivals = listArrivalLinks(destination);
  const targets = starts.flatMap(({ departures }) => departures.map((link) => link.junction.index));
  const tree = searchBackwards(table, arrivals, targets);

  return starts.map(({ directPath, departures }) => {
    let fastest = directPath;
    for (const departure of departures) {
      const { index } = departure.junction;
      const durationSeconds =
        departure.durationSeconds + (tree.durationsSeconds[index] ?? Infinity);
      if (durationSeconds >= (fastest?.durationSeconds ?? Infinity)) continue;
      fastest = {
        durationSeconds,
        distanceM: getLegLengthM(departure) + (tree.distancesM[index] ?? Infinity),
        listLegs: () => traceLegs(table, tree, departure, arrivals),
      };
    }
    return fastest;
  });
}
