import Joi from 'joi';
import type { IncidentProgress } from '../domain/incident-progress';
import type { NotificationChannel } from '../domain/notification-channels';
import type { Timestamp } from './fields';

export const INBOX_SIZE = 50;

export type IncidentNotificationKind =
  | 'assignment_created'
  | 'assignment_ended'
  | 'pin_moved'
  | 'position_stale'
  | 'dispatcher_message'
  | 'incident_unacknowledged';

export type AccountNotificationKind =
  'verification_approved' | 'verification_rejected' | 'verification_suspended';

export type NotificationKind =
  'incident_status' | 'alert' | IncidentNotificationKind | AccountNotificationKind;

/** Holds ids and enums only: the reader's phone words it, and it carries no personal data. */
export interface InboxNotification {
  /** An integer that grows with time. */
  id: string;
  kind: NotificationKind;
  incidentId: string | null;
  status: IncidentProgress | null;
  alertId: string | null;
  createdAt: Timestamp;
}

export interface Inbox {
  /** Newest first. */
  items: InboxNotification[];
  /** A notification with a greater id is unread. */
  lastReadId: string;
}

export function keepNewestNotifications(notifications: InboxNotification[]): InboxNotification[] {
  return [...notifications]
    .sort((first, second) => Number(second.id) - Number(first.id))
    .slice(0, INBOX_SIZE);
}

export type NotificationTarget = Pick<InboxNotification, 'kind' | 'incidentId' | 'alertId'>;

/** A local notification or a push, as the phone's tray shows it. */
export interface SystemNotification {
  /** Replaces a local or remote notification with the same tag. */
  tag: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Without it, a tap only opens the app. */
  target?: NotificationTarget;
}

const notificationIdSchema = Joi.string().pattern(/^\d{1,15}$/);

export interface InboxQuery {
  afterId: string;
}

export const inboxQuerySchema = Joi.object<InboxQuery, true>({
  afterId: notificationIdSchema.optional().default('0'),
});

export interface ReadMarkRequest {
  lastReadId: string;
}

export const readMarkSchema = Joi.object<ReadMarkRequest, true>({
  lastReadId: notificationIdSchema,
});

export interface PushTokenRequest {
  pushToken: string;
}

export const pushTokenSchema = Joi.object<PushTokenRequest, true>({
  pushToken: Joi.string().pattern(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/),
});
