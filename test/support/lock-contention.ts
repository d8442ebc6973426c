import { lockIncident } from '@dispatch/server/features/incidents/incident-repository';
import { sql } from 'kysely';
import { expect } from 'vitest';

export async function countLockWaiters(server) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);
  return rows.length;
}

/**
 * Holds the lock of `incident` while it sends each request, the next once the previous one has
 * finished or waits for a lock. Resolves to their responses.
 */
export async function sendWhileIncidentLocked(server, incident, requestSenders) {
  const pendingResponses = [];
  let unfinishedCount = 0;
  await server.database.transaction().execute(async (transaction) => {
    await lockIncident(transaction, incident.id);
    for (const sendRequest of requestSenders) {
      unfinishedCount++;
      pendingResponses.push(sendRequest().finally(() => unfinishedCount--));
      await expect.poll(async () => (await countLockWaiters(server)) >= unfinishedCount).toBe(true);
    }
  });
  return Promise.all(pendingResponses);
}
