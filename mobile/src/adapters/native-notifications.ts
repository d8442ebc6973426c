import type { NotificationTarget } from '@dispatch/common/api/notifications';
import {
  CHANNEL_SETTINGS,
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
} from '@dispatch/common/domain/notification-channels';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { NotificationProvider } from '../services/notifications/notification-provider';
import { toPermissionState } from './permission-state';

function createChannel(channel: NotificationChannel, name: string): Promise<unknown> {
  const { id, sound } = CHANNEL_SETTINGS[channel];
  return Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    ...(channel === 'alarms' && {
      sound,
      // The alarm stream also sounds while the ringer is silent.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: [0, 800, 400, 800, 400, 800],
    }),
  });
}

export function createNativeNotificationProvider(): NotificationProvider {
  Notifications.setNotificationHandler({
    async handleNotification() {
      // An active app shows a toast instead.
      const isShown = AppState.currentState !== 'active';
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermissionState(await Notifications.requestPermissionsAsync()),
    async createChannels(names) {
      if (Platform.OS !== 'android') return;
      await Promise.all(
        NOTIFICATION_CHANNELS.map((channel) => createChannel(channel, names[channel])),
      );
    },
    async showNotification({ tag, channel, title, body, target }) {
      const { id, sound } = CHANNEL_SETTINGS[channel];
      await Notifications.scheduleNotificationAsync({
        identifier: tag,
        content: { title, body, sound, data: { target }, interruptionLevel: 'timeSensitive' },
        trigger: Platform.OS === 'android' ? { channelId: id } : null,
      });
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    async getPushToken() {
      const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
      return projectId ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
    },
    onTap(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const data: { target?: NotificationTarget } =
          response.notification.request.content.data ?? {};
        if (data.target) listener(data.target);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
