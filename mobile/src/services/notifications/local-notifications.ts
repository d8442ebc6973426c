import type { SystemNotification } from '@dispatch/common/api/notifications';
import { createSystemNotification } from '@dispatch/common/domain/notification-rules';
import { getLanguage } from '../../i18n/get-language';
import type { Services } from '../create-services';
import { isUnacknowledgedRejection } from '../outbox/outbox-state';
import { formatRejection } from '../outbox/rejection-text';
import { selectInterruptions } from './select-interruptions';

type Dependencies = Pick<Services, 'device' | 'i18n' | 'session' | 'clock' | 'inbox' | 'outbox'>;

function logFailure(error: Error): void {
  console.warn('A call to the notification tray failed', error);
}

/** Keeps the system's notification tray current, with or without a mounted screen. */
export function startLocalNotifications(dependencies: Dependencies): void {
  const { device, i18n, session, inbox, outbox } = dependencies;
  const { notifications, lifecycle } = device;

  function createChannels(): void {
    const names = i18n.t('notifications.channels', { returnObjects: true });
    notifications.createChannels(names).catch(logFailure);
  }

  function showInBackground(notification: SystemNotification): void {
    if (!lifecycle.isForeground()) notifications.showNotification(notification).catch(logFailure);
  }

  // Android 13 shows its permission prompt only once a channel exists.
  createChannels();
  i18n.on('languageChanged', createChannels);

  inbox.onArrival((arrivals) => {
    for (const notification of selectInterruptions(dependencies, arrivals).reverse()) {
      showInBackground(createSystemNotification(notification, getLanguage(i18n)));
    }
  });

  outbox.store.subscribe(({ outcomes }, previous) => {
    for (const outcome of outcomes.filter(isUnacknowledgedRejection)) {
      if (previous.outcomes.includes(outcome)) continue;
      const tag = `rejection/${outcome.entry.requestId}`;
      showInBackground({ ...formatRejection(i18n.t, outcome), tag, channel: 'updates' });
    }
  });

  session.store.subscribe((current, previous) => {
    if (previous && current?.user.role !== previous.user.role) {
      notifications.dismissAll().catch(logFailure);
    }
  });
}
