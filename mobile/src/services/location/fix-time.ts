import type { Fix } from './location-provider';

/**
 * Returns `fix` dated by the server's clock. A provider dates a fix by the phone's clock or by the
 * satellites', so the clock that is nearer to `recordedAt` is taken as its source.
 */
export function correctFixTime(fix: Fix, phoneTimeMs: number, serverTimeMs: number): Fix {
  const recordedAtMs = Date.parse(fix.recordedAt);
  const phoneAgeMs = phoneTimeMs - recordedAtMs;
  const serverAgeMs = serverTimeMs - recordedAtMs;
  const ageMs = Math.abs(phoneAgeMs) <= Math.abs(serverAgeMs) ? phoneAgeMs : serverAgeMs;
  return { ...fix, recordedAt: new Date(serverTimeMs - Math.max(0, ageMs)).toISOString() };
}
