import { type Migration, Migrator, sql } from 'kysely';
import { createLogger } from '../logger';
import { createDatabase } from './database';
import { ACCOUNTS_SQL } from './migrations/001-accounts';
import { UNITS_SQL } from './migrations/002-units';
import { INCIDENTS_SQL } from './migrations/003-incidents';
import { MEDIA_SQL } from './migrations/004-media';
import { ALERTS_AND_HOTLINES_SQL } from './migrations/005-alerts-and-hotlines';
import { NOTIFICATIONS_SQL } from './migrations/006-notifications';
import { ROAD_CLOSURES_SQL } from './migrations/007-road-closures';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Applied in key order. A released migration is never edited: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': createMigration(ACCOUNTS_SQL),
  '002-units': createMigration(UNITS_SQL),
  '003-incidents': createMigration(INCIDENTS_SQL),
  '004-media': createMigration(MEDIA_SQL),
  '005-alerts-and-hotlines': createMigration(ALERTS_AND_HOTLINES_SQL),
  '006-notifications': createMigration(NOTIFICATIONS_SQL),
  '007-road-closures': createMigration(ROAD_CLOSURES_SQL),
};

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl, createLogger(), { max: 1, timeoutMs: 0 });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${error}`, { cause: error });
  }
}
