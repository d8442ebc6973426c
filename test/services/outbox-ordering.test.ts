import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { expect, test } from 'vitest';
import { getIncident, submitSos } from '../support/incident-fixtures';
import {
  answerWithStatus500,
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
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function startFaultyPhone(pathPattern, fault) {
  const citizen = await server.createCitizen();
  const phone = await startConnectedPhone(server, citizen, {
    areTimersPaused: true,
    position: null,
  });
  const attempts = injectFault(phone, pathPattern, fault);
  return { citizen, phone, outbox: phone.services.outbox, attempts };
}

async function deliverQueuedWrites(phone) {
  await phone.services.outbox.waitUntilIdle();
  removeFault(phone);
  await runNextRetry(phone);
}

test('sends an SOS while a note is stalled', async () => {
  const { citizen, phone, outbox } = await startFaultyPhone(/notes$/, stallRequest);
  const incident = await submitSos(citizen);
  outbox.enqueue({ kind: 'note', incidentId: incident.id, text: 'Blue gate' });

  const requestId = sendSos(phone.services);

  await expect.poll(() => getOutboxRequest(phone, requestId).status).toBe('sent');
});

test('sends later writes while one write always gets status 500, and keeps that write', async () => {
  const { citizen, outbox } = await startFaultyPhone(/notes$/, (request) =>
    request.body.text === 'Failing' ? answerWithStatus500() : request.forwardRequest(),
  );
  const incident = await submitSos(citizen);

  outbox.enqueue({ kind: 'note', incidentId: incident.id, text: 'Failing' });
  outbox.enqueue({ kind: 'note', incidentId: incident.id, text: 'Later' });
  await outbox.waitUntilIdle();

  expect((await getIncident(citizen, incident)).updates.at(-1).text).toBe('Later');
  expect(outbox.store.getState().entries).toMatchObject([{ text: 'Failing' }]);
});

test('tries again at once for a write that is queued during a failing attempt', async () => {
  let failAttempt;
  const { citizen, phone, outbox, attempts } = await startFaultyPhone(
    /notes$/,
    () => new Promise((_resolve, reject) => (failAttempt = reject)),
  );
  const incident = await submitSos(citizen);
  outbox.enqueue({ kind: 'note', incidentId: incident.id, text: 'First' });
  await expect.poll(() => attempts).toHaveLength(1);
  removeFault(phone);

  outbox.enqueue({ kind: 'note', incidentId: incident.id, text: 'Second' });
  failAttempt(new TypeError('Network request failed'));
  await outbox.waitUntilIdle();

  const { updates } = await getIncident(citizen, incident);
  expect(updates.slice(-2)).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
});

test('sends only the newest queued SOS, with the time of the first', async () => {
  const { citizen, phone, outbox } = await startFaultyPhone(/./, dropRequest);
  const requestedAt = new Date(Date.now() - 5 * MINUTE_MS).toISOString();
  const { townCenter, hospital } = DEMO_LOCATIONS;
  outbox.enqueue({ kind: 'incident', body: { type: 'unspecified', ...townCenter, requestedAt } });
  outbox.enqueue({ kind: 'incident', body: { type: 'unspecified', ...hospital } });

  await deliverQueuedWrites(phone);

  const [incident] = await listOwnIncidents(citizen);
  expect(await getIncident(citizen, incident)).toMatchObject({
    ...hospital,
    requestedAt,
    updates: [{ status: 'submitted' }],
  });
});

test("keeps a queued report's text when an SOS is queued after it", async () => {
  const { citizen, phone, outbox } = await startFaultyPhone(/./, dropRequest);
  const report = { type: 'fire', description: 'Two children inside' };
  outbox.enqueue({ kind: 'incident', body: report });
  sendSos(phone.services);

  await deliverQueuedWrites(phone);

  expect(await listOwnIncidents(citizen)).toMatchObject([report]);
});

test('keeps an SOS under 1 kB after 30 taps without a connection', async () => {
  const { outbox, attempts } = await startFaultyPhone(/./, dropRequest);
  const body = {
    type: 'unspecified',
    ...DEMO_LOCATIONS.townCenter,
    requestedAt: new Date().toISOString(),
  };

  for (let tapCount = 0; tapCount < 30; tapCount++) outbox.enqueue({ kind: 'incident', body });
  await outbox.waitUntilIdle();

  expect(JSON.stringify(attempts.at(-1).body).length).toBeLessThan(1000);
});

test('cancels a superseded SOS that had reached the server', async () => {
  const { citizen, phone, outbox } = await startFaultyPhone(/./, dropResponse);
  sendSos(phone.services);
  await outbox.waitUntilIdle();
  injectFault(phone, /./, dropRequest);

  outbox.cancelIncidentRequest(sendSos(phone.services));
  await deliverQueuedWrites(phone);

  expect(await listOwnIncidents(citizen)).toMatchObject([{ status: 'cancelled' }]);
});

test('opens nothing when a superseded SOS arrives after the incident was withdrawn', async () => {
  const { citizen, phone, outbox, attempts } = await startFaultyPhone(/./, dropRequest);
  sendSos(phone.services);
  await outbox.waitUntilIdle();
  const requestId = sendSos(phone.services);
  await deliverQueuedWrites(phone);
  outbox.enqueue({ kind: 'withdrawal', incidentId: getOutboxRequest(phone, requestId).incidentId });
  await waitForEmptyOutbox(phone);

  await attempts[0].forwardRequest();

  expect(await listOwnIncidents(citizen)).toMatchObject([{ status: 'cancelled' }]);
});

test('keeps the incident open when a withdrawal arrives after a newer SOS', async () => {
  const { citizen, phone, outbox, attempts } = await startFaultyPhone(/withdrawal$/, stallRequest);
  const incident = await submitSos(citizen);
  outbox.enqueue({ kind: 'withdrawal', incidentId: incident.id });
  await expect.poll(() => attempts).toHaveLength(1);
  sendSos(phone.services);
  await waitForEmptyOutbox(phone);

  await attempts[0].forwardRequest();

  expect(await listOwnIncidents(citizen)).toMatchObject([{ status: 'submitted' }]);
});

test.each([
  ['fire', 'unspecified'],
  ['unspecified', 'fire'],
])(
  'keeps the incident open when cancelling a %s request restores a withdrawal that precedes a %s request',
  async (cancelledType, activeType) => {
    const { citizen, phone, outbox } = await startFaultyPhone(/./, dropRequest);
    const incident = await submitSos(citizen);
    outbox.enqueue({ kind: 'withdrawal', incidentId: incident.id });
    const requestId = outbox.enqueue({ kind: 'incident', body: { type: cancelledType } });
    outbox.enqueue({ kind: 'incident', body: { type: activeType } });

    outbox.cancelIncidentRequest(requestId);
    await deliverQueuedWrites(phone);

    expect(await listOwnIncidents(citizen)).toMatchObject([{ status: 'submitted' }]);
  },
);
