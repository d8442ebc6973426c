import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../services/device';

// Where the system does not report reachability (iOS), NetInfo would poll a Google address for it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** NetInfo also reports each change of signal strength. */
function hasConnectionChanged(previous: NetInfoState, state: NetInfoState): boolean {
  // Android stays connected through a dead zone or a 2G call, and changes only this field.
  const hasResumed = previous.isInternetReachable === false && state.isInternetReachable === true;
  return hasResumed || state.isConnected !== previous.isConnected || state.type !== previous.type;
}

export const nativeNetwork: Network = {
  fetch: (input, init) => fetch(input, init),
  openSocket(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = onOpen;
    socket.onmessage = (event) => onMessage(event.data);
    socket.onclose = (event) => onClose(event.code);
    return socket;
  },
  onConnectionChange(listener) {
    let previous: NetInfoState | undefined;
    // The first call carries the initial state.
    return NetInfo.addEventListener((state) => {
      const hasChanged = previous && hasConnectionChanged(previous, state);
      previous = state;
      if (hasChanged) listener(state.isConnected !== false);
    });
  },
};
