import { createFakeDevice } from '@dispatch/dev/fakes/fake-device';
import { createPhoneStore } from '@dispatch/dev/fakes/phone-state';
import { createServices } from '@dispatch/mobile/src/services/create-services';
import { createSessionManager } from '@dispatch/mobile/src/services/session-manager';
import { serializeUser } from '@dispatch/server/features/users/user-serializer';
import { WebSocket } from 'undici';
import { onTestFinished, vi } from 'vitest';
import { createPhoto } from './generated-media';
import { stallRequest } from './network-faults';

async function createPhotoUri() {
  return `data:image/jpeg;base64,${(await createPhoto()).toString('base64')}`;
}

export function createSession(account) {
  return { token: account.token, user: serializeUser(account) };
}

/**
 * The app's real services on a fake phone, with no component mounted, until the test ends.
 * `store`, `records`, `device` and `services` are those of the latest launch. Assign
 * `interceptRequest({ method, path, body, forwardRequest })` to inject faults;
 * `forwardRequest()` reaches the server.
 */
export function startTestPhone(server, account?, state = {}) {
  const phone = {
    store: createPhoneStore(state),
    records: {},
    device: undefined,
    services: undefined,
    interceptRequest: undefined,
    setState: (changes) => phone.store.setState(changes),
    getState: () => phone.store.getState(),
    terminateApp,
    restart() {
      terminateApp();
      launchApp();
    },
  };

  const responses = [];

  /** A request that has left the phone arrives even if the phone aborts it or goes offline. */
  function sendToServer(url, init) {
    const response = globalThis.fetch(url, { ...init, signal: undefined });
    responses.push(response);
    return response;
  }

  function createDevice() {
    const { store, records } = phone;
    const device = createFakeDevice({
      phone: store,
      records,
      name: 'phone',
      Socket: WebSocket,
      camera: createPhotoUri,
    });
    const { fetch } = device.network;
    device.network.fetch = async (url, init) => {
      if (store !== phone.store) return stallRequest();
      if (store.getState().isAirplaneMode) return fetch(url, init);
      const forwardRequest = () => sendToServer(url, init);
      if (!phone.interceptRequest) return forwardRequest();
      return phone.interceptRequest({
        method: init.method,
        path: new URL(url).pathname,
        body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
        forwardRequest,
      });
    };
    return device;
  }

  function launchApp() {
    phone.device = createDevice();
    phone.services = createServices(server.url, phone.device);
  }

  /** The running services keep the old store and records, cut off from the network and timers. */
  function terminateApp() {
    const oldStore = phone.store;
    phone.store = createPhoneStore(oldStore.getState());
    phone.records = { ...phone.records };
    oldStore.setState({
      isAirplaneMode: true,
      areTimersPaused: true,
      isBackgroundLocationRunning: false,
    });
  }

  if (account) createSessionManager(createDevice()).startSession(createSession(account));
  launchApp();
  onTestFinished(async () => {
    terminateApp();
    // A write that is still running would collide with the next test's reset.
    await Promise.allSettled(responses);
  });
  return phone;
}

/** Moves the time of phones and server, and fires no timer: call `services.runDueWork()` for that. */
export function advanceTime(durationMs) {
  if (!vi.isFakeTimers()) {
    vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, advanceTimeDelta: 2 });
    onTestFinished(() => vi.useRealTimers());
  }
  vi.setSystemTime(Date.now() + durationMs);
}

export function listMediaFiles(phone) {
  return Object.keys(phone.records).filter((key) => key.includes('/media/'));
}
