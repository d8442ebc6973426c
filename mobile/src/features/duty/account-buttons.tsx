import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { NotificationBell } from '../notifications/notification-bell';

export function AccountButtons(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NotificationBell />
      <IconButton
        icon={Settings}
        accessibilityLabel={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
}
