import { FALSE_ALARM_LIMIT } from '@dispatch/common/api/users';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@dispatch/common/domain/durations';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/tables/account-tables';
import type { Write } from '../../database/write';
import { computeHmac } from '../../hmac';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import { recordAudit } from '../audit/audit-repository';
import { requestReview } from './review-requests';

const FALSE_ALARM_WINDOW_MS = 30 * DAY_MS;

/** False alarms are keyed by this hash, so deleting an account does not reset their count. */
function hashPhone(secret: string, phone: string): Buffer {
  return computeHmac(secret, 'false-alarm', phone);
}

export async function countFalseAlarms(
  database: Database,
  secret: string,
  phone: string,
  now: Date,
): Promise<number> {
  const { falseAlarmCount } = await database
    .selectFrom('falseAlarms')
    .select(sql<number>`count(*)::integer`.as('falseAlarmCount'))
    .where('phoneHash', '=', hashPhone(secret, phone))
    .where('createdAt', '>', addMilliseconds(now, -FALSE_ALARM_WINDOW_MS))
    .executeTakeFirstOrThrow();
  return falseAlarmCount;
}

/** `reporter` must be locked. */
export async function recordFalseAlarm(
  write: Write,
  secret: string,
  reporter: UserRow,
): Promise<void> {
  const { transaction, now } = write;
  const phoneHash = hashPhone(secret, reporter.phone);
  await transaction
    .insertInto('falseAlarms')
    .values({ phoneHash, userId: reporter.id, createdAt: now })
    .execute();
  const falseAlarmCount = await countFalseAlarms(transaction, secret, reporter.phone, now);
  if (falseAlarmCount < FALSE_ALARM_LIMIT || reporter.verification !== 'verified') return;

  // The review covers the rows of a deleted account too, so its approval must clear them.
  await transaction
    .updateTable('falseAlarms')
    .set({ userId: reporter.id })
    .where('phoneHash', '=', phoneHash)
    .execute();
  await requestReview(write, reporter.id, 'false_alarms');
  await recordAudit(write, null, 'user.suspended', reporter.id, { falseAlarmCount });
  await write.notifier.sendAccountNotification(reporter.id, 'verification_suspended');
}

/** Rows of a deleted account with the same number stay, unless they have suspended this one. */
export async function clearFalseAlarms(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('falseAlarms').where('userId', '=', userId).execute();
}

export const deleteExpiredFalseAlarmsTask: PeriodicTask = {
  name: 'delete_expired_false_alarms',
  intervalMs: HOUR_MS,
  async run({ database, clock }) {
    const windowStart = addMilliseconds(clock.now(), -FALSE_ALARM_WINDOW_MS);
    await database.deleteFrom('falseAlarms').where('createdAt', '<=', windowStart).execute();
  },
};
