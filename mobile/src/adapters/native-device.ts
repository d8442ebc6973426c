import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Device } from '../services/device';
import { deleteAndroidPickerFiles } from './android-picker-files';
import { startAlarm } from './native-alarm';
import { playHaptic } from './native-haptics';
import { keepScreenAwake } from './native-keep-awake';
import { nativeLauncher } from './native-launcher';
import { nativeLifecycle } from './native-lifecycle';
import { nativeLocationProvider } from './native-location';
import { createNativeMediaFiles } from './native-media-files';
import { nativeMediaPicker } from './native-media-picker';
import { nativeNetwork } from './native-network';
import { createNativeNotificationProvider } from './native-notifications';
import { nativeTokenStorage, openPrivateStorage, openPublicStorage } from './native-storage';

export function createNativeDevice(): Device {
  // The camera also saves its photo, which can be an ID, after Android has terminated the app.
  if (Platform.OS === 'android') deleteAndroidPickerFiles();
  return {
    createId: randomUUID,
    privateStorage: openPrivateStorage(),
    publicStorage: openPublicStorage(),
    tokenStorage: nativeTokenStorage,
    network: nativeNetwork,
    lifecycle: nativeLifecycle,
    location: nativeLocationProvider,
    mediaPicker: nativeMediaPicker,
    mediaFiles: createNativeMediaFiles(),
    launcher: nativeLauncher,
    notifications: createNativeNotificationProvider(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    keepScreenAwake,
    startAlarm,
    playHaptic,
  };
}
