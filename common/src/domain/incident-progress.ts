import {
  type AssignmentStatus,
  type IncidentStatus,
  isClosedStatus,
  isStatusAfter,
} from './incident-status';

/** The progress of a linked report while a unit of its primary incident is coming or has arrived. */
export type AreaProgress = 'area_en_route' | 'area_on_scene';

/** What is true now. It differs from the status, which never moves back when a unit is released. */
export type IncidentProgress = IncidentStatus | 'finding_unit' | AreaProgress;

const ACTIVE_STATUSES_DESCENDING = ['transporting', 'on_scene', 'en_route', 'dispatched'] as const;

export function getIncidentProgress(
  status: IncidentStatus,
  activeAssignments: { status: AssignmentStatus }[],
): IncidentProgress {
  if (isClosedStatus(status)) return status;
  const furthestStatus = ACTIVE_STATUSES_DESCENDING.find((candidate) =>
    activeAssignments.some((assignment) => assignment.status === candidate),
  );
  if (furthestStatus) return furthestStatus;
  return isStatusAfter(status, 'acknowledged') ? 'finding_unit' : status;
}

/**
 * The units go to the primary incident's pin, which may be another house, so a linked report is
 * never `on_scene`. A unit that is transporting has left the area.
 */
export function getLinkedProgress(
  status: IncidentStatus,
  primary: { status: IncidentStatus; assignmentStatuses: AssignmentStatus[] },
): IncidentProgress {
  if (isClosedStatus(status)) return status;
  if (primary.assignmentStatuses.includes('on_scene')) return 'area_on_scene';
  if (primary.assignmentStatuses.includes('en_route')) return 'area_en_route';
  const hasLostUnits =
    primary.assignmentStatuses.length === 0 &&
    getIncidentProgress(primary.status, []) === 'finding_unit';
  return hasLostUnits ? 'finding_unit' : 'acknowledged';
}

/** The assignment that is furthest along; of equals, the first in `activeAssignments`. */
export function findPrimaryAssignment<Assignment extends { status: AssignmentStatus }>(
  activeAssignments: Assignment[],
): Assignment | undefined {
  return activeAssignments.find((assignment) =>
    activeAssignments.every((other) => !isStatusAfter(other.status, assignment.status)),
  );
}
