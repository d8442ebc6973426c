import NetInfo from '@react-native-community/netinfo';
import { nativeNetwork } from '../../../mobile/src/adapters/native-network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const NONE = { type: 'none', isConnected: false };
const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true, isInternetReachable: true };
const SUSPENDED = { ...CELLULAR, isInternetReachable: false };

test.each([
  ['the initial state', [WIFI], []],
  ['a change of signal strength', [WIFI, { ...WIFI, details: { strength: 20 } }], []],
  ['a loss and a return', [WIFI, NONE, WIFI], [false, true]],
  ['a switch to mobile data', [WIFI, CELLULAR], [true]],
  ['mobile data that is suspended and resumes', [CELLULAR, SUSPENDED, CELLULAR], [true]],
  ['an unknown state', [NONE, { type: 'unknown', isConnected: null }], [true]],
])('reports the connection changes for %s', (_name, states, expectedChanges) => {
  const changes = [];
  nativeNetwork.onConnectionChange((isConnected) => changes.push(isConnected));

  states.forEach(NetInfo.addEventListener.mock.calls[0][0]);

  expect(changes).toEqual(expectedChanges);
});

test("passes on a socket's close code", () => {
  globalThis.WebSocket = jest.fn();
  const onClose = jest.fn();
  const socket = nativeNetwork.openSocket('ws://127.0.0.1/events', { onClose });

  socket.onclose({ code: 4401 });

  expect(onClose).toHaveBeenCalledWith(4401);
});
