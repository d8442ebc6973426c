import { type Insertable, sql } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { RoadClosureRow } from '../../database/tables/road-closure-tables';

/** The closure that ends soonest is first. */
export function listActiveClosures(database: Database, now: Date): Promise<RoadClosureRow[]> {
  return database
    .selectFrom('roadClosures')
    .selectAll()
    .where('closedUntil', '>', now)
    .orderBy('closedUntil')
    .orderBy('id')
    .execute();
}

/** Closing the same section again changes its closure, so a retried request adds none. */
export function upsertClosure(
  database: Database,
  values: Insertable<Tables['roadClosures']>,
): Promise<RoadClosureRow> {
  return database
    .insertInto('roadClosures')
    .values(values)
    .onConflict((conflict) => conflict.expression(sql`md5(geometry::text)`).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function deleteClosure(database: Database, id: string): Promise<RoadClosureRow | undefined> {
  return database.deleteFrom('roadClosures').where('id', '=', id).returningAll().executeTakeFirst();
}

export async function deleteExpiredClosures(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('roadClosures').where('closedUntil', '<=', now).execute();
}
