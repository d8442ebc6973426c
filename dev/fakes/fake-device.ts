import type { Device, Unsubscribe } from '@dispatch/mobile/src/services/device';
import { createFakeLocationProvider } from './fake-location-provider';
import { createFakeMediaFiles, createFakeMediaPicker, type FakeCamera } from './fake-media';
import { createFakeNetwork } from './fake-network';
import { createFakeNotificationProvider } from './fake-notification-provider';
import { createFakeStorage } from './fake-storage';
import { createFakeTimers } from './fake-timers';
import { type PhoneStore, subscribeToField } from './phone-state';

interface FakeDeviceOptions {
  phone: PhoneStore;
  /** The phone's disk. Pass the same object and `name` again to simulate a restart. */
  records: Record<string, string>;
  name: string;
  Socket: typeof WebSocket;
  /** Without it, picking a photo or video fails. */
  camera?: FakeCamera;
}

/** Returns a function that decrements the count again. */
function incrementCount(
  phone: PhoneStore,
  key: 'keepAwakeCount' | 'activeAlarmCount',
): Unsubscribe {
  phone.setState((state) => ({ [key]: state[key] + 1 }));
  return () => phone.setState((state) => ({ [key]: state[key] - 1 }));
}

export function createFakeDevice({
  phone,
  records,
  name,
  Socket,
  camera,
}: FakeDeviceOptions): Device {
  // Locks and alarms end with the process that started them.
  phone.setState({ keepAwakeCount: 0, activeAlarmCount: 0 });
  const keychain = createFakeStorage(records, `${name}/keychain/`);
  const mediaDisk = createFakeStorage(records, `${name}/media/`);
  const isDiskFull = (): boolean => phone.getState().isDiskFull;
  const network = createFakeNetwork(phone, Socket);
  const openUrl = async (url: string): Promise<void> =>
    phone.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  return {
    createId: () => crypto.randomUUID(),
    privateStorage: createFakeStorage(records, `${name}/private/`, isDiskFull),
    publicStorage: createFakeStorage(records, `${name}/public/`, isDiskFull),
    tokenStorage: {
      readToken: () => keychain.getString('token') ?? null,
      writeToken: (token) => keychain.set('token', token),
      deleteToken: async () => keychain.remove('token'),
    },
    network,
    lifecycle: {
      isForeground: () => phone.getState().isForeground,
      onForegroundChange: (listener) => subscribeToField(phone, 'isForeground', listener),
      interceptBackPress: () => () => undefined,
    },
    location: createFakeLocationProvider(phone),
    mediaPicker: createFakeMediaPicker(phone, mediaDisk, camera),
    mediaFiles: createFakeMediaFiles(phone, mediaDisk, network),
    launcher: {
      openUrl,
      openSettings: () => openUrl('app-settings:'),
      async shareCsv({ url, headers }) {
        const response = await network.fetch(url, { headers });
        if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
        await openUrl(URL.createObjectURL(await response.blob()));
      },
      composeSms: (number, text) => openUrl(`sms:${number}?body=${encodeURIComponent(text)}`),
    },
    notifications: createFakeNotificationProvider(phone),
    startTimer: createFakeTimers(phone),
    keepScreenAwake: () => incrementCount(phone, 'keepAwakeCount'),
    startAlarm: () => incrementCount(phone, 'activeAlarmCount'),
    playHaptic: () => undefined,
  };
}
