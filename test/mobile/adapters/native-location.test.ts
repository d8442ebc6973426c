import { setImmediate } from 'node:timers/promises';
import {
  createNativeLocation,
  Location,
  NOTIFICATION,
  provider,
  TaskManager,
} from '../support/location-mocks';
import { createCodedError, waitForWarning } from '../support/native-errors';

async function runTask(body) {
  const handleFixes = jest.fn();
  provider.defineBackgroundTask(handleFixes);
  await TaskManager.defineTask.mock.lastCall[1](body);
  return handleFixes.mock.lastCall[0];
}

afterEach(provider.stopBackgroundUpdates);

test('converts the speed to km/h', async () => {
  expect(await runTask({ data: { locations: [createNativeLocation()] } })).toMatchObject([
    { lat: 9.78, lng: 125.49, speedKph: 36, headingDeg: 90 },
  ]);
});

test('still calls the handler when the task reports an error, so that due work runs', async () => {
  expect(await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } })).toEqual([]);
});

test('requests fixes from a stationary phone, without automatic pauses', async () => {
  await provider.startBackgroundUpdates(NOTIFICATION);

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    timeInterval: 5000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Title' },
  });
});

test.each([
  [true, 1],
  [false, 0],
])('stops a task only if it is registered (%s)', async (isRegistered, expectedCallCount) => {
  TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(isRegistered);

  await provider.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test('reports a denial without a further prompt as blocked', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    canAskAgain: false,
  });

  expect(await provider.getPermission()).toBe('blocked');
});

test('reports that location services are off', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect((await provider.getSettings()).isEnabled).toBe(false);
});

test('removes a watch that is stopped before it has started', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });

  provider.watchPosition(jest.fn())();
  await setImmediate();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('logs a rejected watch instead of throwing', async () => {
  const error = createCodedError('ERR_LOCATION_UNAUTHORIZED');
  Location.watchPositionAsync.mockRejectedValueOnce(error);
  const warning = waitForWarning();

  provider.watchPosition(jest.fn());

  expect(await warning).toContain(error);
});
