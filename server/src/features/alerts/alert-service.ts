import {
  type AlertRequest,
  compareSeverities,
  MAX_ALERT_DURATION_MS,
  type WithdrawalReason,
} from '@dispatch/common/api/alerts';
import { ROLES } from '@dispatch/common/api/users';
import { getAreaRings } from '@dispatch/common/domain/alert-area';
import type { AlertRow } from '../../database/tables/alert-tables';
import { runWrite, type Write } from '../../database/write';
import { ApiError, createInvalidFieldError, createNotFoundError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import { listPredecessorCodes } from '../province/village-repository';
import {
  findAlert,
  insertAlert,
  lockAlerts,
  toContentColumns,
  updateAlert,
} from './alert-repository';

export function publishAlertsChanged(write: Write, { isDraft }: { isDraft: boolean }): void {
  write.publishEvent({ roles: isDraft ? ['dispatcher'] : ROLES }, { type: 'alerts_changed' });
}

/** The caller holds `lockAlerts`. An alert that is already withdrawn keeps its first reason. */
export async function markAlertWithdrawn(
  write: Write,
  actorId: string | null,
  alert: Pick<AlertRow, 'id' | 'status'>,
  reason: WithdrawalReason,
): Promise<void> {
  if (alert.status === 'withdrawn') return;
  await updateAlert(write.transaction, alert.id, {
    status: 'withdrawn',
    withdrawalReason: reason,
    updatedAt: write.now,
  });
  await recordAudit(write, actorId, 'alert.withdrawn', alert.id, { reason });
  publishAlertsChanged(write, { isDraft: alert.status === 'draft' });
}

export function withdrawAlert(context: ServerContext, actorId: string, id: string): Promise<void> {
  return runWrite(context, async (write) => {
    await lockAlerts(write.transaction);
    const alert = await findAlert(write.transaction, id);
    if (!alert) throw createNotFoundError('Alert', id);
    await markAlertWithdrawn(write, actorId, alert, 'dispatcher');
  });
}

function assertValidExpiry(expiresAt: string, now: Date): void {
  const durationMs = Date.parse(expiresAt) - now.getTime();
  if (durationMs <= 0) throw createInvalidFieldError('expiresAt', 'must be in the future');
  if (durationMs > MAX_ALERT_DURATION_MS) {
    throw createInvalidFieldError(
      'expiresAt',
      `must be within MAX_ALERT_DURATION_MS ${MAX_ALERT_DURATION_MS}`,
    );
  }
}

/** An edit notifies only the villages that it adds, unless it raises the severity. */
function selectVillagesToNotify(
  previous: AlertRow,
  request: AlertRequest,
  villageCodes: string[],
  now: Date,
): string[] {
  const wasActive = previous.status === 'published' && previous.expiresAt > now;
  if (!wasActive || compareSeverities(request.severity, previous.severity) > 0) return villageCodes;
  const previousCodes = new Set(previous.villageCodes);
  return villageCodes.filter((code) => !previousCodes.has(code));
}

async function notifyResidents(write: Write, alertId: string, codes: string[]): Promise<void> {
  const villageCodes = [...codes, ...(await listPredecessorCodes(write.transaction, codes))];
  await write.notifier.sendAlertNotification({ alertId, villageCodes });
}

async function publishDraft(write: Write, actorId: string, draft: AlertRow): Promise<void> {
  await updateAlert(write.transaction, draft.id, { status: 'published', publishedAt: write.now });
  await recordAudit(write, actorId, 'alert.published', draft.id);
  const replacedAlert =
    draft.replacesAlertId && (await findAlert(write.transaction, draft.replacesAlertId));
  if (replacedAlert) await markAlertWithdrawn(write, actorId, replacedAlert, 'replaced');
}

/** Creates or edits the alert `id`, and publishes it unless `request.isDraft`. */
export function saveAlert(
  context: ServerContext,
  actorId: string,
  id: string,
  request: AlertRequest,
): Promise<void> {
  assertValidExpiry(request.expiresAt, context.clock.now());
  const villageCodes = context.province
    .listTouchedVillages(getAreaRings(request))
    .map((village) => village.code);

  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    await lockAlerts(transaction);
    const previous = await findAlert(transaction, id);
    if (previous?.status === 'withdrawn') {
      throw new ApiError('alert_ended', `Alert ${id} is withdrawn`);
    }
    if (previous?.status === 'published' && request.isDraft) {
      throw createInvalidFieldError('isDraft', 'must be false for a published alert');
    }

    const values = { ...toContentColumns(request), villageCodes, updatedAt: now };
    await recordAudit(write, actorId, previous ? 'alert.edited' : 'alert.drafted', id);
    if (previous) await updateAlert(transaction, id, values);
    const draftValues = { id, status: 'draft', createdBy: actorId, createdAt: now } as const;
    const alert = previous ?? (await insertAlert(transaction, { ...values, ...draftValues }));

    if (!request.isDraft) {
      await notifyResidents(write, id, selectVillagesToNotify(alert, request, villageCodes, now));
      if (alert.status === 'draft') await publishDraft(write, actorId, alert);
    }
    publishAlertsChanged(write, request);
  });
}
