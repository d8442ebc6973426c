import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/api-error';
import type { Caller } from '../auth/session-repository';
import { type IncidentRecord, lockIncident } from '../incidents/incident-repository';
import { findCrewUnitId } from '../units/unit-repository';
import { type AssignmentRecord, getAssignment } from './assignment-repository';

/** For a dispatcher or the unit's own crew. The incident's lock guards its assignments. */
export async function lockAssignment(
  transaction: Database,
  caller: Caller,
  assignmentId: string,
): Promise<{ incident: IncidentRecord; assignment: AssignmentRecord }> {
  const { incidentId, unitId } = await getAssignment(transaction, assignmentId);
  if (caller.role !== 'dispatcher' && (await findCrewUnitId(transaction, caller.id)) !== unitId) {
    throw createNotFoundError('Assignment', assignmentId);
  }
  const incident = await lockIncident(transaction, incidentId);
  // The assignment may have changed while this transaction waited for the lock.
  return { incident, assignment: await getAssignment(transaction, assignmentId) };
}
