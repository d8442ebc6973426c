import type { NotificationTarget, SystemNotification } from '@dispatch/common/api/notifications';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { PermissionState, Unsubscribe } from '@dispatch/mobile/src/services/device';
import type { MediaFile } from '@dispatch/mobile/src/services/media/media-device';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEMO_LOCATIONS } from '../demo-province/demo-locations';

/** The conditions that a fake phone is in, and what the app has asked of it. Plain JSON. */
export interface PhoneState {
  isAirplaneMode: boolean;
  /** A new socket neither opens nor closes, as behind a proxy that drops the upgrade. */
  isSocketBlocked: boolean;
  isForeground: boolean;
  areTimersPaused: boolean;
  /** Every write to the private and the public storage throws. */
  isDiskFull: boolean;
  notificationPermission: PermissionState;
  /** Null for a build without remote push. */
  pushToken: string | null;
  shownNotifications: SystemNotification[];
  /** Set this to tap a notification. The app clears it. */
  tappedNotification: NotificationTarget | null;
  keepAwakeCount: number;
  activeAlarmCount: number;
  locationPermission: PermissionState;
  isLocationEnabled: boolean;
  isLocationPrecise: boolean;
  /** What the user answers when the system asks for a permission. */
  permissionPromptAnswer: PermissionState;
  /** Null while the receiver has no fix. */
  position: Coordinates | null;
  accuracyM: number;
  isBackgroundLocationRunning: boolean;
  openedUrls: string[];
  cameraPermission: PermissionState;
  libraryPermission: PermissionState;
  /** The camera then never returns, as when Android terminates the app behind it. */
  isCameraLeftOpen: boolean;
  /** What the back camera and the library show. The front camera always shows a selfie. */
  cameraSubject: 'incident' | 'id_card';
  /** What the user selects in the library; empty to cancel. An item can claim any size or duration. */
  librarySelection: (Pick<MediaFile, 'kind'> & Partial<MediaFile>)[];
  /** Holds every upload part of the way through. */
  isUploadStalled: boolean;
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(overrides: Partial<PhoneState> = {}): PhoneStore {
  return createStore<PhoneState>(() => ({
    isAirplaneMode: false,
    isSocketBlocked: false,
    isForeground: true,
    areTimersPaused: false,
    isDiskFull: false,
    notificationPermission: 'granted',
    pushToken: null,
    shownNotifications: [],
    tappedNotification: null,
    keepAwakeCount: 0,
    activeAlarmCount: 0,
    locationPermission: 'granted',
    isLocationEnabled: true,
    isLocationPrecise: true,
    permissionPromptAnswer: 'granted',
    position: DEMO_LOCATIONS.townCenter,
    accuracyM: 8,
    isBackgroundLocationRunning: false,
    openedUrls: [],
    cameraPermission: 'granted',
    libraryPermission: 'granted',
    isCameraLeftOpen: false,
    cameraSubject: 'incident',
    librarySelection: [{ kind: 'photo' }],
    isUploadStalled: false,
    ...overrides,
  }));
}

export function subscribeToField<Key extends keyof PhoneState>(
  phone: PhoneStore,
  key: Key,
  listener: (value: PhoneState[Key]) => void,
): Unsubscribe {
  return phone.subscribe((state, previous) => {
    if (state[key] !== previous[key]) listener(state[key]);
  });
}
