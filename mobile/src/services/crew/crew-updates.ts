import type { Assignment } from '@dispatch/common/api/assignments';
import type { CrewStatusRequest } from '@dispatch/common/api/crew';
import { isStatusAfter } from '@dispatch/common/domain/incident-status';
import type { Services } from '../create-services';
import type { OutboxState } from '../outbox/outbox-state';
import type { OutboxEntry } from '../outbox/outbox-writes';

/** Call this from the tap itself: the system starts background location only in the foreground. */
export function reportCrewStatus(
  { outbox, locationReporter, clock }: Services,
  assignment: Assignment,
  request: CrewStatusRequest,
): void {
  const body = { ...request, occurredAt: clock.getTimestamp() };
  outbox.enqueue({ kind: 'crew_status', assignmentId: assignment.id, body });
  if (request.status === 'completed') locationReporter.crew.stopSharing();
  else locationReporter.crew.startSharing(assignment);
}

export function reportCannotRespond(
  { outbox, locationReporter }: Services,
  assignment: Assignment,
  reason: string,
): void {
  outbox.enqueue({ kind: 'crew_decline', assignmentId: assignment.id, reason });
  locationReporter.crew.stopSharing();
}

function applyEntry(assignment: Assignment, entry: OutboxEntry): Assignment {
  if (!('assignmentId' in entry) || entry.assignmentId !== assignment.id) return assignment;
  if (entry.kind === 'crew_decline') return { ...assignment, endReason: 'declined' };
  const { status, destination = assignment.destination } = entry.body;
  if (isStatusAfter(assignment.status, status)) return assignment;
  return {
    ...assignment,
    status,
    destination,
    estimate: status === 'en_route' ? assignment.estimate : null,
    endReason: status === 'completed' ? 'completed' : assignment.endReason,
  };
}

/**
 * `assignment` as the server will have it once the outbox is empty. Sent writes count too, so that
 * the screen does not step back before the next refetch.
 */
export function applyOutboxWrites(
  assignment: Assignment,
  { entries, outcomes }: OutboxState,
): Assignment {
  const sentEntries = outcomes.filter(({ errorCode }) => !errorCode).map(({ entry }) => entry);
  const sentAssignment = sentEntries.reduce(applyEntry, assignment);
  // Another crew phone may have changed the hospital since this one sent its own.
  const destination = assignment.destination ?? sentAssignment.destination;
  return entries.reduce(applyEntry, { ...sentAssignment, destination });
}
