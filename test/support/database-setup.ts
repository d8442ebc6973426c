import {
  createLocalDatabase,
  dropLocalDatabase,
  getDatabaseUrl,
} from '@dispatch/dev/server/local-databases';
import { createTemporaryDatabaseName } from '@dispatch/dev/server/temporary-server';
import { migrateDatabase } from '@dispatch/server/database/migrate';

/** Migrates one template database, which each test file clones. */
export async function setup(project) {
  const templateName = createTemporaryDatabaseName();
  await createLocalDatabase(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropLocalDatabase(templateName);
}
