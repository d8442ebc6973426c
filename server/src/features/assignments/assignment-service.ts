import type { AssignUnitRequest } from '@dispatch/common/api/assignments';
import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import type { UnitRow } from '../../database/tables/unit-tables';
import { runWrite, type Write } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { assertIncidentOpen, changeIncident } from '../incidents/incident-change';
import { getIncident, lockIncident } from '../incidents/incident-repository';
import { acknowledgeIncident, recordUnitStatus, removeLink } from '../incidents/status-transitions';
import { appendUpdate } from '../incidents/timeline-repository';
import { lockUnit } from '../units/unit-repository';
import { getUser } from '../users/user-repository';
import { lockAssignment } from './assignment-access';
import { refreshEstimates } from './assignment-estimates';
import {
  type AssignmentRecord,
  findActiveAssignment,
  getAssignment,
  insertAssignment,
  listActiveAssignments,
  updateAssignment,
} from './assignment-repository';
import { notifyCrews } from './crew-notification';

async function assertUnitAvailable(database: Database, unit: UnitRow): Promise<void> {
  const assignment = await findActiveAssignment(database, unit.id);
  if (assignment) {
    const incident = await getIncident(database, assignment.incidentId);
    const dispatcher = assignment.assignedBy
      ? await getUser(database, assignment.assignedBy)
      : null;
    const dispatcherName = dispatcher?.fullName ?? null;
    throw new ApiError(
      'unit_already_assigned',
      `Unit ${unit.name} is assigned to incident ${incident.number} by ${dispatcherName}`,
      {
        unitName: unit.name,
        incidentId: incident.id,
        incidentNumber: incident.number,
        dispatcherName,
      },
    );
  }
  if (!unit.isOnDuty) {
    throw new ApiError('unit_off_duty', `Unit ${unit.name} is off duty`, { unitName: unit.name });
  }
}

export function createAlreadyAssignedError(
  { id, number }: IncidentRow,
  { unitName }: AssignmentRecord,
): ApiError {
  return new ApiError(
    'incident_already_assigned',
    `Unit ${unitName} is assigned to incident ${number}`,
    {
      unitName,
      incidentId: id,
      incidentNumber: number,
    },
  );
}

async function releaseAssignment(
  write: Write,
  caller: Caller,
  assignment: AssignmentRecord,
): Promise<void> {
  const { transaction, now } = write;
  const { id, incidentId, unitId } = assignment;
  await updateAssignment(transaction, id, { endedAt: now, endReason: 'released' });
  await appendUpdate(write, caller, incidentId, { kind: 'unit_released', unitId });
  await recordAudit(write, caller.id, 'assignment.released', incidentId, { unitId });
  await notifyCrews(write, [assignment], 'assignment_ended');
}

/** A linked report that gets a unit of its own is no longer linked. */
export function assignUnit(
  context: ServerContext,
  caller: Caller,
  incidentId: string,
  { unitId, replacedAssignmentId, knownAssignmentIds }: AssignUnitRequest,
): Promise<AssignmentRecord> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const incident = await lockIncident(transaction, incidentId);
    assertIncidentOpen(incident);
    await assertUnitAvailable(transaction, await lockUnit(transaction, unitId));
    const assignments = await listActiveAssignments(transaction, [incidentId]);
    const unknownAssignment = assignments.find(
      ({ id }) => knownAssignmentIds?.includes(id) === false,
    );
    if (unknownAssignment) throw createAlreadyAssignedError(incident, unknownAssignment);
    const replacedAssignment = assignments.find(({ id }) => id === replacedAssignmentId);

    return changeIncident(write, incident, async () => {
      if (incident.primaryIncidentId) await removeLink(write, caller, incidentId);
      if (replacedAssignment) {
        await releaseAssignment(write, caller, replacedAssignment);
        write.publishEvent({ roles: ['dispatcher'] }, { type: 'units_changed' });
      }
      const assignment = await insertAssignment(transaction, {
        incidentId,
        unitId,
        assignedBy: caller.id,
        createdAt: now,
      });
      await refreshEstimates(transaction, context.province, incident);
      await acknowledgeIncident(write, caller, incident);
      await recordUnitStatus(write, caller, incident, { status: 'dispatched', unitId });
      await recordAudit(write, caller.id, 'assignment.created', incidentId, { unitId });
      await notifyCrews(write, [assignment], 'assignment_created');
      return getAssignment(transaction, assignment.id);
    });
  });
}

/** Releasing an assignment that has already ended changes nothing. */
export function releaseUnit(
  context: ServerContext,
  caller: Caller,
  assignmentId: string,
): Promise<AssignmentRecord> {
  return runWrite(context, async (write) => {
    const { incident, assignment } = await lockAssignment(write.transaction, caller, assignmentId);
    if (assignment.endedAt) return assignment;
    await changeIncident(write, incident, () => releaseAssignment(write, caller, assignment));
    return getAssignment(write.transaction, assignmentId);
  });
}
