import type { InboxNotification } from '@dispatch/common/api/notifications';
import {
  getNotificationTag,
  MAX_NOTIFICATION_DELAY_MS,
  shouldNotifyUser,
} from '@dispatch/common/domain/notification-rules';
import type { Services } from '../create-services';

/** The arrivals that deserve a toast or a local notification: recent, not muted and not replaced. */
export function selectInterruptions(
  { session, clock, inbox }: Pick<Services, 'session' | 'clock' | 'inbox'>,
  arrivals: InboxNotification[],
): InboxNotification[] {
  const user = session.store.getState()?.user;
  if (!user) return [];
  const { items } = inbox.store.getState();
  return arrivals.filter((notification) => {
    const tag = getNotificationTag(notification);
    const isNewest = items.find((item) => getNotificationTag(item) === tag) === notification;
    const ageMs = clock.getTimeMs() - Date.parse(notification.createdAt);
    return (
      isNewest && ageMs < MAX_NOTIFICATION_DELAY_MS && shouldNotifyUser(user, notification.kind)
    );
  });
}
