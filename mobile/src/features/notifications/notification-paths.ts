import type { InboxNotification, NotificationTarget } from '@dispatch/common/api/notifications';
import { NOTIFICATION_RULES } from '@dispatch/common/domain/notification-rules';

/** The screen that a tap on the notification opens. */
export function getNotificationPath({ kind, incidentId, alertId }: NotificationTarget): string {
  const { role } = NOTIFICATION_RULES[kind];
  if (role === 'responder') return '/assignment';
  if (role === 'dispatcher') return `/incidents/${incidentId}`;
  if (incidentId) return `/tracking/${incidentId}`;
  if (alertId) return `/alerts/${alertId}`;
  return kind === 'verification_approved' ? '/home' : '/verification';
}

/** True when the screen at `pathname` already says what the notification would. */
export function isShownOnScreen(notification: InboxNotification, pathname: string): boolean {
  if (pathname === '/notifications') return true;
  const isOnOwnScreen = pathname === getNotificationPath(notification);
  switch (notification.kind) {
    case 'incident_status':
      return isOnOwnScreen || /^\/(home|countdown|sending|report)(\/|$)/.test(pathname);
    case 'verification_approved':
      return pathname === '/verification';
    // The screen changes without saying why.
    case 'pin_moved':
    case 'assignment_ended':
      return false;
    case 'alert':
      return isOnOwnScreen || pathname === '/alerts';
    default:
      return isOnOwnScreen || pathname === '/queue';
  }
}
