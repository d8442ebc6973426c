import { SECOND_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import {
  getIncident,
  postAssignment,
  postCrewStatus,
  postStatus,
} from '../support/incident-fixtures';
import { deliverFix, recordWrites, waitForLocationService } from '../support/location-fixtures';
import { advanceTime, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const { ruralVillage, townCenter } = DEMO_LOCATIONS;

function enqueueRequest(phone, overrides?) {
  return phone.services.outbox.enqueue({
    kind: 'incident',
    body: { type: 'unspecified', ...townCenter, ...overrides },
  });
}

/** The citizen has sent a request and locked the phone, which pauses its timers. */
async function sendRequest(overrides?) {
  const phone = startTestPhone(server, await server.createCitizen());
  enqueueRequest(phone, overrides);
  await phone.services.outbox.waitUntilIdle();
  phone.setState({ isForeground: false, areTimersPaused: true });
  const [{ incident }] = phone.services.outbox.store.getState().outcomes;
  return { phone, incident, dispatcher: await server.createDispatcher() };
}

/** The first callback may only join a check that an event started. */
async function runLocationCallbacks(phone) {
  for (let index = 0; index < 2; index++) {
    advanceTime(30 * SECOND_MS);
    await deliverFix(phone, ruralVillage);
  }
}

test('starts the service when an SOS is queued without signal', async () => {
  const phone = startTestPhone(server, await server.createCitizen(), { isAirplaneMode: true });

  enqueueRequest(phone);

  await waitForLocationService(phone, true);
});

test('stops the service when the countdown is cancelled', async () => {
  const phone = startTestPhone(server, await server.createCitizen());
  const endCountdown = phone.services.locationReporter.citizen.prepareSharing();
  await waitForLocationService(phone, true);

  endCountdown();

  await waitForLocationService(phone, false);
});

test('stops the service when a queued SOS is cancelled without signal', async () => {
  const phone = startTestPhone(server, await server.createCitizen(), { isAirplaneMode: true });
  const requestId = enqueueRequest(phone);
  await waitForLocationService(phone, true);

  phone.services.outbox.cancelIncidentRequest(requestId);

  await waitForLocationService(phone, false);
});

test('keeps the service running and transmits nothing before a unit is dispatched', async () => {
  const { phone, dispatcher, incident } = await sendRequest();
  await postStatus(dispatcher, incident, 'acknowledged');
  const writes = recordWrites(phone);

  await runLocationCallbacks(phone);

  expect(writes).toEqual([]);
  await waitForLocationService(phone, true);
});

test('shares the position from a locked phone once a unit is dispatched', async () => {
  const { phone, dispatcher, incident } = await sendRequest();
  await postAssignment(dispatcher, incident, await server.createUnit());

  await runLocationCallbacks(phone);

  expect((await getIncident(dispatcher, incident)).reporterPosition).toMatchObject(ruralVillage);
});

test('stops the service when the unit is on scene', async () => {
  const { phone, dispatcher, incident } = await sendRequest();
  const unit = await server.createUnit();
  const { body: assignment } = await postAssignment(dispatcher, incident, unit);
  await postCrewStatus(unit.crew, assignment, 'on_scene');

  await runLocationCallbacks(phone);

  await waitForLocationService(phone, false);
});

test('stops the service when the incident is closed', async () => {
  const { phone, dispatcher, incident } = await sendRequest();
  await postStatus(dispatcher, incident, 'resolved', 'referred');

  await runLocationCallbacks(phone);

  await waitForLocationService(phone, false);
});

test('never shares the position of someone who reports for another person', async () => {
  const { phone, dispatcher, incident } = await sendRequest({
    type: 'medical',
    isReporterAtScene: false,
    locationSource: 'manual',
  });
  expect(phone.getState().isBackgroundLocationRunning).toBe(false);
  await postAssignment(dispatcher, incident, await server.createUnit());
  const writes = recordWrites(phone);

  await runLocationCallbacks(phone);

  expect(writes).toEqual([]);
});
