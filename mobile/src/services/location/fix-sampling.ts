import type { PositionReport } from '@dispatch/common/api/units';
import { getDistanceM } from '@dispatch/common/domain/coordinates';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { Fix } from './location-provider';

export const MOVING_INTERVAL_MS = 5 * SECOND_MS;
export const STATIONARY_INTERVAL_MS = 30 * SECOND_MS;
/** Android delivers a 5 s interval as 4.9 s or 5.1 s, and every such fix must count. */
const INTERVAL_TOLERANCE_MS = 500;
const MIN_DISPLACEMENT_M = 10;

/** Movement is judged by displacement, because Android reports an unknown speed as 0. */
export function shouldSendFix(previous: PositionReport | null, fix: Fix): boolean {
  if (!previous) return true;
  const isMoving = getDistanceM(previous, fix) > Math.max(MIN_DISPLACEMENT_M, fix.accuracyM ?? 0);
  const intervalMs = isMoving ? MOVING_INTERVAL_MS : STATIONARY_INTERVAL_MS;
  const elapsedMs = Date.parse(fix.recordedAt) - Date.parse(previous.recordedAt);
  return elapsedMs >= intervalMs - INTERVAL_TOLERANCE_MS;
}

/** Returns those of `fixes` that are due after `lastFix`, oldest first. */
export function sampleFixes(lastFix: PositionReport | null, fixes: Fix[], nowMs: number): Fix[] {
  // After the clock is set back, lastFix is in the future and would block every new fix.
  const previous = lastFix && Date.parse(lastFix.recordedAt) <= nowMs ? lastFix : null;
  const orderedFixes = [...fixes].sort(
    (first, second) => Date.parse(first.recordedAt) - Date.parse(second.recordedAt),
  );
  const sampledFixes: Fix[] = [];
  for (const fix of orderedFixes) {
    if (shouldSendFix(sampledFixes.at(-1) ?? previous, fix)) sampledFixes.push(fix);
  }
  return sampledFixes;
}
