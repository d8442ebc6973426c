import { CODE_RESEND_INTERVAL_MS } from '@dispatch/common/api/auth';
import { DAY_MS, HOUR_MS } from '@dispatch/common/domain/durations';
import type { SignInCodeRow } from '../../database/tables/account-tables';

export const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILED_ATTEMPTS_PER_DAY = 20;
const MAX_CODES_PER_HOUR = 5;

/** `codes` are one number's codes of the last 24 hours. */
export function hasReachedDailyFailureLimit(codes: SignInCodeRow[]): boolean {
  const failedAttemptCount = codes.reduce((sum, code) => sum + code.failedAttemptCount, 0);
  return failedAttemptCount >= MAX_FAILED_ATTEMPTS_PER_DAY;
}

/** `codes` are one number's codes of the last 24 hours, newest first. Zero allows a new code. */
export function getResendDelayMs(codes: SignInCodeRow[], now: Date): number {
  const getRemainingMs = (code: SignInCodeRow | undefined, windowMs: number): number =>
    code ? code.createdAt.getTime() + windowMs - now.getTime() : 0;
  return Math.max(
    0,
    getRemainingMs(codes[0], CODE_RESEND_INTERVAL_MS),
    getRemainingMs(codes[MAX_CODES_PER_HOUR - 1], HOUR_MS),
    hasReachedDailyFailureLimit(codes) ? getRemainingMs(codes.at(-1), DAY_MS) : 0,
  );
}
