import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import pLimit from 'p-limit';
import type { Clock } from '../../clock';
import type { Database } from '../../database/database';
import {
  type Caller,
  listSessions,
  type SessionRecord,
  updateLastUsedAt,
} from './session-repository';
import { hashToken, STAFF_IDLE_TIMEOUT_MS, TOKEN_PATTERN } from './session-service';

const LAST_USED_RESOLUTION_MS = HOUR_MS;
const MAX_CONCURRENT_LOOKUPS = 2;

export type AuthenticateToken = (token: string) => Promise<Caller | undefined>;

interface LookupBatch {
  tokenHashes: Buffer[];
  sessionsByHash: Promise<Map<string, SessionRecord>>;
}

/**
 * Tokens that wait for a lookup share one query. A flood of invalid tokens therefore holds at most
 * MAX_CONCURRENT_LOOKUPS connections, and needs no limit by address, which could refuse an SOS.
 * `batchDelayMs` makes each lookup wait for more tokens.
 */
export function createTokenAuthenticator(
  database: Database,
  clock: Clock,
  batchDelayMs = 0,
): AuthenticateToken {
  const limitLookups = pLimit(MAX_CONCURRENT_LOOKUPS);
  let pendingBatch: LookupBatch | undefined;

  function scheduleBatch(): LookupBatch {
    const tokenHashes: Buffer[] = [];
    const sessionsByHash = limitLookups(async () => {
      if (batchDelayMs > 0) await setTimeout(batchDelayMs);
      pendingBatch = undefined;
      const sessions = await listSessions(database, tokenHashes);
      return new Map(sessions.map((session) => [session.tokenHash.toString('hex'), session]));
    });
    return { tokenHashes, sessionsByHash };
  }

  async function findSession(tokenHash: Buffer): Promise<SessionRecord | undefined> {
    pendingBatch ??= scheduleBatch();
    pendingBatch.tokenHashes.push(tokenHash);
    return (await pendingBatch.sessionsByHash).get(tokenHash.toString('hex'));
  }

  return async (token) => {
    const session = TOKEN_PATTERN.test(token) && (await findSession(hashToken(token)));
    if (!session) return undefined;
    const { id, role, villageCode, sessionId, lastUsedAt } = session;
    const now = clock.now();
    const idleMs = now.getTime() - lastUsedAt.getTime();
    if (role !== 'citizen' && idleMs > STAFF_IDLE_TIMEOUT_MS) return undefined;
    if (idleMs > LAST_USED_RESOLUTION_MS) await updateLastUsedAt(database, sessionId, now);
    return { id, role, villageCode, sessionId };
  };
}
