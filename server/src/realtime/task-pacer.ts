import { performance } from 'node:perf_hooks';

const BATCH_INTERVAL_MS = 20;
export const IDLE_BATCH_SIZE = 15;
export const BUSY_BATCH_SIZE = 1;
const BUSY_UTILIZATION = 0.8;

export type ScheduleTask = (task: () => void) => void;

/** Runs tasks in order: a lone one at once, and many in batches that shrink while the event loop is busy. */
export function createTaskPacer(): ScheduleTask {
  const pendingTasks: (() => void)[] = [];
  let isRunning = false;

  function runBatch(batchSize: number): void {
    isRunning = pendingTasks.length > 0;
    if (!isRunning) return;
    const initialUtilization = performance.eventLoopUtilization();
    for (const task of pendingTasks.splice(0, batchSize)) task();
    setTimeout(() => {
      const { utilization } = performance.eventLoopUtilization(initialUtilization);
      runBatch(utilization > BUSY_UTILIZATION ? BUSY_BATCH_SIZE : IDLE_BATCH_SIZE);
    }, BATCH_INTERVAL_MS);
  }

  return (task) => {
    pendingTasks.push(task);
    if (!isRunning) runBatch(IDLE_BATCH_SIZE);
  };
}
