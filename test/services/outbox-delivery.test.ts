import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { REQUEST_TIMEOUT_MS } from '@dispatch/mobile/src/services/api/api-client';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { expect, test } from 'vitest';
import { postStatus } from '../support/incident-fixtures';
import {
  answerAsCaptivePortal,
  dropRequest,
  dropResponse,
  injectFault,
  removeFault,
  stallRequest,
} from '../support/network-faults';
import {
  getOutboxRequest,
  listOwnIncidents,
  runNextRetry,
  startConnectedPhone,
  waitForEmptyOutbox,
} from '../support/outbox-fixtures';
import { advanceTime, createSession } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function sendSosWithFault(fault, state?) {
  const citizen = await server.createCitizen();
  const phone = await startConnectedPhone(server, citizen, state);
  const attempts = injectFault(phone, /^\/incidents$/, fault);
  const requestId = sendSos(phone.services);
  await expect.poll(() => attempts).toHaveLength(1);
  return { citizen, phone, attempts, requestId };
}

async function queueFailedSos(fault = dropRequest, state?) {
  const result = await sendSosWithFault(fault, state);
  await result.phone.services.outbox.waitUntilIdle();
  return result;
}

test('creates one incident when the response is lost and the app restarts four times', async () => {
  const { citizen, phone, attempts } = await queueFailedSos(dropResponse);

  for (let restartCount = 0; restartCount < 4; restartCount++) {
    phone.restart();
    await phone.services.outbox.waitUntilIdle();
  }
  removeFault(phone);
  await runNextRetry(phone);

  await waitForEmptyOutbox(phone);
  expect(attempts.length).toBeGreaterThanOrEqual(5);
  expect(await listOwnIncidents(citizen)).toHaveLength(1);
});

test('creates no new incident when the retry arrives after its cancellation', async () => {
  const { citizen, phone } = await queueFailedSos(dropResponse);
  const [incident] = await listOwnIncidents(citizen);
  await postStatus(citizen, incident, 'cancelled');

  removeFault(phone);
  phone.restart();

  await waitForEmptyOutbox(phone);
  expect(await listOwnIncidents(citizen)).toMatchObject([{ status: 'cancelled' }]);
});

test.each([
  ['before the request leaves', stallRequest],
  ['after a failed attempt', dropRequest],
  ['before the response arrives', ({ forwardRequest }) => forwardRequest().then(stallRequest)],
])('delivers an SOS with its original time when the app is terminated %s', async (_step, fault) => {
  const { citizen, phone, attempts } = await sendSosWithFault(fault);

  phone.terminateApp();
  removeFault(phone);
  advanceTime(10 * MINUTE_MS);
  phone.restart();

  await waitForEmptyOutbox(phone);
  const { requestedAt } = attempts[0].body;
  expect(await listOwnIncidents(citizen)).toMatchObject([{ requestedAt }]);
});

test('delivers an SOS when the app is terminated in the tick that queued it', async () => {
  const citizen = await server.createCitizen();
  const phone = await startConnectedPhone(server, citizen);
  injectFault(phone, /^\/incidents$/, stallRequest);

  sendSos(phone.services);
  phone.terminateApp();
  removeFault(phone);
  phone.restart();

  await expect.poll(() => listOwnIncidents(citizen)).toHaveLength(1);
});

test('still knows the incident of a delivered request after a restart', async () => {
  const { citizen, phone, requestId } = await sendSosWithFault(({ forwardRequest }) =>
    forwardRequest(),
  );
  await waitForEmptyOutbox(phone);

  phone.restart();

  const [incident] = await listOwnIncidents(citizen);
  expect(getOutboxRequest(phone, requestId)).toEqual({ status: 'sent', incidentId: incident.id });
});

test.each([
  ['a DNS failure', dropRequest],
  ['a connection that never answers', stallRequest],
  ["a captive portal's page", answerAsCaptivePortal],
])('keeps an SOS queued and retries it after %s', async (_name, fault) => {
  const { phone, attempts, requestId } = await sendSosWithFault(fault);

  advanceTime(REQUEST_TIMEOUT_MS);
  await phone.services.runDueWork();
  advanceTime(15 * SECOND_MS - REQUEST_TIMEOUT_MS);
  void phone.services.runDueWork();

  await expect.poll(() => attempts).toHaveLength(2);
  expect(getOutboxRequest(phone, requestId).status).toBe('queued');
});

test('makes no second attempt before the retry interval has passed', async () => {
  const { phone, attempts } = await queueFailedSos();

  advanceTime(10 * SECOND_MS);
  await phone.services.runDueWork();

  expect(attempts).toHaveLength(1);
});

test.each([
  ['the network returns', { isAirplaneMode: true }, { isAirplaneMode: false }],
  ['the app returns to the foreground', { isForeground: false }, { isForeground: true }],
])('retries without a timer when %s', async (_name, stateBefore, stateAfter) => {
  const { citizen, phone } = await queueFailedSos(dropRequest, { areTimersPaused: true });
  phone.setState(stateBefore);
  removeFault(phone);

  phone.setState(stateAfter);

  await expect.poll(() => listOwnIncidents(citizen)).toHaveLength(1);
});

test('sends an SOS at once when the location provider never resolves', async () => {
  const citizen = await server.createCitizen();
  const phone = await startConnectedPhone(server, citizen, {
    position: null,
    areTimersPaused: true,
  });
  Object.assign(phone.device.location, {
    getLastKnownFix: stallRequest,
    startBackgroundUpdates: stallRequest,
  });
  phone.services.positionWatcher.startWatching();

  sendSos(phone.services);

  await expect
    .poll(() => listOwnIncidents(citizen))
    .toMatchObject([{ locationSource: 'village_centroid' }]);
});

test('delivers a stalled SOS from location callbacks alone while timers are paused', async () => {
  const { citizen, phone } = await sendSosWithFault(stallRequest, { areTimersPaused: true });
  await expect.poll(() => phone.getState().isBackgroundLocationRunning).toBe(true);
  phone.setState({ isForeground: false });
  removeFault(phone);

  for (let callbackCount = 0; callbackCount < 4; callbackCount++) {
    advanceTime(5 * SECOND_MS);
    const fix = await phone.device.location.getLastKnownFix();
    await Promise.race([phone.services.locationReporter.handleFixes([fix]), setImmediate()]);
  }

  await expect.poll(() => listOwnIncidents(citizen)).toHaveLength(1);
});

test("does not send one account's queued SOS for the next account", async () => {
  const { phone } = await queueFailedSos();
  await phone.services.session.expireSession();
  removeFault(phone);
  const otherCitizen = await server.createCitizen();

  phone.services.session.startSession(createSession(otherCitizen));
  await runNextRetry(phone);

  expect(await listOwnIncidents(otherCitizen)).toEqual([]);
});
