import type { WriteScope } from '../database/write';
import {
  insertNotifications,
  insertVillageNotifications,
  type NotificationContent,
} from '../features/notifications/notification-repository';
import {
  serializeAlertNotification,
  serializeNotification,
} from '../features/notifications/notification-serializer';
import type { AlertMessage, Notifier } from '../features/notifications/notifier';
import { splitIntoChunks } from '../split-into-chunks';

/** Keeps an event within the size limit of NOTIFY, and a fan-out job short. */
const VILLAGE_CHUNK_SIZE = 25;

/**
 * Writes each notification to the inbox, publishes it once the write has committed, and enqueues
 * its remote push when the server has a push gateway.
 */
export function createWebSocketNotifier(scope: WriteScope): Notifier {
  const { transaction, now } = scope;

  async function deliverNotification(
    userIds: string[],
    content: NotificationContent,
  ): Promise<void> {
    const rows = await insertNotifications(transaction, userIds, content, now);
    for (const row of rows) {
      scope.publishEvent(
        { userIds: [row.userId] },
        { type: 'notification', notification: serializeNotification(row) },
      );
    }
    // The reporter's phone learns of `submitted` from the response to its own request.
    if (!scope.isPushEnabled || content.status === 'submitted') return;
    await scope.enqueueJobs(
      'send_push',
      rows.map(({ userId, id }) => ({ userId, notificationId: id })),
    );
  }

  async function sendAlertNotification({ alertId, villageCodes }: AlertMessage): Promise<void> {
    if (villageCodes.length === 0) return;
    const id = await insertVillageNotifications(transaction, villageCodes, alertId, now);
    const notification = serializeAlertNotification({ id, alertId, createdAt: now });
    const chunks = splitIntoChunks(villageCodes, VILLAGE_CHUNK_SIZE);
    for (const chunk of chunks) {
      scope.publishEvent({ villageCodes: chunk }, { type: 'notification', notification });
    }
    if (!scope.isPushEnabled) return;
    await scope.enqueueJobs(
      'fan_out_alert',
      chunks.map((chunk) => ({ notification, villageCodes: chunk })),
    );
  }

  return {
    send: (userId, { incidentId, status }) =>
      deliverNotification([userId], { kind: 'incident_status', incidentId, status }),
    sendIncidentNotification: deliverNotification,
    sendAccountNotification: (userId, kind) => deliverNotification([userId], { kind }),
    sendAlertNotification,
  };
}
