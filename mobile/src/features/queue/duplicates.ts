import type { Incident } from '@dispatch/common/api/incidents';
import { getDistanceM } from '@dispatch/common/domain/coordinates';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import type { IncidentType } from '@dispatch/common/domain/incident-type';
import { splitPlaceName } from '@dispatch/common/domain/place-names';

const DUPLICATE_DISTANCE_M = 300;
/** A flood or landslide is seen from further away. */
const DISASTER_DUPLICATE_DISTANCE_M = 1000;
const DUPLICATE_INTERVAL_MS = 2 * HOUR_MS;
const DISASTER_TYPES: IncidentType[] = ['disaster', 'rescue'];

export interface Duplicate {
  incident: Incident;
  distanceM: number;
  isSameCaller: boolean;
}

function getCallerKey({ triage }: Incident): string {
  return splitPlaceName(triage?.callerName ?? '')
    .sort()
    .join(' ');
}

/** A pasted SOS message has a name but no number, so names decide when a number is missing. */
function hasSameCaller(first: Incident, second: Incident): boolean {
  const [firstPhone, secondPhone] = [first.triage?.callerPhone, second.triage?.callerPhone];
  if (firstPhone && secondPhone) return firstPhone === secondPhone;
  const callerKey = getCallerKey(first);
  return callerKey.includes(' ') && callerKey === getCallerKey(second);
}

function isSameEvent(first: Incident, second: Incident, distanceM: number): boolean {
  const types = [first.type, second.type].filter((type) => type !== 'unspecified');
  const isDisaster = types.length > 0 && types.every((type) => DISASTER_TYPES.includes(type));
  return (
    distanceM <= (isDisaster ? DISASTER_DUPLICATE_DISTANCE_M : DUPLICATE_DISTANCE_M) &&
    (isDisaster || new Set(types).size <= 1) &&
    Math.abs(Date.parse(first.requestedAt) - Date.parse(second.requestedAt)) <=
      DUPLICATE_INTERVAL_MS
  );
}

/** Suggests unlinked incidents that may be the same event: the same caller's, then the nearest. */
export function findDuplicates(incident: Incident, openIncidents: Incident[]): Duplicate[] {
  return openIncidents
    .filter((other) => other.id !== incident.id && !other.isLinked)
    .map((other) => ({
      incident: other,
      distanceM: getDistanceM(incident, other),
      isSameCaller: hasSameCaller(incident, other),
    }))
    .filter((other) => other.isSameCaller || isSameEvent(incident, other.incident, other.distanceM))
    .sort(
      (first, second) =>
        Number(second.isSameCaller) - Number(first.isSameCaller) ||
        first.distanceM - second.distanceM,
    );
}

/**
 * The incident that the others are linked to: the one with a unit, then one that already has
 * linked reports, then one from the app, whose reporter can watch the unit arrive.
 */
export function choosePrimaryIncident(
  incident: Incident,
  duplicates: Incident[],
  openIncidents: Incident[],
): Incident {
  const candidates = [incident, ...duplicates];
  const primaryIds = new Set(openIncidents.map(({ triage }) => triage?.primaryIncident?.id));
  return (
    candidates.find(({ assignments }) => assignments.length > 0) ??
    candidates.find(({ id }) => primaryIds.has(id)) ??
    candidates.find(({ reporterId }) => reporterId !== null) ??
    incident
  );
}
