import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { runWrite } from '../../database/write';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import { notifyCrews } from './crew-notification';
import { clearExpiredPositionDeadlines } from './crew-repository';

export const POSITION_TIMEOUT_MS = 2 * MINUTE_MS;

export function getPositionDeadline(now: Date): Date {
  return addMilliseconds(now, POSITION_TIMEOUT_MS);
}

/** A terminated app cannot notice that its fixes have stopped, so the server warns it, once a gap. */
export const warnOfStalePositionsTask: PeriodicTask = {
  name: 'warn_of_stale_positions',
  intervalMs: 15 * SECOND_MS,
  run: (context) =>
    runWrite(context, async (write) => {
      const assignments = await clearExpiredPositionDeadlines(write.transaction, write.now);
      await notifyCrews(write, assignments, 'position_stale');
    }),
};
