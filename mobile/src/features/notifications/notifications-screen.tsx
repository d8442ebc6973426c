import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useUser } from '../../app-context';
import { isUnread } from '../../services/notifications/notification-inbox';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { NotificationSection } from './notification-section';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const role = useUser()?.role ?? 'citizen';
  const isFocused = useIsFocused();
  const { items, lastReadId, fetchedAtMs } = useStore(inbox.store);
  // What was unread on opening stays under "New" for this visit.
  const [initialLastReadId] = useState(lastReadId);
  const { error, refetch } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => inbox.refresh().then(() => null),
  });
  const query = { error, refetch, dataUpdatedAt: fetchedAtMs };

  useEffect(() => {
    if (isFocused) inbox.markAllRead();
  }, [inbox, isFocused, items]);

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} />} onRefresh={refetch}>
      <StaleDataBanner query={query} />
      {items.length === 0 && fetchedAtMs === 0 && <QueryFallback query={query} />}
      {items.length === 0 && fetchedAtMs > 0 && (
        <MessageState
          icon={Bell}
          title={t('notifications.emptyTitle')}
          message={t(`notifications.emptyMessage.${role}`)}
        />
      )}
      <NotificationSection
        title={t('notifications.new')}
        notifications={items.filter((item) => isUnread(item, initialLastReadId))}
      />
      <NotificationSection
        title={t('notifications.earlier')}
        notifications={items.filter((item) => !isUnread(item, initialLastReadId))}
        isRead
      />
    </Screen>
  );
}
