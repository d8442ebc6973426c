import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { MediaRow } from '../../database/tables/media-tables';
import { getStorageKeys } from './media-keys';

/** A literal, so that the planner can match the partial index. */
const DONE = sql.lit('done' as const);

/** The items that hold one of the incident's slots. A failed item holds none. */
export function listMedia(database: Database, incidentId: string): Promise<MediaRow[]> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('incidentId', '=', incidentId)
    .where('uploadState', '<>', 'failed')
    .orderBy('createdAt')
    .execute();
}

export function findMedia(database: Database, id: string): Promise<MediaRow | undefined> {
  return database.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Returns undefined when `media.id` is taken. */
export function insertMedia(database: Database, media: MediaRow): Promise<MediaRow | undefined> {
  return database
    .insertInto('media')
    .values(media)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateMedia(
  database: Database,
  id: string,
  changes: Partial<MediaRow>,
): Promise<MediaRow> {
  return database
    .updateTable('media')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteMedia(database: Database, id: string): Promise<void> {
  await database.deleteFrom('media').where('id', '=', id).execute();
}

/** Returns the storage keys of the deleted rows, whose files the caller deletes. */
export async function deleteMediaByUploader(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .deleteFrom('media')
    .where('uploaderId', '=', userId)
    .returningAll()
    .execute();
  return rows.flatMap(getStorageKeys);
}

export async function failReservations(database: Database, reservedBefore: Date): Promise<void> {
  await database
    .updateTable('media')
    .set({ uploadState: 'failed' })
    .where('uploadState', '<>', DONE)
    .where('uploadState', '<>', 'failed')
    .where('reservedAt', '<', reservedBefore)
    .execute();
}

export function deleteUnfinishedMedia(
  database: Database,
  reservedBefore: Date,
): Promise<MediaRow[]> {
  return database
    .deleteFrom('media')
    .where('uploadState', '<>', DONE)
    .where('reservedAt', '<', reservedBefore)
    .returningAll()
    .execute();
}
