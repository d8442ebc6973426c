import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { QueryState } from '@tanstack/react-query';

// An event can be lost between a commit and its NOTIFY, so these apply while connected too.
export const STAFF_REFETCH_INTERVAL_MS = 10 * SECOND_MS;
export const OPEN_INCIDENT_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

/**
 * The `refetchInterval` of a query that position events update. Each setQueryData restarts the
 * timer, so a constant interval would never elapse while a unit moves.
 */
export function getRefetchDelayMs(
  { dataUpdatedAt, errorUpdatedAt }: QueryState,
  intervalMs: number,
): number {
  const elapsedMs = Date.now() - Math.max(dataUpdatedAt, errorUpdatedAt);
  return Math.min(intervalMs, Math.max(SECOND_MS, intervalMs - elapsedMs));
}
