import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { KeyValueStorage } from './device';
import { readStoredValue, writeStoredValue } from './stored-value';

const OFFSET_KEY = 'clock-offset-ms';
/** A Date header has one-second resolution and arrives late, so smaller differences are noise. */
const MIN_CORRECTION_MS = 5 * SECOND_MS;

/** The phone's clock, corrected by the server's. */
export interface ServerClock {
  getTimeMs(): number;
  getTimestamp(): string;
  /** For a comparison with a time from the phone's clock, such as a query's `dataUpdatedAt`. */
  toPhoneTimeMs(timestamp: string): number;
  /** Reads the Date header of a response that arrived `roundTripMs` after its request. */
  synchronize(headers: Headers, roundTripMs: number): void;
}

export function createServerClock(storage: KeyValueStorage): ServerClock {
  let offsetMs = readStoredValue(storage, OFFSET_KEY, 0);
  const getTimeMs = (): number => Date.now() + offsetMs;
  return {
    getTimeMs,
    getTimestamp: () => new Date(getTimeMs()).toISOString(),
    toPhoneTimeMs: (timestamp) => Date.parse(timestamp) - offsetMs,
    synchronize(headers, roundTripMs) {
      // The phone's HTTP cache replays a stored response with its original Date.
      if (headers.get('cache-control')?.includes('max-age')) return;
      const serverTimeMs = Date.parse(headers.get('date') ?? '');
      if (Math.abs(serverTimeMs - getTimeMs()) > MIN_CORRECTION_MS + roundTripMs) {
        offsetMs = serverTimeMs - Date.now();
        writeStoredValue(storage, OFFSET_KEY, offsetMs);
      }
    },
  };
}
