import type { InboxNotification } from '@dispatch/common/api/notifications';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import {
  createSystemNotification,
  shouldNotifyUser,
} from '@dispatch/common/domain/notification-rules';
import type { JobPayloads } from '../../jobs/job-payloads';
import type { ServerContext } from '../../server-context';
import { splitIntoChunks } from '../../split-into-chunks';
import { MAX_PUSHES_PER_REQUEST, type PushGateway } from './push-gateway';
import { deletePushTokens, type PushRecipient } from './push-repository';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

export type PushContext = ServerContext & { pushGateway: PushGateway };

export interface Push {
  recipient: PushRecipient;
  notification: InboxNotification;
}

interface PushFailure {
  sessionId: string;
  errorCode: string;
}

async function handleFailures(
  { database, logger }: ServerContext,
  failures: PushFailure[],
): Promise<void> {
  const unregistered = failures.filter(({ errorCode }) => errorCode === 'DeviceNotRegistered');
  await deletePushTokens(
    database,
    unregistered.map(({ sessionId }) => sessionId),
  );
  if (failures.length > unregistered.length) {
    const errorCodes = [...new Set(failures.map(({ errorCode }) => errorCode))];
    logger.error({ errorCodes }, `The push service refused ${failures.length} messages`);
  }
}

async function sendPushRequest(context: PushContext, pushes: Push[]): Promise<void> {
  const tickets = await context.pushGateway.sendMessages(
    pushes.map(({ recipient, notification }) => ({
      ...createSystemNotification(notification, recipient.language),
      pushToken: recipient.pushToken,
    })),
  );
  const results = pushes.flatMap(({ recipient: { sessionId } }, index) =>
    tickets[index] ? { ...tickets[index], sessionId } : [],
  );
  const receipts = results.filter((result) => 'receiptId' in result);
  const failures = results.filter((result) => 'errorCode' in result);
  if (receipts.length > 0) {
    await context.jobQueue.enqueueJobs('check_push_receipts', [{ receipts }], RECEIPT_DELAY_MS);
  }
  await handleFailures(context, failures);
  if (failures.some(({ errorCode }) => errorCode === 'MessageRateExceeded')) {
    throw new Error('The push service reported MessageRateExceeded');
  }
}

/** Rejects when the job must be retried. A repeated push replaces its first copy on the phone. */
export async function deliverPushes(context: PushContext, pushes: Push[]): Promise<void> {
  const enabledPushes = pushes.filter(({ recipient, notification }) =>
    shouldNotifyUser(recipient, notification.kind),
  );
  await Promise.all(
    splitIntoChunks(enabledPushes, MAX_PUSHES_PER_REQUEST).map((chunk) =>
      sendPushRequest(context, chunk),
    ),
  );
}

export async function checkPushReceipts(
  context: PushContext,
  { receipts }: JobPayloads['check_push_receipts'],
): Promise<void> {
  const errorCodes = await context.pushGateway.getReceiptErrors(
    receipts.map(({ receiptId }) => receiptId),
  );
  const failures = receipts.flatMap(({ receiptId, sessionId }) => {
    const errorCode = errorCodes[receiptId];
    return errorCode ? { sessionId, errorCode } : [];
  });
  await handleFailures(context, failures);
}
