import {
  type AssignmentStatus,
  type ClosedStatus,
  type IncidentOutcome,
  isStatusAfter,
  type OpenStatus,
} from '@dispatch/common/domain/incident-status';
import type { IncidentRow } from '../../database/tables/incident-tables';
import type { Write } from '../../database/write';
import { endActiveAssignments } from '../assignments/assignment-repository';
import { notifyCrews } from '../assignments/crew-notification';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { deleteReporterPosition } from '../reporter-positions/reporter-position-repository';
import { updateIncident } from './incident-repository';
import { appendUpdate } from './timeline-repository';

interface StatusChange<Status> {
  status: Status;
  unitId?: string;
  createdAt?: Date;
}

async function advanceStatus(
  write: Write,
  author: Caller,
  incidentId: string,
  { status, unitId, createdAt = write.now }: StatusChange<OpenStatus>,
): Promise<void> {
  await updateIncident(write.transaction, incidentId, {
    status,
    acknowledgedAt: status === 'acknowledged' ? createdAt : undefined,
    dispatchedAt: status === 'dispatched' ? createdAt : undefined,
    arrivedAt: status === 'on_scene' ? createdAt : undefined,
  });
  await appendUpdate(write, author, incidentId, { kind: 'status', status, unitId, createdAt });
  if (isStatusAfter(status, 'en_route')) {
    await deleteReporterPosition(write.transaction, incidentId);
  }
}

/** Also clears the highlight, and makes `author` the handler unless there is one. */
export async function acknowledgeIncident(
  write: Write,
  author: Caller,
  { id, status, handlerId }: IncidentRow,
): Promise<void> {
  await updateIncident(write.transaction, id, {
    attentionReason: null,
    handlerId: handlerId ?? author.id,
  });
  if (status === 'submitted') await advanceStatus(write, author, id, { status: 'acknowledged' });
}

export async function removeLink(write: Write, author: Caller, incidentId: string): Promise<void> {
  await updateIncident(write.transaction, incidentId, { primaryIncidentId: null });
  await appendUpdate(write, author, incidentId, { kind: 'unlinked' });
  await recordAudit(write, author.id, 'incident.unlinked', incidentId);
}

/** The first unit to reach a status moves the incident; later units only add to the timeline. */
export function recordUnitStatus(
  write: Write,
  author: Caller,
  incident: IncidentRow,
  change: StatusChange<Exclude<AssignmentStatus, 'completed'>>,
): Promise<void> {
  return isStatusAfter(change.status, incident.status)
    ? advanceStatus(write, author, incident.id, change)
    : appendUpdate(write, author, incident.id, { kind: 'unit_status', ...change });
}

/** Also ends the active assignments, which frees their units, and tells their crews. */
export async function closeIncident(
  write: Write,
  author: Caller,
  incidentId: string,
  status: ClosedStatus,
  outcome: IncidentOutcome | null,
): Promise<void> {
  const { transaction, now } = write;
  await updateIncident(transaction, incidentId, {
    status,
    outcome,
    closedAt: now,
    attentionReason: null,
  });
  await appendUpdate(write, author, incidentId, { kind: 'status', status });
  await recordAudit(write, author.id, 'incident.status_changed', incidentId, { status });
  await deleteReporterPosition(transaction, incidentId);
  const endedAssignments = await endActiveAssignments(transaction, incidentId, now);
  await notifyCrews(write, endedAssignments, 'assignment_ended');
}
