import type { Network } from '@dispatch/mobile/src/services/device';
import { type PhoneStore, subscribeToField } from './phone-state';

/** The real network, cut off while the phone is in airplane mode. */
export function createFakeNetwork(phone: PhoneStore, Socket: typeof WebSocket): Network {
  return {
    async fetch(input, init) {
      if (phone.getState().isAirplaneMode) throw new TypeError('Network request failed');
      return fetch(input, init);
    },
    openSocket(url, { onOpen, onMessage, onClose }) {
      if (phone.getState().isAirplaneMode) {
        const timer = setTimeout(onClose);
        return { send: () => undefined, close: () => clearTimeout(timer) };
      }
      if (phone.getState().isSocketBlocked)
        return { send: () => undefined, close: () => undefined };
      const socket = new Socket(url);
      const unsubscribe = subscribeToField(phone, 'isAirplaneMode', (isAirplaneMode) => {
        if (isAirplaneMode) socket.close();
      });
      socket.addEventListener('open', onOpen);
      socket.addEventListener('message', (event) => onMessage(event.data));
      socket.addEventListener('error', unsubscribe);
      socket.addEventListener('close', unsubscribe);
      socket.addEventListener('close', (event) => onClose(event.code));
      return socket;
    },
    onConnectionChange: (listener) =>
      subscribeToField(phone, 'isAirplaneMode', (isAirplaneMode) => listener(!isAirplaneMode)),
  };
}
