import type { StatusRequest } from '@dispatch/common/api/incident-requests';
import type { Role } from '@dispatch/common/api/users';
import { findPrimaryAssignment } from '@dispatch/common/domain/incident-progress';
import {
  canCitizenCancel,
  type IncidentOutcome,
  type IncidentStatus,
  isStatusAfter,
} from '@dispatch/common/domain/incident-status';
import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { runWrite, type Write } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { findCrewAssignment, listActiveAssignments } from '../assignments/assignment-repository';
import { applyAssignmentStatus, type AssignmentStatusChange } from '../assignments/crew-service';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { lockUser } from '../users/user-repository';
import { recordFalseAlarm } from '../verification/false-alarms';
import { getVisibleIncident } from './incident-access';
import { isJoinedRequest } from './incident-attention';
import { assertIncidentOpen, changeIncident } from './incident-change';
import { lockIncident } from './incident-repository';
import { acknowledgeIncident, closeIncident } from './status-transitions';
import { listUpdates } from './timeline-repository';

function isStatusAllowed(role: Role, status: IncidentStatus): boolean {
  switch (role) {
    case 'citizen':
      return status === 'cancelled';
    case 'responder':
      return ['en_route', 'on_scene', 'transporting', 'resolved'].includes(status);
    case 'dispatcher':
      return status !== 'cancelled';
  }
}

function assertTransition(incident: IncidentRow, status: IncidentStatus): void {
  assertIncidentOpen(incident);
  const isValid =
    status === 'cancelled'
      ? canCitizenCancel(incident.status)
      : isStatusAfter(status, incident.status);
  if (!isValid) {
    throw new ApiError(
      'invalid_status_change',
      `Status ${incident.status} cannot change to ${status}`,
      {
        status: incident.status,
      },
    );
  }
}

/** A closure also ends each SOS and report that has joined the incident. */
async function assertNoUnseenRequest(
  transaction: Database,
  { id, number, status, attentionReason }: IncidentRow,
  lastSeenUpdateId: string,
): Promise<void> {
  const updates = await listUpdates(transaction, id);
  const lastSeenIndex = updates.findIndex((update) => update.id === lastSeenUpdateId);
  const unseenUpdates = updates.slice(lastSeenIndex + 1);
  if (unseenUpdates.some(isJoinedRequest)) {
    const message = `A request joined incident ${number} after update ${lastSeenUpdateId}`;
    throw new ApiError('unseen_request', message, { status, attentionReason });
  }
}

/** Nobody is recorded as assisted by default before a unit has arrived. */
function getDefaultOutcome({ status }: IncidentRow): IncidentOutcome | null {
  return isStatusAfter(status, 'en_route') ? 'assisted' : null;
}

function createNoAssignmentError(incident: IncidentRow, status: string): ApiError {
  return new ApiError('no_active_assignment', `Status ${status} requires an assigned unit`, {
    status: incident.status,
  });
}

/** A responder moves their own assignment; a dispatcher moves the primary one. */
async function moveAssignment(
  write: Write,
  caller: Caller,
  incident: IncidentRow,
  request: AssignmentStatusChange,
): Promise<void> {
  const assignment =
    caller.role === 'responder'
      ? await findCrewAssignment(write.transaction, caller.id)
      : findPrimaryAssignment(await listActiveAssignments(write.transaction, [incident.id]));
  if (assignment?.incidentId !== incident.id) {
    throw createNoAssignmentError(incident, request.status);
  }
  await applyAssignmentStatus(write, caller, incident, assignment, request);
}

export function changeStatus(
  context: ServerContext,
  caller: Caller,
  incidentId: string,
  { status, outcome, lastSeenUpdateId }: StatusRequest,
): Promise<void> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const { reporterId } = await getVisibleIncident(transaction, caller, incidentId);
    if (!isStatusAllowed(caller.role, status)) {
      throw new ApiError('forbidden', `Role ${caller.role} may not set status ${status}`);
    }
    const reporter = reporterId ? await lockUser(transaction, reporterId) : null;
    const incident = await lockIncident(transaction, incidentId);

    if (caller.role !== 'responder') assertTransition(incident, status);
    if (status === 'en_route' || status === 'on_scene' || status === 'transporting') {
      return moveAssignment(write, caller, incident, { status });
    }
    if (caller.role === 'responder') {
      return moveAssignment(write, caller, incident, { status: 'completed', outcome });
    }
    if (status === 'submitted' || status === 'dispatched') {
      throw createNoAssignmentError(incident, status);
    }

    if (status === 'acknowledged') {
      await recordAudit(write, caller.id, 'incident.status_changed', incidentId, { status });
      return changeIncident(write, incident, () => acknowledgeIncident(write, caller, incident));
    }
    if (lastSeenUpdateId) await assertNoUnseenRequest(transaction, incident, lastSeenUpdateId);
    if (status === 'false_alarm' && reporter) {
      await recordFalseAlarm(write, context.settings.SERVER_SECRET, reporter);
    }
    const storedOutcome = status === 'resolved' ? (outcome ?? getDefaultOutcome(incident)) : null;
    await changeIncident(write, incident, () =>
      closeIncident(write, caller, incidentId, status, storedOutcome),
    );
  });
}
