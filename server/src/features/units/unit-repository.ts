import type { Station } from '@dispatch/common/api/units';
import { type Insertable, sql, type Updateable } from 'kysely';
import { type Database, matchAnyId, type Tables } from '../../database/database';
import type { UnitPositionRow, UnitRow } from '../../database/tables/unit-tables';
import { createNotFoundError } from '../../http/api-error';
import { getPositionsByUnitId } from './position-repository';

export interface UnitRecord extends UnitRow {
  station: Station;
  crewUserIds: string[];
  activeIncidentId: string | null;
  position: UnitPositionRow | undefined;
}

/** Lists every unit when `ids` is omitted. A retired unit has no station, so it is never listed. */
export async function listUnits(database: Database, ids?: string[]): Promise<UnitRecord[]> {
  const query = database
    .selectFrom('units')
    .innerJoin('stations', 'stations.id', 'units.stationId')
    .leftJoin('assignments', (join) =>
      join.onRef('assignments.unitId', '=', 'units.id').on('assignments.endedAt', 'is', null),
    )
    .selectAll('units')
    .select([
      'assignments.incidentId as activeIncidentId',
      sql<Station>`to_json(stations)`.as('station'),
      sql<string[]>`array(select user_id from crew_members where unit_id = units.id)`.as(
        'crewUserIds',
      ),
    ])
    .orderBy('units.name');
  const units = await (ids ? query.where('units.id', '=', matchAnyId(ids)) : query).execute();
  const positions = await getPositionsByUnitId(
    database,
    units.map((unit) => unit.id),
  );
  return units.map((unit) => ({ ...unit, position: positions.get(unit.id) }));
}

export async function getUnit(database: Database, id: string): Promise<UnitRecord> {
  const [unit] = await listUnits(database, [id]);
  if (!unit) throw createNotFoundError('Unit', id);
  return unit;
}

export function lockUnit(transaction: Database, id: string): Promise<UnitRow> {
  return transaction
    .selectFrom('units')
    .selectAll()
    .where('id', '=', id)
    .where('retiredAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Unit', id));
}

export function insertUnit(
  database: Database,
  values: Insertable<Tables['units']>,
): Promise<UnitRow> {
  return database.insertInto('units').values(values).returningAll().executeTakeFirstOrThrow();
}

export async function updateUnit(
  database: Database,
  id: string,
  values: Updateable<Tables['units']>,
): Promise<void> {
  await database.updateTable('units').set(values).where('id', '=', id).execute();
}

export async function findCrewUnitId(
  database: Database,
  userId: string,
): Promise<string | undefined> {
  const member = await database
    .selectFrom('crewMembers')
    .select('unitId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return member?.unitId;
}

export async function listCrewUserIds(
  database: Database,
  assignments: { unitId: string }[],
): Promise<string[]> {
  if (assignments.length === 0) return [];
  const members = await database
    .selectFrom('crewMembers')
    .select('userId')
    .where('unitId', '=', matchAnyId(assignments.map((assignment) => assignment.unitId)))
    .execute();
  return members.map((member) => member.userId);
}
