import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { LocalServer } from './local-server';

/** Deletes everything but the villages. One statement satisfies the foreign keys in any order. */
export async function resetServerData({ context, smsGateway }: LocalServer): Promise<void> {
  const { database, settings } = context;
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables
    where schemaname = 'public' and tablename <> 'villages' and tablename not like 'kysely%'
  `.execute(database);
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  const statement = sql.raw(`with ${deletions.join(', ')} delete from pgboss.job`);
  // A periodic task that writes at the same moment can fail the first attempt with a deadlock.
  await statement.execute(database).catch(() => statement.execute(database));

  for (const name of await readdir(settings.MEDIA_DIRECTORY)) {
    await rm(join(settings.MEDIA_DIRECTORY, name), { recursive: true, force: true });
  }
  context.province.setClosedPoints([]);
  smsGateway.messages.length = 0;
  smsGateway.isAvailable = true;
}
