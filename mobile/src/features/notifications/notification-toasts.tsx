import type { InboxNotification } from '@dispatch/common/api/notifications';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { getNotificationText } from '@dispatch/common/texts/notification-texts';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { toast } from 'sonner-native';
import { useServices } from '../../app-context';
import { getLanguage } from '../../i18n/get-language';
import type { Services } from '../../services/create-services';
import { selectInterruptions } from '../../services/notifications/select-interruptions';
import { IconTile } from '../../ui/icon';
import { showToast } from '../../ui/toast';
import { getNotificationAppearance } from './notification-appearance';
import { getNotificationPath, isShownOnScreen } from './notification-paths';

/** A toast covers the screen's header. The inbox keeps the notification. */
const TOAST_DURATION_MS = 4 * SECOND_MS;

function showNotificationToast({ i18n }: Services, notification: InboxNotification): void {
  const { title, body } = getNotificationText(notification, getLanguage(i18n));
  const toastId = showToast('info', title, {
    description: body,
    icon: <IconTile {...getNotificationAppearance(notification)} size={40} />,
    duration: TOAST_DURATION_MS,
    onPress() {
      toast.dismiss(toastId);
      router.navigate(getNotificationPath(notification));
    },
  });
}

/** While the app is open, vibrates for a notification, and shows it unless the screen already does. */
export function NotificationToasts(): ReactNode {
  const services = useServices();
  const pathname = usePathname();
  useEffect(
    () =>
      services.inbox.onArrival((arrivals) => {
        const interruptions = selectInterruptions(services, arrivals);
        if (interruptions.length === 0 || !services.device.lifecycle.isForeground()) return;
        services.device.playHaptic('impact');
        const notification = interruptions.find(
          (candidate) => !isShownOnScreen(candidate, pathname),
        );
        if (notification) showNotificationToast(services, notification);
      }),
    [services, pathname],
  );
  return null;
}
