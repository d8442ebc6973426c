import type { NotificationProvider } from '@dispatch/mobile/src/services/notifications/notification-provider';
import { type PhoneStore, subscribeToField } from './phone-state';

export function createFakeNotificationProvider(phone: PhoneStore): NotificationProvider {
  return {
    getPermission: async () => phone.getState().notificationPermission,
    async requestPermission() {
      const { notificationPermission, permissionPromptAnswer } = phone.getState();
      if (notificationPermission === 'undetermined' || notificationPermission === 'denied') {
        phone.setState({ notificationPermission: permissionPromptAnswer });
      }
      return phone.getState().notificationPermission;
    },
    createChannels: async () => undefined,
    async showNotification(notification) {
      const { notificationPermission, isForeground, shownNotifications } = phone.getState();
      if (isForeground || notificationPermission !== 'granted') return;
      const otherNotifications = shownNotifications.filter(({ tag }) => tag !== notification.tag);
      phone.setState({ shownNotifications: [...otherNotifications, notification] });
    },
    dismissAll: async () => phone.setState({ shownNotifications: [] }),
    async getPushToken() {
      const { isAirplaneMode, pushToken } = phone.getState();
      if (pushToken && isAirplaneMode) throw new TypeError('Network request failed');
      return pushToken;
    },
    onTap(listener) {
      function consumeTap(): void {
        const { tappedNotification } = phone.getState();
        if (!tappedNotification) return;
        phone.setState({ tappedNotification: null });
        listener(tappedNotification);
      }
      consumeTap();
      return subscribeToField(phone, 'tappedNotification', consumeTap);
    },
  };
}
