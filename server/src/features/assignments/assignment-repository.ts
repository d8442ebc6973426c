import type { Insertable, Updateable } from 'kysely';
import type { UnitKind } from '@dispatch/common/domain/incident-type';
import { type Database, matchAnyId, type Tables } from '../../database/database';
import type { AssignmentRow } from '../../database/tables/incident-tables';
import type { UnitPositionRow } from '../../database/tables/unit-tables';
import { createNotFoundError } from '../../http/api-error';
import { getPositionsByUnitId } from '../units/position-repository';

export interface AssignmentRecord extends AssignmentRow {
  unitName: string;
  unitKind: UnitKind;
  plate: string;
  position?: UnitPositionRow;
}

const UNIT_COLUMNS = ['units.name as unitName', 'units.kind as unitKind', 'units.plate'] as const;

export function getAssignment(database: Database, id: string): Promise<AssignmentRecord> {
  return database
    .selectFrom('assignments')
    .innerJoin('units', 'units.id', 'assignments.unitId')
    .selectAll('assignments')
    .select(UNIT_COLUMNS)
    .where('assignments.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Assignment', id));
}

/** Oldest first, each with its unit's position. */
export async function listActiveAssignments(
  database: Database,
  incidentIds: string[] | 'all',
): Promise<AssignmentRecord[]> {
  if (incidentIds !== 'all' && incidentIds.length === 0) return [];
  let query = database
    .selectFrom('assignments')
    .innerJoin('units', 'units.id', 'assignments.unitId')
    .selectAll('assignments')
    .select(UNIT_COLUMNS)
    .where('endedAt', 'is', null)
    .orderBy('sequence');
  if (incidentIds !== 'all') query = query.where('incidentId', '=', matchAnyId(incidentIds));
  const assignments = await query.execute();
  const positions = await getPositionsByUnitId(
    database,
    assignments.map((assignment) => assignment.unitId),
  );
  return assignments.map((assignment) => ({
    ...assignment,
    position: positions.get(assignment.unitId),
  }));
}

export function findActiveAssignment(
  database: Database,
  unitId: string,
): Promise<AssignmentRow | undefined> {
  return database
    .selectFrom('assignments')
    .selectAll()
    .where('unitId', '=', unitId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

export function findCrewAssignment(
  database: Database,
  userId: string,
): Promise<AssignmentRow | undefined> {
  return database
    .selectFrom('assignments')
    .innerJoin('crewMembers', 'crewMembers.unitId', 'assignments.unitId')
    .selectAll('assignments')
    .where('crewMembers.userId', '=', userId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

export function insertAssignment(
  database: Database,
  values: Insertable<Tables['assignments']>,
): Promise<AssignmentRow> {
  return database.insertInto('assignments').values(values).returningAll().executeTakeFirstOrThrow();
}

export async function updateAssignment(
  database: Database,
  id: string,
  values: Updateable<Tables['assignments']>,
): Promise<void> {
  await database.updateTable('assignments').set(values).where('id', '=', id).execute();
}

export function endActiveAssignments(
  database: Database,
  incidentId: string,
  endedAt: Date,
): Promise<AssignmentRow[]> {
  return database
    .updateTable('assignments')
    .set({ endedAt, endReason: 'incident_closed' })
    .where('incidentId', '=', incidentId)
    .where('endedAt', 'is', null)
    .returningAll()
    .execute();
}
