import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../services/device';

// Where the system does not report reachability (iOS), NetInfo would poll a Google address for it.
NetInfo.configure({ reachabilityShouldRun: () => false });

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
    // NetInfo also reports the initial state and each change of signal strength.
    return NetInfo.addEventListener((state) => {
      const hasChanged =
        previous && (state.isConnected !== previous.isConnected || state.type !== previous.type);
      previous = state;
      if (hasChanged) listener(state.isConnected !== false);
    });
  },
};
