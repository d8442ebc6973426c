import type { Device, Unsubscribe } from './device';

/**
 * Timers that can also be fired from outside. Android pauses JavaScript timers in the background,
 * where only location callbacks and socket messages run code.
 */
export interface Scheduler {
  /** Calls `callback` once, unless the returned function is called first. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
  runDueTimers(): void;
}

export function createScheduler(device: Pick<Device, 'startTimer'>): Scheduler {
  const timers = new Set<{ dueAtMs: number; run(): void }>();
  return {
    startTimer(callback, delayMs) {
      const timer = {
        dueAtMs: Date.now() + delayMs,
        run() {
          cancelTimer();
          callback();
        },
      };
      const cancelSystemTimer = device.startTimer(timer.run, delayMs);
      function cancelTimer(): void {
        timers.delete(timer);
        cancelSystemTimer();
      }
      timers.add(timer);
      return cancelTimer;
    },
    runDueTimers() {
      for (const timer of timers) {
        if (timer.dueAtMs <= Date.now()) timer.run();
      }
    },
  };
}
