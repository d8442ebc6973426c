import {
  CONNECTION_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
  POLLING_INTERVAL_MS,
  SILENCE_TIMEOUT_MS,
} from '@dispatch/mobile/src/services/realtime-client';
import { expect, test, vi } from 'vitest';
import { startConnectedPhone, waitForConnectionState } from '../support/outbox-fixtures';
import { advanceTime, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function startPausedPhone() {
  const citizen = await server.createCitizen();
  return { citizen, phone: await startConnectedPhone(server, citizen, { areTimersPaused: true }) };
}

function runLocationCallback(phone, elapsedMs) {
  advanceTime(elapsedMs);
  return phone.services.locationReporter.handleFixes([]);
}

function observeRefetches(phone) {
  const listener = vi.fn();
  phone.services.realtime.onRefetchNeeded(listener);
  return listener;
}

test('gives up a socket that has gone silent', async () => {
  const { phone } = await startPausedPhone();

  await runLocationCallback(phone, SILENCE_TIMEOUT_MS);

  expect(phone.services.realtime.store.getState()).toBe('disconnected');
});

test('keeps a socket that receives heartbeats', async () => {
  const { citizen, phone } = await startPausedPhone();
  advanceTime(SILENCE_TIMEOUT_MS / 2);
  const heartbeat = new Promise((resolve) => phone.services.realtime.onEvent(resolve));
  server.context.eventBus.publish([
    { type: 'event', audience: { userIds: [citizen.id] }, event: { type: 'heartbeat' } },
  ]);
  await heartbeat;

  await runLocationCallback(phone, SILENCE_TIMEOUT_MS / 2);

  expect(phone.services.realtime.store.getState()).toBe('connected');
});

test('replaces a socket that never opens', async () => {
  const state = { areTimersPaused: true, isSocketBlocked: true };
  const phone = startTestPhone(server, await server.createCitizen(), state);
  await runLocationCallback(phone, CONNECTION_TIMEOUT_MS);
  phone.setState({ isSocketBlocked: false });

  await runLocationCallback(phone, MAX_RECONNECT_DELAY_MS);

  await waitForConnectionState(phone, 'connected');
});

test('still reconnects within the maximum delay after 20 failures', async () => {
  const state = { areTimersPaused: true, isSocketBlocked: true };
  const phone = startTestPhone(server, await server.createCitizen(), state);
  const openSocket = vi.spyOn(phone.device.network, 'openSocket');

  for (let failureCount = 0; failureCount < 20; failureCount++) {
    await runLocationCallback(phone, CONNECTION_TIMEOUT_MS);
    await runLocationCallback(phone, MAX_RECONNECT_DELAY_MS);
  }

  expect(openSocket).toHaveBeenCalledTimes(20);
});

test('polls at the polling interval while the socket is down', async () => {
  const { phone } = await startPausedPhone();
  const refetch = observeRefetches(phone);
  phone.setState({ isAirplaneMode: true });

  for (let step = 0; step < 6; step++) await runLocationCallback(phone, POLLING_INTERVAL_MS / 2);

  expect(refetch).toHaveBeenCalledTimes(3);
});

test('does not poll while the socket is up', async () => {
  const { phone } = await startPausedPhone();
  const refetch = observeRefetches(phone);

  await runLocationCallback(phone, 2 * POLLING_INTERVAL_MS);

  expect(refetch).not.toHaveBeenCalled();
});

test('requests a refetch on a return to the foreground', async () => {
  const { phone } = await startPausedPhone();
  const refetch = observeRefetches(phone);
  phone.setState({ isForeground: false });

  phone.setState({ isForeground: true });

  expect(refetch).toHaveBeenCalledOnce();
});

test('ends the session when its token is revoked', async () => {
  const { citizen, phone } = await startPausedPhone();

  await server.database.deleteFrom('sessions').execute();
  server.context.eventBus.publish([{ type: 'close_sockets', selector: { userId: citizen.id } }]);

  await expect.poll(() => phone.services.session.store.getState()).toBeNull();
});

test('reconnects when the server closes the socket of a valid token', async () => {
  const { citizen, phone } = await startPausedPhone();
  server.context.eventBus.publish([{ type: 'close_sockets', selector: { userId: citizen.id } }]);
  await waitForConnectionState(phone, 'disconnected');

  await runLocationCallback(phone, MAX_RECONNECT_DELAY_MS);

  await waitForConnectionState(phone, 'connected');
});
