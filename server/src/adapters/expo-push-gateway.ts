import { SECOND_MS } from '@dispatch/common/domain/durations';
import { CHANNEL_SETTINGS } from '@dispatch/common/domain/notification-channels';
import { MAX_NOTIFICATION_DELAY_MS } from '@dispatch/common/domain/notification-rules';
import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Agent } from 'undici';
import type { PushGateway, PushMessage } from '../features/notifications/push-gateway';

const TIMEOUT_MS = 10 * SECOND_MS;
/** More than an alert's fan-out uses, so that an assignment never waits for a connection. */
const MAX_CONCURRENT_REQUESTS = 10;

function toExpoMessage({
  pushToken,
  tag,
  channel,
  title,
  body,
  target,
}: PushMessage): ExpoPushMessage {
  const { id: channelId, sound } = CHANNEL_SETTINGS[channel];
  return {
    to: pushToken,
    title,
    body,
    data: { target },
    channelId,
    sound,
    tag,
    collapseId: tag,
    priority: 'high',
    interruptionLevel: 'time-sensitive',
    ttl: MAX_NOTIFICATION_DELAY_MS / SECOND_MS,
  };
}

/** The `message` of an error holds the push token, so only its code is passed on. */
function getErrorCode({ details }: ExpoPushErrorReceipt): string {
  return details?.error ?? 'ExpoError';
}

export function createExpoPushGateway(accessToken: string): PushGateway {
  const expo = new Expo({
    accessToken,
    maxConcurrentRequests: MAX_CONCURRENT_REQUESTS,
    // The SDK has no timeout of its own.
    httpAgent: new Agent({
      connectTimeout: TIMEOUT_MS,
      headersTimeout: TIMEOUT_MS,
      bodyTimeout: TIMEOUT_MS,
    }),
  });

  /** One token of another Expo project fails a whole request, so each is then sent on its own. */
  async function requestTickets(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]> {
    return expo.sendPushNotificationsAsync(messages).catch(async (error: { code?: string }) => {
      if (error.code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS') throw error;
      const tickets = await Promise.all(
        messages.map((message) => expo.sendPushNotificationsAsync([message])),
      );
      return tickets.flat();
    });
  }

  return {
    async sendMessages(messages) {
      const tickets = await requestTickets(messages.map(toExpoMessage));
      return tickets.map((ticket) =>
        ticket.status === 'ok' ? { receiptId: ticket.id } : { errorCode: getErrorCode(ticket) },
      );
    },
    async getReceiptErrors(receiptIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds);
      return Object.fromEntries(
        Object.entries(receipts).flatMap(([receiptId, receipt]) =>
          receipt.status === 'error' ? [[receiptId, getErrorCode(receipt)]] : [],
        ),
      );
    },
  };
}
