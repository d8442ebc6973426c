import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { sql } from 'kysely';
import type { ServerContext } from '../../server-context';

const PROBE_TIMEOUT_MS = 3 * SECOND_MS;

export interface Health {
  isDatabaseAvailable: boolean;
  /** Null when the media volume does not answer. */
  freeDiskBytes: number | null;
}

/** The probe resolves to null on failure or timeout. Concurrent calls share one `measure`. */
function createProbe<Value>(measure: () => Promise<Value>): () => Promise<Value | null> {
  let activeMeasurement: Promise<Value | null> | undefined;
  return () => {
    activeMeasurement ??= measure()
      .catch(() => null)
      .finally(() => (activeMeasurement = undefined));
    return Promise.race([activeMeasurement, setTimeout(PROBE_TIMEOUT_MS, null, { ref: false })]);
  };
}

/** Probes the SOS pool, because a process is in service for as long as it can store an SOS. */
export function createHealthChecker(context: ServerContext): () => Promise<Health> {
  const probeDatabase = createProbe(() => sql`select 1`.execute(context.sosDatabase));
  const probeDisk = createProbe(() => context.mediaStorage.getFreeBytes());
  return async () => {
    const [queryResult, freeDiskBytes] = await Promise.all([probeDatabase(), probeDisk()]);
    return { isDatabaseAvailable: queryResult !== null, freeDiskBytes };
  };
}
