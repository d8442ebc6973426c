import { isDeepStrictEqual } from 'node:util';
import type { CrewStatusRequest } from '@dispatch/common/api/crew';
import { type IncidentOutcome, isStatusAfter } from '@dispatch/common/domain/incident-status';
import { clampToNow } from '../../clock';
import type { AssignmentRow, IncidentRow } from '../../database/tables/incident-tables';
import { runWrite, type Write } from '../../database/write';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { hasUnacknowledgedRequest, raiseAttention } from '../incidents/incident-attention';
import { changeIncident } from '../incidents/incident-change';
import { closeIncident, recordUnitStatus } from '../incidents/status-transitions';
import { appendUpdate } from '../incidents/timeline-repository';
import { setReportingUser } from '../units/position-repository';
import { listCrewUserIds } from '../units/unit-repository';
import { lockAssignment } from './assignment-access';
import {
  type AssignmentRecord,
  getAssignment,
  listActiveAssignments,
  updateAssignment,
} from './assignment-repository';
import { hasAssistedOutcome } from './crew-repository';
import { getPositionDeadline } from './stale-position-task';

export interface AssignmentStatusChange extends Omit<CrewStatusRequest, 'outcome'> {
  outcome?: IncidentOutcome;
}

/**
 * The last completion resolves the incident, as `assisted` if any unit assisted, unless a further
 * request waits for a dispatcher.
 */
async function completeAssignment(
  write: Write,
  caller: Caller,
  incident: IncidentRow,
  { id, incidentId, unitId }: AssignmentRow,
  outcome: IncidentOutcome,
  createdAt: Date,
): Promise<void> {
  const { transaction, now } = write;
  const status = 'completed';
  await updateAssignment(transaction, id, {
    status,
    outcome,
    endedAt: now,
    endReason: 'completed',
  });
  const otherAssignments = await listActiveAssignments(transaction, [incidentId]);
  if (otherAssignments.length > 0 || hasUnacknowledgedRequest(incident)) {
    return appendUpdate(write, caller, incidentId, {
      kind: 'unit_status',
      status,
      unitId,
      createdAt,
    });
  }
  const isAssisted = await hasAssistedOutcome(transaction, incidentId);
  await closeIncident(write, caller, incidentId, 'resolved', isAssisted ? 'assisted' : outcome);
}

/**
 * Crew updates are queued offline, so they may skip a step or arrive late. A status that is not
 * after the current one, or one for an ended assignment, changes nothing. `incident` is locked.
 */
export async function applyAssignmentStatus(
  write: Write,
  caller: Caller,
  incident: IncidentRow,
  assignment: AssignmentRow,
  { status, occurredAt, destination, outcome = 'assisted' }: AssignmentStatusChange,
): Promise<void> {
  if (assignment.endedAt || !isStatusAfter(status, assignment.status)) return;
  const { transaction, now } = write;
  const { incidentId, unitId } = assignment;
  const isFromCrewPhone = caller.role === 'responder';
  const reportedAt = clampToNow(occurredAt, now);
  const createdAt = reportedAt < assignment.createdAt ? assignment.createdAt : reportedAt;

  await recordAudit(write, caller.id, 'assignment.status_changed', incidentId, { unitId, status });
  // The phone that reports a status is in the vehicle, unlike one left at the station.
  if (isFromCrewPhone) await setReportingUser(transaction, unitId, caller.id);
  await changeIncident(write, incident, async () => {
    if (status === 'completed') {
      return completeAssignment(write, caller, incident, assignment, outcome, createdAt);
    }
    await updateAssignment(transaction, assignment.id, {
      status,
      receivedAt: assignment.receivedAt ?? now,
      positionDueAt: isFromCrewPhone ? getPositionDeadline(now) : undefined,
      destination: status === 'transporting' ? destination : undefined,
    });
    await recordUnitStatus(write, caller, incident, { status, unitId, createdAt });
  });
}

function isDestinationChange(assignment: AssignmentRow, request: CrewStatusRequest): boolean {
  if (assignment.endedAt || request.destination === undefined) return false;
  const isTransporting = assignment.status === 'transporting' && request.status === 'transporting';
  return isTransporting && !isDeepStrictEqual(request.destination, assignment.destination);
}

/** A dispatcher may relay a status that a crew gave by radio. */
export function changeAssignmentStatus(
  context: ServerContext,
  caller: Caller,
  assignmentId: string,
  request: CrewStatusRequest,
): Promise<AssignmentRecord> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const { incident, assignment } = await lockAssignment(transaction, caller, assignmentId);
    if (isDestinationChange(assignment, request)) {
      await changeIncident(write, incident, () =>
        updateAssignment(transaction, assignmentId, { destination: request.destination }),
      );
    } else {
      await applyAssignmentStatus(write, caller, incident, assignment, request);
    }
    return getAssignment(transaction, assignmentId);
  });
}

/** The reporter learns that the unit is not coming; only staff see `reason`. */
export function declineAssignment(
  context: ServerContext,
  caller: Caller,
  assignmentId: string,
  reason: string,
): Promise<AssignmentRecord> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const { incident, assignment } = await lockAssignment(transaction, caller, assignmentId);
    const { incidentId, unitId } = assignment;
    if (assignment.endedAt) return assignment;

    await changeIncident(write, incident, async () => {
      await updateAssignment(transaction, assignmentId, { endedAt: now, endReason: 'declined' });
      await appendUpdate(write, caller, incidentId, {
        kind: 'unit_declined',
        visibility: 'staff',
        text: reason,
        unitId,
      });
      await appendUpdate(write, caller, incidentId, { kind: 'unit_released', unitId });
      // A unit that remains may be of another kind, so every refusal alarms dispatchers.
      if (!hasUnacknowledgedRequest(incident)) await raiseAttention(write, incident, 'unit_lost');
    });
    await recordAudit(write, caller.id, 'assignment.declined', incidentId, { unitId });
    const crewUserIds = await listCrewUserIds(transaction, [assignment]);
    await write.notifier.sendIncidentNotification(
      crewUserIds.filter((userId) => userId !== caller.id),
      { kind: 'assignment_ended', incidentId },
    );
    return getAssignment(transaction, assignmentId);
  });
}
