import { getDistanceM } from '@dispatch/common/domain/coordinates';
import { MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import type { Fix } from './location-provider';

export const MAX_LAST_KNOWN_AGE_MS = 10 * MINUTE_MS;
const MAX_CURRENT_FIX_AGE_MS = 30 * SECOND_MS;
/** How long an accurate fix is preferred to newer, less accurate ones. */
const ACCURACY_PREFERENCE_MS = 20 * SECOND_MS;

/** An unknown accuracy ranks below every known one. */
export function isMoreAccurate(fix: Fix, otherFix: Fix): boolean {
  return (fix.accuracyM ?? Infinity) < (otherFix.accuracyM ?? Infinity);
}

/** The newer fix, unless the held one is recent, more accurate, and the phone has not moved. */
export function selectBestFix(heldFix: Fix | null, newFix: Fix): Fix {
  if (!heldFix) return newFix;
  const elapsedMs = Date.parse(newFix.recordedAt) - Date.parse(heldFix.recordedAt);
  if (elapsedMs < 0) return heldFix;
  const combinedErrorM = (heldFix.accuracyM ?? Infinity) + (newFix.accuracyM ?? Infinity);
  const hasMoved = getDistanceM(heldFix, newFix) > combinedErrorM;
  const isHeldFixRecent = elapsedMs <= ACCURACY_PREFERENCE_MS;
  return isHeldFixRecent && !hasMoved && isMoreAccurate(heldFix, newFix) ? heldFix : newFix;
}

/** Null for a fix that is too old to be used. */
export function getFixSource(fix: Fix, nowMs: number): 'gps' | 'last_known' | null {
  const ageMs = nowMs - Date.parse(fix.recordedAt);
  if (ageMs > MAX_LAST_KNOWN_AGE_MS) return null;
  return ageMs > MAX_CURRENT_FIX_AGE_MS ? 'last_known' : 'gps';
}
