import { SECOND_MS } from '@dispatch/common/domain/durations';
import {
  type InsertQueryBuilder,
  type InsertResult,
  Kysely,
  type OperationNodeSource,
  type RawBuilder,
  sql,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createDialect } from './dialect';
import type { AccountTables } from './tables/account-tables';
import type { AlertTables } from './tables/alert-tables';
import type { HotlineTables } from './tables/hotline-tables';
import type { IncidentTables } from './tables/incident-tables';
import type { MediaTables } from './tables/media-tables';
import type { NotificationTables } from './tables/notification-tables';
import type { RoadClosureTables } from './tables/road-closure-tables';
import type { UnitTables } from './tables/unit-tables';

export type Tables = AccountTables &
  AlertTables &
  HotlineTables &
  IncidentTables &
  MediaTables &
  NotificationTables &
  RoadClosureTables &
  UnitTables;

/** A pool or a transaction. */
export type Database = Kysely<Tables>;

/** An insert that has not been executed. */
export type Insert<Table extends keyof Tables> = InsertQueryBuilder<Tables, Table, InsertResult>;

// By default pg turns a date column into local midnight, which shifts the day across time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
// Faster than pg's parser. V8 reads no offset with seconds, so each session uses UTC.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value));

export const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
export const QUERY_TIMEOUT_MS = 15 * SECOND_MS;

export interface PoolOptions {
  max: number;
  /** The longest that one query or transaction may hold a connection. Zero disables the limit. */
  timeoutMs?: number;
}

/**
 * `statement_timeout` cannot end the wait for a server that has stopped answering, and pg's
 * `query_timeout` would return the connection to the pool with its transaction still open.
 */
function closeOverdueConnections(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => void client.end(), timeoutMs);
    timers.set(client, timer);
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { max, timeoutMs = QUERY_TIMEOUT_MS }: PoolOptions,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    idleTimeoutMillis: 0,
    keepAlive: true,
    // Compiling a query costs more than it saves on index lookups, such as those of a long queue.
    options: '-c jit=off -c timezone=UTC',
    keepAliveInitialDelayMillis: QUERY_TIMEOUT_MS,
  });
  if (timeoutMs > 0) closeOverdueConnections(pool, timeoutMs);
  // A client without an error listener ends the process when PostgreSQL restarts.
  const logError = (error: Error): void => logger.warn(error, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  options: PoolOptions,
): Database {
  return new Kysely<Tables>({ dialect: createDialect(createPool(databaseUrl, logger, options)) });
}

/** Every query of `readRows` sees the database as the first one did. */
export function readSnapshot<Result>(
  database: Database,
  readRows: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').execute(readRows);
}

/** The operand of `= any(...)`: one parameter for any number of ids, none included. */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}

/** Executes `inserts` in one round trip. None of them sees the rows of another. */
export async function executeInserts(
  database: Database,
  inserts: OperationNodeSource[],
): Promise<void> {
  const clauses = inserts.map((insert, index) => sql`${sql.raw(`insert_${index}`)} as (${insert})`);
  await sql`with ${sql.join(clauses)} select`.execute(database);
}
