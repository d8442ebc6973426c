import { MINUTE_MS } from '@dispatch/common/domain/durations';
import type { Unsubscribe } from '../device';
import type { AccountDependencies } from './account-dependencies';

const RETRY_INTERVAL_MS = MINUTE_MS;

/**
 * Runs `task` now, on reconnection, a minute after a failure, and whenever the returned function
 * is called. Runs never overlap.
 */
export function startRetryingTask(
  { device, scheduler }: AccountDependencies,
  task: () => Promise<void>,
): () => void {
  let lastRun = Promise.resolve();
  let cancelRetry: Unsubscribe | undefined;

  function runTask(): void {
    lastRun = lastRun.then(task).catch(() => {
      cancelRetry?.();
      cancelRetry = scheduler.startTimer(runTask, RETRY_INTERVAL_MS);
    });
  }

  device.network.onConnectionChange((isConnected) => isConnected && runTask());
  runTask();
  return runTask;
}
