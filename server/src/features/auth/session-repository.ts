import type { Role } from '@dispatch/common/api/users';
import { sql } from 'kysely';
import { type Database, matchAnyId } from '../../database/database';

/** The signed-in user behind a request or socket. */
export interface Caller {
  id: string;
  role: Role;
  villageCode: string | null;
  sessionId: string;
}

export interface SessionRecord extends Caller {
  tokenHash: Buffer;
  lastUsedAt: Date;
}

export async function insertSession(
  database: Database,
  userId: string,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash, createdAt: now, lastUsedAt: now })
    .execute();
}

const CALLER_COLUMNS = ['users.id', 'role', 'villageCode', 'sessions.id as sessionId'] as const;

export function listSessions(database: Database, tokenHashes: Buffer[]): Promise<SessionRecord[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...CALLER_COLUMNS, 'tokenHash', 'lastUsedAt'])
    .where('tokenHash', '=', sql<Buffer>`any(${tokenHashes}::bytea[])`)
    .execute();
}

export function listCallers(database: Database, sessionIds: string[]): Promise<Caller[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(CALLER_COLUMNS)
    .where('sessions.id', '=', matchAnyId(sessionIds))
    .execute();
}

export async function updateLastUsedAt(
  database: Database,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', sessionId).execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Returns the number of deleted sessions. */
export async function deleteUserSessions(database: Database, userId: string): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

export async function deleteStaffSessionsUnusedSince(
  database: Database,
  since: Date,
): Promise<void> {
  // A literal, so that the planner can match the partial index.
  const staffIds = database
    .selectFrom('users')
    .select('id')
    .where('role', '<>', sql.lit('citizen' as const));
  await database
    .deleteFrom('sessions')
    .where('userId', 'in', staffIds)
    .where('lastUsedAt', '<', since)
    .execute();
}
