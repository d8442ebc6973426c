import type {
  InboxNotification,
  NotificationKind,
  NotificationTarget,
  SystemNotification,
} from '../api/notifications';
import type { Preferences, Role } from '../api/users';
import { getNotificationText } from '../texts/notification-texts';
import { HOUR_MS } from './durations';
import type { Language } from './language';
import type { NotificationChannel } from './notification-channels';

/** An older notification goes to the inbox only. */
export const MAX_NOTIFICATION_DELAY_MS = 3 * HOUR_MS;

interface NotificationRule {
  role: Role;
  channel: NotificationChannel;
  /** The preference that mutes it. Nothing mutes a kind without one. */
  toggle?: 'isIncidentPushEnabled' | 'isAlertPushEnabled';
}

export const NOTIFICATION_RULES: Record<NotificationKind, NotificationRule> = {
  incident_status: { role: 'citizen', channel: 'updates', toggle: 'isIncidentPushEnabled' },
  dispatcher_message: { role: 'citizen', channel: 'updates', toggle: 'isIncidentPushEnabled' },
  alert: { role: 'citizen', channel: 'alerts', toggle: 'isAlertPushEnabled' },
  verification_approved: { role: 'citizen', channel: 'updates' },
  verification_rejected: { role: 'citizen', channel: 'updates' },
  verification_suspended: { role: 'citizen', channel: 'updates' },
  assignment_created: { role: 'responder', channel: 'alarms' },
  assignment_ended: { role: 'responder', channel: 'updates' },
  pin_moved: { role: 'responder', channel: 'updates' },
  position_stale: { role: 'responder', channel: 'updates' },
  incident_unacknowledged: { role: 'dispatcher', channel: 'alarms' },
};

/** Also false for a kind that only a newer server knows. */
export function isKindForRole(kind: NotificationKind, role: Role): boolean {
  return kind in NOTIFICATION_RULES && NOTIFICATION_RULES[kind].role === role;
}

/** Whether a notification may interrupt `user`, as a toast, a local notification or a push. */
export function shouldNotifyUser(
  user: Preferences & { role: Role },
  kind: NotificationKind,
): boolean {
  const { role, toggle } = NOTIFICATION_RULES[kind];
  return user.role === role && (!toggle || user[toggle]);
}

/** A notification replaces an earlier one with the same tag. APNs allows 64 bytes. */
export function getNotificationTag({ kind, incidentId, alertId }: NotificationTarget): string {
  const subjectId = incidentId ?? alertId;
  if (!subjectId) return 'account';
  return `${kind === 'assignment_ended' ? 'assignment_created' : kind}/${subjectId}`;
}

export function createSystemNotification(
  notification: InboxNotification,
  language: Language,
): SystemNotification {
  const { kind, incidentId, alertId } = notification;
  return {
    ...getNotificationText(notification, language),
    tag: getNotificationTag(notification),
    channel: NOTIFICATION_RULES[kind].channel,
    target: { kind, incidentId, alertId },
  };
}
