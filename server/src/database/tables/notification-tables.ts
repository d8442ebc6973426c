import type { NotificationKind } from '@dispatch/common/api/notifications';
import type { IncidentProgress } from '@dispatch/common/domain/incident-progress';
import type { Generated, Selectable } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    kind: NotificationKind;
    incidentId: string | null;
    status: IncidentProgress | null;
    createdAt: Date;
  };
  villageNotifications: { id: string; villageCode: string; alertId: string; createdAt: Date };
  inboxReadMarks: { userId: string; lastReadId: string };
}

export type NotificationRow = Selectable<NotificationTables['notifications']>;
export type VillageNotificationRow = NotificationTables['villageNotifications'];
