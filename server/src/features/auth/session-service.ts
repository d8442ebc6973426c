import { createHash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import type { Database } from '../../database/database';
import { runWrite } from '../../database/write';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import {
  type Caller,
  deleteSession,
  deleteStaffSessionsUnusedSince,
  insertSession,
} from './session-repository';

/** A citizen's token has no idle timeout: the app may stay unopened for years. */
export const STAFF_IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** 32 bytes in base64url. */
export const TOKEN_PATTERN = /^[\w-]{43}$/;

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the token, of which only a hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, userId, hashToken(token), now);
  return token;
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  return deleteStaffSessionsUnusedSince(database, addMilliseconds(now, -STAFF_IDLE_TIMEOUT_MS));
}

/** An expired session is refused at once, but its phone gets pushes until the row is deleted. */
export const deleteExpiredSessionsTask: PeriodicTask = {
  name: 'delete_expired_sessions',
  intervalMs: MINUTE_MS,
  run: ({ database, clock }) => deleteExpiredSessions(database, clock.now()),
};

export function signOut(context: ServerContext, caller: Caller): Promise<void> {
  return runWrite(context, async (write) => {
    await deleteSession(write.transaction, caller.sessionId);
    write.closeSockets({ userId: caller.id, sessionId: caller.sessionId });
  });
}
