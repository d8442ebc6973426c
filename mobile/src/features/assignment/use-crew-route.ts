import type { Assignment } from '@dispatch/common/api/assignments';
import type { HospitalOption } from '@dispatch/common/api/crew';
import type { Route, TravelEstimate } from '@dispatch/common/api/routes';
import type { PositionReport } from '@dispatch/common/api/units';
import { type Coordinates, getDistanceM, type LngLat } from '@dispatch/common/domain/coordinates';
import { getEtaMinutes } from '@dispatch/common/domain/eta';
import { length } from '@turf/length';
import { useState } from 'react';
import { useStoredRoute } from '../../queries/crew-queries';
import { getRemainingRoute, isRerouteDue } from '../map/remaining-route';
import type { ActiveAssignment } from './use-active-assignment';

const MAX_UNREPORTED_DISTANCE_M = 300;

interface CrewRoute {
  coordinates: LngLat[];
  estimate: TravelEstimate | null;
}

export function findHospitalOption(
  options: HospitalOption[],
  destination: Coordinates | null,
): HospitalOption | undefined {
  return options.find((option) => destination && getDistanceM(option.destination, destination) < 1);
}

/** Scales the estimate of `route` to its remaining part, which needs no signal. */
function estimateRemainder(route: Route, coordinates: LngLat[]): TravelEstimate {
  const geometry = { type: 'LineString', coordinates } as const;
  const distanceM = length({ type: 'Feature', properties: {}, geometry }, { units: 'meters' });
  const fraction = Math.min(1, distanceM / Math.max(1, route.distanceM));
  return { ...route, distanceM, etaMinutes: getEtaMinutes(route.etaMinutes * 60 * fraction) };
}

/** Null once the crew has driven on, without signal, from the position that the server has. */
function getCurrentEstimate(assignment: Assignment, position: Coordinates): TravelEstimate | null {
  const unreportedDistanceM = getDistanceM(assignment.position ?? position, position);
  return unreportedDistanceM > MAX_UNREPORTED_DISTANCE_M ? null : assignment.estimate;
}

/** What remains of the way from `position` to the incident, or to the hospital. */
export function useCrewRoute(
  { assignment, incident }: ActiveAssignment,
  hospitals: HospitalOption[],
  position: Coordinates,
): CrewRoute {
  const { destination, position: reportedPosition } = assignment;
  const [reroutePosition, setReroutePosition] = useState<PositionReport>();
  const currentRoute = useStoredRoute(
    assignment,
    destination ?? incident,
    reroutePosition?.recordedAt,
  );
  const isTravelling = destination !== null || assignment.estimate !== null;
  const route = isTravelling
    ? (currentRoute ?? findHospitalOption(hospitals, destination)?.route)
    : undefined;
  const geometry = route?.geometry;

  // The server routes from the position that it has received, not from the phone's latest fix.
  const isOffRoute =
    geometry && reportedPosition && getRemainingRoute(geometry, reportedPosition).isOffRoute;
  if (isOffRoute && isRerouteDue(reroutePosition ? [reroutePosition] : [], reportedPosition)) {
    setReroutePosition(reportedPosition);
  }

  if (!geometry) return { coordinates: [], estimate: assignment.estimate ?? route ?? null };
  const { coordinates } = getRemainingRoute(geometry, position);
  const estimate =
    getCurrentEstimate(assignment, position) ?? estimateRemainder(route, coordinates);
  return { coordinates, estimate };
}
