import { type Database, matchAnyId } from '../../database/database';
import type { UnitPositionRow } from '../../database/tables/unit-tables';

export async function getPositionsByUnitId(
  database: Database,
  unitIds: string[],
): Promise<Map<string, UnitPositionRow>> {
  if (unitIds.length === 0) return new Map();
  const positions = await database
    .selectFrom('unitPositions')
    .selectAll()
    .where('unitId', '=', matchAnyId(unitIds))
    .execute();
  return new Map(positions.map((position) => [position.unitId, position]));
}

export async function upsertPosition(database: Database, position: UnitPositionRow): Promise<void> {
  await database
    .insertInto('unitPositions')
    .values(position)
    .onConflict((conflict) => conflict.column('unitId').doUpdateSet(position))
    .execute();
}

export async function setReportingUser(
  database: Database,
  unitId: string,
  reportingUserId: string,
): Promise<void> {
  await database
    .updateTable('unitPositions')
    .set({ reportingUserId })
    .where('unitId', '=', unitId)
    .execute();
}

export async function deletePosition(database: Database, unitId: string): Promise<void> {
  await database.deleteFrom('unitPositions').where('unitId', '=', unitId).execute();
}
