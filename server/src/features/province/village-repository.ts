import type { Village } from '@dispatch/common/api/province';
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
      })),
    )
    .execute();
}

export function findVillageByCode(database: Database, code: string): Promise<Village | undefined> {
  return database.selectFrom('villages').selectAll().where('code', '=', code).executeTakeFirst();
}
