import { loadEnvironmentFile } from '@dispatch/server/settings';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

function getServerUrl(): URL {
  loadEnvironmentFile();
  return new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
}

/** The URL of another database on the PostgreSQL server at DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = databaseName;
  return url.href;
}

export async function runStatement(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const url = getServerUrl();
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} (${error}). Start PostgreSQL and set DATABASE_URL to a role with CREATEDB.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await runStatement('select from pg_database where datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export async function createLocalDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runStatement(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropLocalDatabase(databaseName: string): Promise<void> {
  await runStatement(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
