/** The forward-only chain, without its closed ends. */
const OPEN_STATUSES = [
  'submitted',
  'acknowledged',
  'dispatched',
  'en_route',
  'on_scene',
  'transporting',
] as const;
export const CLOSED_STATUSES = ['resolved', 'cancelled', 'false_alarm'] as const;
export const INCIDENT_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES] as const;

export type OpenStatus = (typeof OPEN_STATUSES)[number];
export type ClosedStatus = (typeof CLOSED_STATUSES)[number];
export type IncidentStatus = OpenStatus | ClosedStatus;

export const CREW_STATUSES = ['en_route', 'on_scene', 'transporting', 'completed'] as const;
export type CrewStatus = (typeof CREW_STATUSES)[number];
export type AssignmentStatus = 'dispatched' | CrewStatus;

export const INCIDENT_OUTCOMES = [
  'assisted',
  'duplicate',
  'referred',
  'not_found',
  'refused',
  'no_longer_needed',
] as const;
export type IncidentOutcome = (typeof INCIDENT_OUTCOMES)[number];

export function isClosedStatus(status: string): status is ClosedStatus {
  return CLOSED_STATUSES.some((closedStatus) => closedStatus === status);
}

/** The closed statuses and `completed` share the last index, so none follows another. */
function getStatusIndex(status: IncidentStatus | AssignmentStatus): number {
  const index = OPEN_STATUSES.findIndex((openStatus) => openStatus === status);
  return index === -1 ? OPEN_STATUSES.length : index;
}

export function isStatusAfter(
  status: IncidentStatus | AssignmentStatus,
  otherStatus: IncidentStatus | AssignmentStatus,
): boolean {
  return getStatusIndex(status) > getStatusIndex(otherStatus);
}

export function canCitizenCancel(status: IncidentStatus): boolean {
  return status === 'submitted';
}
