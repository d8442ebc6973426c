import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { isUnread } from '../../services/notifications/notification-inbox';
import { CountBadge } from '../../ui/count-badge';
import { IconButton } from '../../ui/icon-button';

/** Opens the inbox, and shows how many notifications are unread. */
export function NotificationBell({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useStore(
    useServices().inbox.store,
    ({ items, lastReadId }) => items.filter((item) => isUnread(item, lastReadId)).length,
  );
  return (
    <View>
      <IconButton
        icon={Bell}
        isFloating={isFloating}
        accessibilityLabel={
          unreadCount > 0
            ? t('notifications.unreadLabel', { unreadCount })
            : t('notifications.title')
        }
        onPress={() => router.push('/notifications')}
      />
      <CountBadge count={unreadCount} tone="danger" />
    </View>
  );
}
