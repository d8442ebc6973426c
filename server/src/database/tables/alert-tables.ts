import type { AlertSeverity, AlertStatus, WithdrawalReason } from '@dispatch/common/api/alerts';
import type { Ring } from '@dispatch/common/domain/alert-area';
import type { ColumnType, Generated, Selectable } from 'kysely';

export type FeedEndReason = 'cancelled' | 'all_clear';

export interface AlertTables {
  alerts: {
    id: Generated<string>;
    status: AlertStatus;
    title: string;
    body: string;
    severity: AlertSeverity;
    centerLat: number | null;
    centerLng: number | null;
    radiusKm: number | null;
    /** Written as JSON text, because pg would encode an array as a PostgreSQL array. */
    polygons: ColumnType<Ring[] | null, string | null, string | null>;
    villageCodes: string[];
    expiresAt: Date;
    sourceName: string | null;
    replacesAlertId: string | null;
    withdrawalReason: WithdrawalReason | null;
    createdBy: string | null;
    publishedAt: Date | null;
    createdAt: Date;
    updatedAt: Date;
  };
  /** A row without `url` and `sentAt` is a message that is known only from a reference to it. */
  alertFeedMessages: {
    key: string;
    /** Shared by all messages that references connect. */
    threadKey: string;
    url: string | null;
    sentAt: Date | null;
    isSuperseded: boolean;
    endReason: FeedEndReason | null;
    alertId: string | null;
  };
}

export type AlertRow = Selectable<AlertTables['alerts']>;
export type FeedMessageRow = Selectable<AlertTables['alertFeedMessages']>;
