import type { Village } from '@dispatch/common/api/province';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Never deletes: users and incidents may refer to a village that a later import has dropped. */
export async function upsertVillages(database: Database, villages: Village[]): Promise<void> {
  await database
    .insertInto('villages')
    .values(villages)
    .onConflict((conflict) =>
      conflict.column('code').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        municipality: ref('excluded.municipality'),
        lat: ref('excluded.lat'),
        lng: ref('excluded.lng'),
        successorCode: null,
      })),
    )
    .execute();
}

export function findVillageByCode(database: Database, code: string): Promise<Village | undefined> {
  return database.selectFrom('villages').selectAll().where('code', '=', code).executeTakeFirst();
}

export function listDroppedVillages(
  database: Database,
  currentVillages: Village[],
): Promise<Village[]> {
  const currentCodes = currentVillages.map((village) => village.code);
  return database
    .selectFrom('villages')
    .selectAll()
    .where('code', 'not in', currentCodes)
    .execute();
}

export async function setSuccessor(
  database: Database,
  code: string,
  successorCode: string,
): Promise<void> {
  await database.updateTable('villages').set({ successorCode }).where('code', '=', code).execute();
}

/** The codes of the dropped villages whose successor is one of `codes`. */
export async function listPredecessorCodes(database: Database, codes: string[]): Promise<string[]> {
  const villages = await database
    .selectFrom('villages')
    .select('code')
    .where('successorCode', '=', sql<string>`any(${codes})`)
    .execute();
  return villages.map((village) => village.code);
}
