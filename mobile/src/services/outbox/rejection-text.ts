import type { NotificationText } from '@dispatch/common/texts/notification-texts';
import type { TFunction } from 'i18next';
import { isCancellation, isSos } from './outbox-entries';
import type { OutboxOutcome } from './outbox-state';
import type { OutboxEntry } from './outbox-writes';

function formatTitle(t: TFunction, entry: OutboxEntry): string {
  if (isSos(entry)) return t('delivery.rejected.sos');
  if (isCancellation(entry)) return t('delivery.rejected.cancellation');
  const { kind } = entry;
  const hasOwnTitle = kind === 'incident' || kind === 'note' || kind === 'location';
  return t(`delivery.rejected.${hasOwnTitle ? kind : 'other'}`);
}

export function formatRejection(
  t: TFunction,
  { entry, errorCode = 'internal_error' }: OutboxOutcome,
): NotificationText {
  return { title: formatTitle(t, entry), body: t(`errors.${errorCode}`) };
}
