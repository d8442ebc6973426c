import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { createNotFoundError } from '../../http/api-error';
import { findCrewAssignment } from '../assignments/assignment-repository';
import type { Caller } from '../auth/session-repository';
import { getIncident, type IncidentRecord, lockIncident } from './incident-repository';

/** A dispatcher sees every incident, a crew its active one, and a citizen their own. */
export async function canSeeIncident(
  database: Database,
  caller: Caller,
  incident: IncidentRow,
): Promise<boolean> {
  switch (caller.role) {
    case 'dispatcher':
      return true;
    case 'responder':
      return (await findCrewAssignment(database, caller.id))?.incidentId === incident.id;
    case 'citizen':
      return incident.reporterId === caller.id;
  }
}

async function requireVisibility(
  database: Database,
  caller: Caller,
  incident: IncidentRecord,
): Promise<IncidentRecord> {
  if (await canSeeIncident(database, caller, incident)) return incident;
  throw createNotFoundError('Incident', incident.id);
}

export async function getVisibleIncident(
  database: Database,
  caller: Caller,
  id: string,
): Promise<IncidentRecord> {
  return requireVisibility(database, caller, await getIncident(database, id));
}

export async function lockVisibleIncident(
  transaction: Database,
  caller: Caller,
  id: string,
): Promise<IncidentRecord> {
  return requireVisibility(transaction, caller, await lockIncident(transaction, id));
}
