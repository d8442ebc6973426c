export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Phone clocks can be wrong, so a missing or future `timestamp` becomes `now`. */
export function clampToNow(timestamp: string | null | undefined, now: Date): Date {
  const date = timestamp ? new Date(timestamp) : now;
  return date < now ? date : now;
}
