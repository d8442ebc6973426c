import type {
  AccountNotificationKind,
  IncidentNotificationKind,
} from '@dispatch/common/api/notifications';
import type { IncidentProgress } from '@dispatch/common/domain/incident-progress';
import type { WriteScope } from '../../database/write';

export interface AlertMessage {
  alertId: string;
  villageCodes: string[];
}

export interface Notifier {
  send(userId: string, message: { incidentId: string; status: IncidentProgress }): Promise<void>;
  sendIncidentNotification(
    userIds: string[],
    message: { kind: IncidentNotificationKind; incidentId: string },
  ): Promise<void>;
  sendAccountNotification(userId: string, kind: AccountNotificationKind): Promise<void>;
  /** Costs the write one row per village, however many residents they have. */
  sendAlertNotification(message: AlertMessage): Promise<void>;
}

/** A notifier belongs to one write, so nobody is told of a change that rolled back. */
export type NotifierFactory = (scope: WriteScope) => Notifier;
