import { HOUR_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import {
  createNativeLocation,
  Location,
  LocationManager,
  NOTIFICATION,
  provider,
} from '../support/location-mocks';
import { createCodedError } from '../support/native-errors';

const handleFixes = jest.fn();
provider.defineBackgroundTask(handleFixes);
jest.useFakeTimers();
afterEach(provider.stopBackgroundUpdates);

test('reads a speed and heading of -1 as unknown', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(
    createNativeLocation({ speed: -1, heading: -1 }),
  );

  expect(await provider.getLastKnownFix(HOUR_MS)).toMatchObject({
    speedKph: null,
    headingDeg: null,
  });
});

test.each([
  ['full', true],
  ['reduced', false],
])('reads accuracy %s as isPrecise %s', async (accuracy, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'granted',
    ios: { accuracy },
  });

  expect((await provider.getSettings()).isPrecise).toBe(expected);
});

test('polls a fix every 30 s while sharing', async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce(createNativeLocation());
  await provider.startBackgroundUpdates(NOTIFICATION);

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(handleFixes.mock.lastCall).toMatchObject([[{ lat: 9.78 }]]);
});

test('runs due work when the polled fix never arrives', async () => {
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  await provider.startBackgroundUpdates(NOTIFICATION);

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(handleFixes.mock.calls).toEqual([[[]]]);
});

test('stops polling when sharing stops after a restart', async () => {
  await provider.startBackgroundUpdates(NOTIFICATION);
  await provider.startBackgroundUpdates(NOTIFICATION);

  await provider.stopBackgroundUpdates();

  expect(jest.getTimerCount()).toBe(0);
});

test('rejects a start, and does not poll, while location services are off', async () => {
  const error = createCodedError('ERR_LOCATION_SERVICES_DISABLED');
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(error);

  await expect(provider.startBackgroundUpdates(NOTIFICATION)).rejects.toBe(error);
  expect(jest.getTimerCount()).toBe(0);
});

test("does not start MapLibre's provider", () => {
  provider.watchPosition(jest.fn());

  expect(LocationManager.addListener).not.toHaveBeenCalled();
});

test('navigates with driving directions in Apple Maps', () => {
  expect(provider.getNavigationUrl({ lat: 9.78, lng: 125.49 })).toBe(
    'https://maps.apple.com/?daddr=9.78,125.49&dirflg=d',
  );
});
