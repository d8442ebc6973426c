import type { JobPayloads } from '../../jobs/job-payloads';
import type { ServerContext } from '../../server-context';
import { splitIntoChunks } from '../../split-into-chunks';
import { serializeNotification } from './notification-serializer';
import { checkPushReceipts, deliverPushes, type PushContext } from './push-delivery';
import { MAX_PUSHES_PER_REQUEST } from './push-gateway';
import {
  isAlertActive,
  listCurrentNotifications,
  listPushRecipients,
  listResidentSessionIds,
} from './push-repository';

async function sendPersonalPushes(
  context: PushContext,
  payloads: JobPayloads['send_push'][],
): Promise<void> {
  const rows = await listCurrentNotifications(context.database, payloads);
  const userIds = rows.map(({ userId }) => userId);
  const recipients = await listPushRecipients(context.database, 'sessions.userId', userIds);
  const pushes = rows.flatMap((row) =>
    recipients
      .filter(({ userId }) => userId === row.userId)
      .map((recipient) => ({ recipient, notification: serializeNotification(row) })),
  );
  await deliverPushes(context, pushes);
}

/** Enqueues one job per request, so that a failed request is retried on its own. */
async function fanOutAlert(
  { database, jobQueue }: PushContext,
  { notification, villageCodes }: JobPayloads['fan_out_alert'],
): Promise<void> {
  const allSessionIds = await listResidentSessionIds(database, villageCodes);
  const chunks = splitIntoChunks(allSessionIds, MAX_PUSHES_PER_REQUEST);
  await jobQueue.enqueueJobs(
    'send_alert_push',
    chunks.map((sessionIds) => ({ notification, sessionIds })),
  );
}

async function sendAlertPushes(
  context: PushContext,
  { notification, sessionIds }: JobPayloads['send_alert_push'],
): Promise<void> {
  const { database, clock } = context;
  const { alertId } = notification;
  if (!alertId || !(await isAlertActive(database, alertId, clock.now()))) return;
  const recipients = await listPushRecipients(database, 'sessions.id', sessionIds);
  await deliverPushes(
    context,
    recipients.map((recipient) => ({ recipient, notification })),
  );
}

/** Alerts have their own queue, so that 100,000 of them delay no assignment. */
export async function startPushWorkers(serverContext: ServerContext): Promise<void> {
  const { pushGateway, jobQueue } = serverContext;
  if (!pushGateway) return;
  const context = { ...serverContext, pushGateway };
  await jobQueue.startWorker('check_push_receipts', (job) => checkPushReceipts(context, job));
  await jobQueue.startWorker('send_alert_push', (job) => sendAlertPushes(context, job));
  await jobQueue.startWorker('fan_out_alert', (job) => fanOutAlert(context, job));
  await jobQueue.startBatchWorker('send_push', (jobs) => sendPersonalPushes(context, jobs));
}
