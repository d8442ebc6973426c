import type { Clock } from '@dispatch/server/clock';

export interface FakeClock extends Clock {
  advance(durationMs: number): void;
  setTime(time: Date): void;
}

/** Keeps running at real speed from wherever it is set. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
