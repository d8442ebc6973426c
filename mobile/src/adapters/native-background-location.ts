import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { MOVING_INTERVAL_MS, STATIONARY_INTERVAL_MS } from '../services/location/fix-sampling';
import type { Fix, LocationProvider } from '../services/location/location-provider';
import { toFix } from './native-fix';

const TASK_NAME = 'share-location';

type BackgroundLocation = Pick<
  LocationProvider,
  'defineBackgroundTask' | 'startBackgroundUpdates' | 'stopBackgroundUpdates'
>;

export function createBackgroundLocation(): BackgroundLocation {
  let handleFixes: (fixes: Fix[]) => Promise<void>;
  let stationaryTimer: ReturnType<typeof setInterval> | undefined;

  /** iOS ignores `timeInterval`, and may deliver nothing while the phone is stationary. */
  function pollPosition(): void {
    // getCurrentPositionAsync has no timeout, so due work does not wait for it.
    void handleFixes([]);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
      (location) => handleFixes([toFix(location)]),
      (error: Error) => console.warn('getCurrentPositionAsync failed', error),
    );
  }

  return {
    defineBackgroundTask(handler) {
      handleFixes = handler;
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        TASK_NAME,
        ({ data, error }) => handleFixes(error ? [] : data.locations.map(toFix)),
      );
    },
    async startBackgroundUpdates({ title, body }) {
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.High,
        timeInterval: MOVING_INTERVAL_MS,
        // Android's default distance filter delivers nothing while the phone is stationary.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body },
      });
      if (Platform.OS === 'ios')
        stationaryTimer ??= setInterval(pollPosition, STATIONARY_INTERVAL_MS);
    },
    async stopBackgroundUpdates() {
      clearInterval(stationaryTimer);
      stationaryTimer = undefined;
      // stopLocationUpdatesAsync rejects for a task that is not registered.
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
