import type { ManagedAlert } from '@dispatch/common/api/alerts';
import type { TFunction } from 'i18next';

export function formatEndReason(t: TFunction, alert: ManagedAlert): string {
  const reason = alert.withdrawalReason ?? 'expired';
  const isUnusedDraft = !alert.publishedAt && (reason === 'dispatcher' || reason === 'expired');
  return t(`alertDesk.endReason.${isUnusedDraft ? 'unpublished' : reason}`);
}

export function formatOpenState(t: TFunction, alert: ManagedAlert): string {
  return alert.status === 'draft' && alert.replacesAlertId
    ? t('alertDesk.isUpdate')
    : t('alerts.villageCount', { count: alert.villageCount });
}
