import {
  getLinkedProgress,
  type IncidentProgress,
} from '@dispatch/common/domain/incident-progress';
import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import type { Write } from '../../database/write';
import { ApiError } from '../../http/api-error';
import { type AssignmentRecord, listActiveAssignments } from '../assignments/assignment-repository';
import { listCrewUserIds } from '../units/unit-repository';
import { hasUnacknowledgedRequest, raiseAttention } from './incident-attention';
import {
  getIncident,
  type IncidentRecord,
  listLinkedReports,
  updateIncident,
} from './incident-repository';
import { getProgress } from './incident-serializer';

interface IncidentState {
  incident: IncidentRecord;
  assignments: AssignmentRecord[];
}

export function assertIncidentOpen({ number, status, closedAt }: IncidentRow): void {
  if (closedAt) {
    throw new ApiError('incident_closed', `Incident ${number} is ${status}`, { status });
  }
}

async function readState(transaction: Database, id: string): Promise<IncidentState> {
  return {
    incident: await getIncident(transaction, id),
    assignments: await listActiveAssignments(transaction, [id]),
  };
}

/** The progress of any open report that is linked to the incident. */
function getAreaProgress({ incident, assignments }: IncidentState): IncidentProgress {
  const assignmentStatuses = assignments.map((assignment) => assignment.status);
  return getLinkedProgress('acknowledged', { status: incident.status, assignmentStatuses });
}

async function informLinkedReporters(
  write: Write,
  before: IncidentState,
  after: IncidentState,
): Promise<void> {
  const status = getAreaProgress(after);
  if (status === getAreaProgress(before)) return;
  for (const report of await listLinkedReports(write.transaction, after.incident.id)) {
    const { id: incidentId, reporterId } = report;
    if (!reporterId) continue;
    write.publishEvent({ userIds: [reporterId] }, { type: 'incident_changed', incidentId });
    await write.notifier.send(reporterId, { incidentId, status });
  }
}

/** The crews of a primary incident see each linked pin. */
async function informPrimaryCrews(write: Write, incidentId: string): Promise<void> {
  const assignments = await listActiveAssignments(write.transaction, [incidentId]);
  const userIds = await listCrewUserIds(write.transaction, assignments);
  write.publishEvent({ userIds }, { type: 'incident_changed', incidentId });
}

/**
 * Every change to an existing incident goes through here, with `incident` locked. It notifies the
 * reporter and linked reporters when their progress differs afterwards, alarms dispatchers when
 * the last unit is lost, and sends an event to everyone who could see the incident before or after.
 */
export async function changeIncident<Result>(
  write: Write,
  { id: incidentId, reporterId }: IncidentRow,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  const { transaction } = write;
  const before = await readState(transaction, incidentId);
  const result = await applyChange();
  await updateIncident(transaction, incidentId, { updatedAt: write.now });
  const after = await readState(transaction, incidentId);

  const progress = getProgress(after.incident, after.assignments);
  if (reporterId && progress !== getProgress(before.incident, before.assignments)) {
    await write.notifier.send(reporterId, { incidentId, status: progress });
  }
  const hasLostLastUnit = progress === 'finding_unit' && before.assignments.length > 0;
  if (hasLostLastUnit && !hasUnacknowledgedRequest(after.incident)) {
    await raiseAttention(write, after.incident, 'unit_lost');
  }
  const userIds = await listCrewUserIds(transaction, [...before.assignments, ...after.assignments]);
  if (reporterId) userIds.push(reporterId);
  write.publishEvent({ roles: ['dispatcher'], userIds }, { type: 'incident_changed', incidentId });
  if (after.assignments.length !== before.assignments.length) {
    write.publishEvent({ roles: ['dispatcher'] }, { type: 'units_changed' });
  }
  await informLinkedReporters(write, before, after);
  const primaryId = after.incident.primaryIncidentId ?? before.incident.primaryIncidentId;
  if (primaryId) await informPrimaryCrews(write, primaryId);
  return result;
}
