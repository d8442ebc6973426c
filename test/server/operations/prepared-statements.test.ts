import { createDatabase } from '@dispatch/server/database/database';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

function openConnection() {
  const { settings, logger } = server.context;
  const database = createDatabase(settings.DATABASE_URL, logger, { max: 1 });
  onTestFinished(() => database.destroy());
  return database;
}

function listStations(database, name) {
  return database.selectFrom('stations').selectAll().where('name', '=', name).execute();
}

test('prepares a statement once for different parameters', async () => {
  const database = openConnection();

  for (const name of ['North', 'South']) await listStations(database, name);

  const query = sql`select from pg_prepared_statements where statement like ${'%stations%'}`;
  expect((await query.execute(database)).rows).toHaveLength(1);
});

test('runs a statement again after a migration has added a column to its result', async () => {
  const database = openConnection();
  await listStations(database, 'North');
  await sql`alter table stations add column added_by_migration text`.execute(server.database);

  const [, retry] = await Promise.allSettled([
    listStations(database, 'North'),
    listStations(database, 'North'),
  ]);

  expect(retry).toEqual({ status: 'fulfilled', value: [] });
});
