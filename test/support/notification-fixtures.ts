import { HOUR_MS } from '@dispatch/common/domain/durations';
import { runWrite } from '@dispatch/server/database/write';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { readSuccessBody } from './http-client';

export async function registerPushToken(user, pushToken = `ExponentPushToken[${user.id}]`) {
  await readSuccessBody(user.put('/me/push-token', { pushToken }));
  return pushToken;
}

/** Stores an alert with `status` and passes it to the notifier. Resolves to its id. */
export function notifyOfAlert(server, villageCodes, status = 'published') {
  return runWrite(server.context, async ({ transaction, notifier, now }) => {
    const { id: alertId } = await transaction
      .insertInto('alerts')
      .values({
        status,
        title: 'Flood',
        body: 'Move to higher ground.',
        severity: 'warning',
        radiusKm: 1,
        villageCodes,
        expiresAt: new Date(now.getTime() + HOUR_MS),
        createdAt: now,
        updatedAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await notifier.sendAlertNotification({ alertId, villageCodes });
    return alertId;
  });
}

/** Runs the jobs of these queues, delayed ones and retries included, until none is left. */
export function drainJobs(server, ...queueNames) {
  async function expediteJobs() {
    await sql`
      update pgboss.job set start_after = now() where name = any(${queueNames}) and state <= 'active'
    `.execute(server.database);
    // pg-boss deletes and reinserts a failed job, so a concurrent update's row count misses it.
    const { rows } = await sql`
      select from pgboss.job where name = any(${queueNames}) and state <= 'active'
    `.execute(server.database);
    return rows.length;
  }
  return expect.poll(expediteJobs, { interval: 100 }).toBe(0);
}
