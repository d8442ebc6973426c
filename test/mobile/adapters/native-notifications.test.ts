import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createNativeNotificationProvider } from '../../../mobile/src/adapters/native-notifications';
import { createCodedError } from '../support/native-errors';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const target = { kind: 'assignment_created', incidentId: 'a', alertId: null };
const response = { notification: { request: { content: { data: { target } } } } };
let provider;
beforeEach(() => {
  provider = createNativeNotificationProvider();
});

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  // Android 13, when the permission is granted and notifications are switched off.
  [{ status: 'denied', canAskAgain: true, granted: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (permission, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await provider.getPermission()).toBe(expectedState);
});

test('creates the alarm channel on the alarm stream, on Android only', async () => {
  await provider.createChannels({ alarms: 'Alarms', updates: 'Updates', alerts: 'Alerts' });

  const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  const expectedChannel = expect.objectContaining({
    sound: 'alarm.wav',
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  expect(channels['alarms-1']).toEqual(Platform.OS === 'android' ? expectedChannel : undefined);
});

test('shows a notification at once, with its sound and on its Android channel', async () => {
  await provider.showNotification({
    tag: 'tag',
    channel: 'alarms',
    title: 'Title',
    body: 'Body',
    target,
  });

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'tag',
    content: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive', data: { target } },
    trigger: Platform.OS === 'android' ? { channelId: 'alarms-1' } : null,
  });
});

test.each([
  ['active', false],
  ['inactive', true],
])('in app state %s, shows a banner: %s', async (state, isShown) => {
  AppState.currentState = state;
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: isShown,
    shouldPlaySound: isShown,
  });
});

test('has no push token in a build without a project id', async () => {
  Constants.expoConfig = {};

  expect(await provider.getPushToken()).toBeNull();
});

test.each(['ERR_NOTIFICATIONS_NETWORK_ERROR', 'ERR_NOTIFICATIONS_SERVER_ERROR'])(
  'passes on %s, so that registration is retried',
  async (code) => {
    Constants.expoConfig = { extra: { eas: { projectId: 'project' } } };
    Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(createCodedError(code));

    await expect(provider.getPushToken()).rejects.toMatchObject({ code });
  },
);

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  provider.onTap(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  provider.onTap(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);

  expect(listener.mock.calls).toEqual([[target]]);
});
