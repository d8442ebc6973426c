import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { Unsubscribe } from '@dispatch/mobile/src/services/device';
import type {
  Fix,
  LocationProvider,
} from '@dispatch/mobile/src/services/location/location-provider';
import { type PhoneStore, subscribeToField } from './phone-state';

const FIX_INTERVAL_MS = 5 * SECOND_MS;

export function createFakeLocationProvider(phone: PhoneStore): LocationProvider {
  function createFix(): Fix | null {
    const { position, accuracyM, locationPermission, isLocationEnabled } = phone.getState();
    if (!position || !isLocationEnabled || locationPermission !== 'granted') return null;
    const { lat, lng } = position;
    return {
      lat,
      lng,
      accuracyM,
      headingDeg: null,
      speedKph: null,
      isMocked: false,
      recordedAt: new Date().toISOString(),
    };
  }

  function watchPosition(listener: (fix: Fix) => void): Unsubscribe {
    function emitFix(): void {
      const fix = createFix();
      if (fix) listener(fix);
    }
    emitFix();
    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    const unsubscribe = subscribeToField(phone, 'position', emitFix);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return {
    getPermission: async () => phone.getState().locationPermission,
    async requestPermission() {
      const { locationPermission, permissionPromptAnswer } = phone.getState();
      if (locationPermission === 'granted' || locationPermission === 'blocked')
        return locationPermission;
      phone.setState({ locationPermission: permissionPromptAnswer });
      return permissionPromptAnswer;
    },
    getSettings: async () => ({
      isEnabled: phone.getState().isLocationEnabled,
      isPrecise: phone.getState().isLocationPrecise,
      hasBatteryOptimization: true,
    }),
    requestServices: async () => phone.setState({ isLocationEnabled: true }),
    getNavigationUrl: ({ lat, lng }) => `geo:${lat},${lng}`,
    getLastKnownFix: async () => createFix(),
    watchPosition,
    defineBackgroundTask(handleFixes) {
      let stopWatch: Unsubscribe | undefined;
      subscribeToField(phone, 'isBackgroundLocationRunning', (isRunning) => {
        stopWatch?.();
        stopWatch = isRunning ? watchPosition((fix) => void handleFixes([fix])) : undefined;
      });
    },
    async startBackgroundUpdates() {
      const { isForeground, isLocationEnabled, locationPermission } = phone.getState();
      if (!isForeground || locationPermission !== 'granted') {
        throw new Error('Background updates require the foreground and the location permission');
      }
      // With the location switch off, Android reports success and never delivers a fix.
      phone.setState({ isBackgroundLocationRunning: isLocationEnabled });
    },
    stopBackgroundUpdates: async () => phone.setState({ isBackgroundLocationRunning: false }),
  };
}
