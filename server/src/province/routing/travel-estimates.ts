import type { TravelEstimate } from '@dispatch/common/api/routes';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import { getEtaMinutes, getStraightLineEtaMinutes } from '@dispatch/common/domain/eta';
import type { Path } from './path-search';
import { getDurationSeconds } from './road-graph';
import type { Snap } from './road-snapping';

/** A point this near a road counts as on it: the gap is GPS error, a yard or a driveway. */
const ROADSIDE_DISTANCE_M = 100;
const WALKING_SPEED_KPH = 4;

function getWalkingDistanceM({ offRoadDistanceM }: Snap): number {
  return Math.max(0, offRoadDistanceM - ROADSIDE_DISTANCE_M);
}

export function estimateByRoad(start: Snap, path: Path, end: Snap): TravelEstimate {
  const walkingDistanceM = getWalkingDistanceM(start) + getWalkingDistanceM(end);
  const walkingSeconds = getDurationSeconds(walkingDistanceM, WALKING_SPEED_KPH);
  return {
    distanceM: Math.round(path.distanceM + walkingDistanceM),
    etaMinutes: getEtaMinutes(path.durationSeconds + walkingSeconds),
    etaSource: 'road',
    hasRoadRoute: true,
  };
}

export function estimateStraightLine(
  origin: Coordinates,
  destination: Coordinates,
): TravelEstimate {
  const distanceM = Math.round(getDistanceM(origin, destination));
  const etaMinutes = getStraightLineEtaMinutes(distanceM);
  return { distanceM, etaMinutes, etaSource: 'straight_line', hasRoadRoute: false };
}

/** An estimate without a road is only a minimum, so it ranks after every road estimate. */
export function compareEstimates(first: TravelEstimate, second: TravelEstimate): number {
  return (
    Number(second.hasRoadRoute) - Number(first.hasRoadRoute) ||
    first.etaMinutes - second.etaMinutes ||
    first.distanceM - second.distanceM
  );
}
