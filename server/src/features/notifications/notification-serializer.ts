import type { InboxNotification } from '@dispatch/common/api/notifications';
import type {
  NotificationRow,
  VillageNotificationRow,
} from '../../database/tables/notification-tables';

export function serializeNotification(notification: NotificationRow): InboxNotification {
  return {
    id: notification.id,
    kind: notification.kind,
    incidentId: notification.incidentId,
    status: notification.status,
    alertId: null,
    createdAt: notification.createdAt.toISOString(),
  };
}

export function serializeAlertNotification(
  notification: Omit<VillageNotificationRow, 'villageCode'>,
): InboxNotification {
  return {
    id: notification.id,
    kind: 'alert',
    incidentId: null,
    status: null,
    alertId: notification.alertId,
    createdAt: notification.createdAt.toISOString(),
  };
}
