import { LocationManager } from '@maplibre/maplibre-react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Unsubscribe } from '../services/device';
import { STATIONARY_INTERVAL_MS } from '../services/location/fix-sampling';
import type {
  Fix,
  LocationProvider,
  LocationSettings,
} from '../services/location/location-provider';
import { MAX_LAST_KNOWN_AGE_MS } from '../services/location/best-fix';
import { createBackgroundLocation } from './native-background-location';
import { toFix } from './native-fix';
import { toPermissionState } from './permission-state';

async function getSettings(): Promise<LocationSettings> {
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  return {
    isEnabled: await Location.hasServicesEnabledAsync(),
    isPrecise: android?.accuracy === 'fine' || ios?.accuracy === 'full',
    hasBatteryOptimization: Platform.OS === 'android',
  };
}

/**
 * Without Google Play services expo-location starts silently and delivers nothing. MapLibre reads
 * Android's own providers, so its fixes are used while expo-location has none.
 */
function watchPosition(listener: (fix: Fix) => void): Unsubscribe {
  let lastPrimaryTimestamp = 0;
  const subscription = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
    (location) => {
      lastPrimaryTimestamp = location.timestamp;
      listener(toFix(location));
    },
  ).catch((error: Error) => console.warn('watchPositionAsync failed', error));

  function handleFallbackLocation(location: Location.LocationObject): void {
    // addListener replays the last position that it saw, whatever its age.
    if (location.timestamp < Date.now() - MAX_LAST_KNOWN_AGE_MS) return;
    if (location.timestamp > lastPrimaryTimestamp + STATIONARY_INTERVAL_MS)
      listener(toFix(location));
  }
  if (Platform.OS === 'android') LocationManager.addListener(handleFallbackLocation);

  return () => {
    if (Platform.OS === 'android') LocationManager.removeListener(handleFallbackLocation);
    void subscription.then((started) => started?.remove());
  };
}

export const nativeLocationProvider: LocationProvider = {
  ...createBackgroundLocation(),
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  getSettings,
  // iOS has no public link to its location switch.
  requestServices: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  async getLastKnownFix(maxAgeMs) {
    // This rejects when the permission has just been withdrawn.
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }).catch(
      () => null,
    );
    return location && toFix(location);
  },
  watchPosition,
  getNavigationUrl: ({ lat, lng }) =>
    Platform.OS === 'android'
      ? `geo:${lat},${lng}?q=${lat},${lng}`
      : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
};
