import type { ServerContext } from '../server-context';

/** Every API process runs every task, so `run` must be safe to run concurrently and repeatedly. */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(context: ServerContext): Promise<void>;
}

/** Returns a function that stops the tasks and waits for those that are running. */
export function startPeriodicTasks(
  context: ServerContext,
  tasks: PeriodicTask[],
): () => Promise<void> {
  const activeRuns = new Map<PeriodicTask, Promise<void>>();

  function startRun(task: PeriodicTask): void {
    if (activeRuns.has(task)) return;
    const activeRun = task
      .run(context)
      .catch((error: Error) => context.logger.error(error, `Periodic task ${task.name} failed`))
      .finally(() => activeRuns.delete(task));
    activeRuns.set(task, activeRun);
  }

  const timers = tasks.map((task) => setInterval(() => startRun(task), task.intervalMs));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(activeRuns.values());
  };
}
