import type { FeedMessageRow } from '../../database/tables/alert-tables';
import { runWrite, type Write } from '../../database/write';
import type { ServerContext } from '../../server-context';
import { insertAlert, lockAlerts, toContentColumns, updateAlert } from '../alerts/alert-repository';
import { markAlertWithdrawn, publishAlertsChanged } from '../alerts/alert-service';
import { recordAudit } from '../audit/audit-repository';
import type { CapMessage } from './cap-message';
import {
  findLatestMessage,
  listMessages,
  listThreadAlerts,
  markMessagesSuperseded,
  mergeThreads,
  upsertMessage,
} from './feed-message-repository';
import { type FeedDraft, getMessageEffect } from './message-effect';

async function insertDraft(write: Write, draft: FeedDraft): Promise<string> {
  const { id } = await insertAlert(write.transaction, {
    ...toContentColumns(draft),
    status: 'draft',
    sourceName: draft.sourceName,
    villageCodes: draft.villageCodes,
    createdAt: write.now,
    updatedAt: write.now,
  });
  await recordAudit(write, null, 'alert.drafted', id);
  publishAlertsChanged(write, { isDraft: true });
  return id;
}

/** An update leaves a published alert in force until a dispatcher publishes the update's draft. */
async function reconcileThreadAlerts(write: Write, latest: FeedMessageRow): Promise<void> {
  const alerts = await listThreadAlerts(write.transaction, latest.threadKey);
  const publishedAlertId = alerts.find((alert) => alert.status === 'published')?.id ?? null;
  for (const alert of alerts) {
    if (latest.endReason) {
      await markAlertWithdrawn(write, null, alert, latest.endReason);
    } else if (alert.status === 'draft' && alert.id === latest.alertId) {
      await updateAlert(write.transaction, alert.id, { replacesAlertId: publishedAlertId });
    } else if (alert.status === 'draft') {
      await markAlertWithdrawn(write, null, alert, 'replaced');
    }
  }
}

/** The latest message of a thread decides its alerts, so messages may arrive in any order. */
export function importMessage(
  context: ServerContext,
  url: string,
  message: CapMessage,
): Promise<void> {
  const { key, sentAt } = message;
  const referencedKeys = message.isPublicAlert ? message.referencedKeys : [];
  const { draft, endReason } = getMessageEffect(message, context.province, context.clock.now());

  return runWrite(context, async (write) => {
    const { transaction } = write;
    await lockAlerts(transaction);
    const knownMessages = await listMessages(transaction, [key, ...referencedKeys]);
    const previous = knownMessages.find((row) => row.key === key);
    if (previous?.url) return;

    const [threadKey = key, ...otherThreadKeys] = knownMessages.map((row) => row.threadKey);
    await mergeThreads(transaction, otherThreadKeys, threadKey);
    await markMessagesSuperseded(transaction, referencedKeys, threadKey);
    const isSuperseded = previous?.isSuperseded ?? false;
    await upsertMessage(transaction, {
      key,
      threadKey,
      url,
      sentAt,
      isSuperseded,
      endReason,
      alertId: null,
    });

    const latest = await findLatestMessage(transaction, threadKey);
    if (!latest) return;
    if (draft && latest.key === key) {
      latest.alertId = await insertDraft(write, draft);
      await upsertMessage(transaction, latest);
    }
    await reconcileThreadAlerts(write, latest);
  });
}
