import { HOUR_MS } from '@dispatch/common/domain/durations';
import { Linking } from 'react-native';
import {
  createNativeLocation,
  Location,
  LocationManager,
  NOTIFICATION,
  provider,
} from '../support/location-mocks';
import { createCodedError } from '../support/native-errors';

function startWatch() {
  const listener = jest.fn();
  provider.watchPosition(listener);
  return {
    listener,
    emitPlayServicesFix: Location.watchPositionAsync.mock.lastCall[1],
    emitSystemFix: LocationManager.addListener.mock.lastCall[0],
  };
}

test("uses the system's provider on a phone without Google Play services", () => {
  const { listener, emitSystemFix } = startWatch();

  emitSystemFix(createNativeLocation());

  expect(listener.mock.calls).toMatchObject([[{ lat: 9.78 }]]);
});

test("ignores the system's provider while Google Play services deliver", () => {
  const { listener, emitPlayServicesFix, emitSystemFix } = startWatch();
  emitPlayServicesFix(createNativeLocation());

  emitSystemFix(createNativeLocation());

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores an old position that MapLibre replays', () => {
  const { listener, emitSystemFix } = startWatch();

  emitSystemFix(createNativeLocation({}, HOUR_MS));

  expect(listener).not.toHaveBeenCalled();
});

test('flags a mocked fix', () => {
  const { listener, emitPlayServicesFix } = startWatch();

  emitPlayServicesFix({ ...createNativeLocation(), mocked: true });

  expect(listener.mock.lastCall[0].isMocked).toBe(true);
});

test.each([
  ['fine', true],
  ['coarse', false],
])('reads accuracy %s as isPrecise %s', async (accuracy, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'granted',
    android: { accuracy },
  });

  expect((await provider.getSettings()).isPrecise).toBe(expected);
});

test('has no last known fix after the permission is withdrawn', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValueOnce(
    createCodedError('ERR_LOCATION_UNAUTHORIZED'),
  );

  expect(await provider.getLastKnownFix(HOUR_MS)).toBeNull();
});

test('rejects a start from the background', async () => {
  const error = createCodedError('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED');
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(error);

  await expect(provider.startBackgroundUpdates(NOTIFICATION)).rejects.toBe(error);
});

test("opens the system's location switch", async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValueOnce();

  await provider.requestServices();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('navigates with a geo URI, which any maps app accepts', () => {
  expect(provider.getNavigationUrl({ lat: 9.78, lng: 125.49 })).toBe(
    'geo:9.78,125.49?q=9.78,125.49',
  );
});
