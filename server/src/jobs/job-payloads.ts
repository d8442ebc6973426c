import type { InboxNotification } from '@dispatch/common/api/notifications';

/** Account deletion finds a payload with personal data by its `userId` or `incidentId`. */
export interface JobPayloads {
  send_sms: { userId: string; incidentId?: string; phone: string; text: string };
  send_push: { userId: string; notificationId: string };
  fan_out_alert: { notification: InboxNotification; villageCodes: string[] };
  send_alert_push: { notification: InboxNotification; sessionIds: string[] };
  check_push_receipts: { receipts: { receiptId: string; sessionId: string }[] };
}

export type JobName = keyof JobPayloads;

/** A worker takes one batch per polling interval, so these two set each queue's rate. */
export const WORKER_OPTIONS: Record<
  JobName,
  { batchSize: number; pollingIntervalSeconds: number }
> = {
  send_sms: { batchSize: 10, pollingIntervalSeconds: 0.5 },
  send_push: { batchSize: 100, pollingIntervalSeconds: 0.5 },
  fan_out_alert: { batchSize: 1, pollingIntervalSeconds: 0.5 },
  // 500 messages a second, of the 600 that Expo allows.
  send_alert_push: { batchSize: 5, pollingIntervalSeconds: 1 },
  check_push_receipts: { batchSize: 2, pollingIntervalSeconds: 1 },
};

export const JOB_NAMES = Object.keys(WORKER_OPTIONS) as JobName[];
