import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { AlertRow, FeedMessageRow } from '../../database/tables/alert-tables';

export async function listImportedUrls(
  database: Database,
  urls: string[],
): Promise<(string | null)[]> {
  const rows = await database
    .selectFrom('alertFeedMessages')
    .select('url')
    .where('url', '=', sql<string>`any(${urls})`)
    .execute();
  return rows.map((row) => row.url);
}

export function listMessages(database: Database, keys: string[]): Promise<FeedMessageRow[]> {
  return database.selectFrom('alertFeedMessages').selectAll().where('key', 'in', keys).execute();
}

export async function upsertMessage(database: Database, message: FeedMessageRow): Promise<void> {
  await database
    .insertInto('alertFeedMessages')
    .values(message)
    .onConflict((conflict) => conflict.column('key').doUpdateSet(message))
    .execute();
}

/** Also records the keys of messages that have not been read yet. */
export async function markMessagesSuperseded(
  database: Database,
  keys: string[],
  threadKey: string,
): Promise<void> {
  if (keys.length === 0) return;
  await database
    .insertInto('alertFeedMessages')
    .values(keys.map((key) => ({ key, threadKey, isSuperseded: true })))
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ isSuperseded: true }))
    .execute();
}

export async function mergeThreads(
  database: Database,
  sourceThreadKeys: string[],
  threadKey: string,
): Promise<void> {
  await database
    .updateTable('alertFeedMessages')
    .set({ threadKey })
    .where('threadKey', '=', sql<string>`any(${sourceThreadKeys})`)
    .execute();
}

export function findLatestMessage(
  database: Database,
  threadKey: string,
): Promise<FeedMessageRow | undefined> {
  return database
    .selectFrom('alertFeedMessages')
    .selectAll()
    .where('threadKey', '=', threadKey)
    .where('isSuperseded', '=', false)
    .orderBy('sentAt', 'desc')
    .orderBy('key')
    .limit(1)
    .executeTakeFirst();
}

export function listThreadAlerts(
  database: Database,
  threadKey: string,
): Promise<Pick<AlertRow, 'id' | 'status'>[]> {
  return database
    .selectFrom('alertFeedMessages')
    .innerJoin('alerts', 'alerts.id', 'alertId')
    .select(['alerts.id', 'status'])
    .where('threadKey', '=', threadKey)
    .execute();
}
