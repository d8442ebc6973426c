import type { Logger } from 'pino';
import { createPool } from './database';

/** Processes that start together would deadlock while each creates the job queue's tables. */
export async function withStartupLock<Result>(
  databaseUrl: string,
  logger: Logger,
  start: () => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, logger, { max: 1, timeoutMs: 0 });
  try {
    await pool
      .query("select pg_advisory_lock(hashtextextended('startup', 0))")
      .catch((error: NodeJS.ErrnoException) => {
        const reason = error.message || error.code;
        throw new Error(`Cannot connect to DATABASE_URL: ${reason}`, { cause: error });
      });
    return await start();
  } finally {
    // Closing the connection releases the lock.
    await pool.end();
  }
}
