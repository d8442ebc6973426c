import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  type CodeRequest,
  type Session,
  type VerifyCodeRequest,
} from '@dispatch/common/api/auth';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@dispatch/common/domain/durations';
import { formatText } from '@dispatch/common/texts/localized-text';
import { SIGN_IN_CODE_TEXT } from '@dispatch/common/texts/sign-in-texts';
import type { Database } from '../../database/database';
import type { SignInCodeRow } from '../../database/tables/account-tables';
import { runWrite, type Write } from '../../database/write';
import { computeHmac } from '../../hmac';
import { ApiError } from '../../http/api-error';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import { sendSms } from '../../sms';
import { findOrCreateUser, findUserByPhone } from '../users/user-repository';
import { serializeUser } from '../users/user-serializer';
import {
  getResendDelayMs,
  hasReachedDailyFailureLimit,
  MAX_ATTEMPTS_PER_CODE,
} from './code-limits';
import {
  countSentCodesSince,
  deleteCode,
  deleteCodesBefore,
  deleteCodesByPhone,
  insertCode,
  listCodesSince,
  lockPhone,
  updateCode,
} from './code-repository';
import { createSession } from './session-service';

/** Above this share of MAX_CODES_PER_MINUTE, codes go only to numbers that have an account. */
const UNKNOWN_NUMBER_SHARE = 0.7;

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function hashCode(secret: string, phone: string, code: string): Buffer {
  return computeHmac(secret, 'sign-in-code', `${phone}:${code}`);
}

function createRateLimitError(delayMs: number): ApiError {
  const retryAfterSeconds = Math.ceil(delayMs / SECOND_MS);
  return new ApiError('rate_limited', `Code limit reached; retry in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}

async function lockRecentCodes(
  { transaction, now }: Write,
  phone: string,
): Promise<SignInCodeRow[]> {
  await lockPhone(transaction, phone);
  return listCodesSince(transaction, phone, addMilliseconds(now, -DAY_MS));
}

function storeCode(context: ServerContext, phone: string, code: string): Promise<SignInCodeRow> {
  const { MAX_CODES_PER_MINUTE, SERVER_SECRET } = context.settings;
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const resendDelayMs = getResendDelayMs(await lockRecentCodes(write, phone), now);
    if (resendDelayMs > 0) throw createRateLimitError(resendDelayMs);

    const sentCount = await countSentCodesSince(transaction, addMilliseconds(now, -MINUTE_MS));
    if (sentCount >= MAX_CODES_PER_MINUTE) throw createRateLimitError(MINUTE_MS);

    // An unsent code is still stored, so that no response reveals whether a number is known.
    const isKnownNumber = (await findUserByPhone(transaction, phone)) !== undefined;
    const isSent = isKnownNumber || sentCount < MAX_CODES_PER_MINUTE * UNKNOWN_NUMBER_SHARE;
    const codeHash = hashCode(SERVER_SECRET, phone, code);
    return insertCode(transaction, { phone, codeHash, isSent, createdAt: now });
  });
}

export async function sendCode(
  context: ServerContext,
  { phone, language }: CodeRequest,
): Promise<void> {
  const code = generateCode();
  const storedCode = await storeCode(context, phone, code);
  if (!storedCode.isSent) return;
  const smsLanguage =
    language ?? (await findUserByPhone(context.database, phone))?.language ?? 'en';
  try {
    await sendSms(context, phone, formatText(SIGN_IN_CODE_TEXT, smsLanguage, { code }));
  } catch (error) {
    context.logger.error(error, 'Sending a sign-in code failed');
    await deleteCode(context.database, storedCode.id);
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the code');
  }
}

/** Returns the code instead of sending it, and resets the number's limits. */
export async function issueStaffCode(
  transaction: Database,
  secret: string,
  phone: string,
  now: Date,
): Promise<string> {
  const user = await findUserByPhone(transaction, phone);
  if (!user || user.role === 'citizen') throw new Error(`phone ${phone} is not a staff member's`);
  const code = generateCode();
  await deleteCodesByPhone(transaction, phone);
  await insertCode(transaction, {
    phone,
    codeHash: hashCode(secret, phone, code),
    isSent: false,
    createdAt: now,
  });
  return code;
}

export async function verifyCode(
  context: ServerContext,
  { phone, code, language }: VerifyCodeRequest,
): Promise<Session> {
  // A wrong code is returned, not thrown, so that the failed attempt commits.
  const result = await runWrite(context, async (write): Promise<Session | ApiError> => {
    const { transaction, now } = write;
    const recentCodes = await lockRecentCodes(write, phone);
    const [latest] = recentCodes;
    if (!latest || latest.usedAt || now >= addMilliseconds(latest.createdAt, CODE_LIFETIME_MS)) {
      throw new ApiError('code_expired', '"phone" has no valid code; request a new one');
    }
    if (
      latest.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE ||
      hasReachedDailyFailureLimit(recentCodes)
    ) {
      throw new ApiError('too_many_attempts', 'The attempt limit for this code is reached');
    }
    if (!timingSafeEqual(latest.codeHash, hashCode(context.settings.SERVER_SECRET, phone, code))) {
      const failedAttemptCount = latest.failedAttemptCount + 1;
      await updateCode(transaction, latest.id, { failedAttemptCount });
      return new ApiError('invalid_code', '"code" does not match', {
        remainingAttemptCount: MAX_ATTEMPTS_PER_CODE - failedAttemptCount,
      });
    }
    await updateCode(transaction, latest.id, { usedAt: now });
    const user = await findOrCreateUser(transaction, phone, now, language);
    return { token: await createSession(transaction, user.id, now), user: serializeUser(user) };
  });
  if (result instanceof ApiError) throw result;
  return result;
}

export const deleteExpiredCodesTask: PeriodicTask = {
  name: 'delete_expired_codes',
  intervalMs: HOUR_MS,
  run: ({ database, clock }) => deleteCodesBefore(database, addMilliseconds(clock.now(), -DAY_MS)),
};
