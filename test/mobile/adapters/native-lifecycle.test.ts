import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { nativeLifecycle } from '../../../mobile/src/adapters/native-lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in app state %s, is in the foreground: %s', (state, expected) => {
  AppState.currentState = state;

  expect(nativeLifecycle.isForeground()).toBe(expected);
});

test('reports no change for the inactive state of iOS', () => {
  const changes = [];
  nativeLifecycle.onForegroundChange((isForeground) => changes.push(isForeground));

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.calls[0][1]);

  expect(changes).toEqual([false, true]);
});

test('intercepts the Back button, which only Android has', () => {
  const listener = jest.fn();
  nativeLifecycle.interceptBackPress(listener);

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(listener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
