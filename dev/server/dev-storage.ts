import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { migrateDatabase } from '@dispatch/server/database/migrate';
import {
  createLocalDatabase,
  dropLocalDatabase,
  getDatabaseUrl,
  hasDatabase,
} from './local-databases';

export interface DevStorage {
  environment: NodeJS.ProcessEnv;
  isSeeded: boolean;
  /** Until this is called, the next start discards the data and seeds again. */
  markSeeded(): Promise<void>;
}

/** Each checkout and `datasetName` has its own database, media directory and secret. */
export async function openDevStorage(
  datasetName: string,
  shouldReset: boolean,
): Promise<DevStorage> {
  const hash = createHash('sha256').update(resolve(datasetName)).digest('hex').slice(0, 8);
  const databaseName = `dispatch_${hash}_dev`;
  const directory = resolve('.dev-data', databaseName);
  const mediaDirectory = join(directory, 'media');
  const secretFile = join(directory, 'server-secret');

  const isSeeded = !shouldReset && (await hasDatabase(databaseName)) && existsSync(secretFile);
  if (!isSeeded) {
    await dropLocalDatabase(databaseName);
    await createLocalDatabase(databaseName);
    await rm(directory, { recursive: true, force: true });
    await mkdir(mediaDirectory, { recursive: true });
  }
  await migrateDatabase(getDatabaseUrl(databaseName));
  const secret = isSeeded ? await readFile(secretFile, 'utf8') : randomBytes(32).toString('hex');
  return {
    environment: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      SERVER_SECRET: secret,
    },
    isSeeded,
    markSeeded: () => writeFile(secretFile, secret),
  };
}
