import { DAY_MS } from '@dispatch/common/domain/durations';
import { POLLING_INTERVAL_MS } from '@dispatch/mobile/src/services/realtime-client';
import { expect, test } from 'vitest';
import {
  createSubmittedIncident,
  postAssignment,
  postStatus,
  submitSos,
} from '../support/incident-fixtures';
import { startConnectedPhone } from '../support/outbox-fixtures';
import { advanceTime, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function startReporterPhone(overrides?) {
  const citizen = await server.createCitizen(overrides);
  const incident = await submitSos(citizen);
  const phone = await startConnectedPhone(server, citizen);
  phone.setState({ isForeground: false });
  return { citizen, incident, phone, dispatcher: await server.createDispatcher() };
}

function listTrayTitles(phone) {
  return phone.getState().shownNotifications.map(({ title }) => title);
}

function waitForInboxStatus(phone, expectedStatus) {
  return expect
    .poll(() => phone.services.inbox.store.getState().items[0]?.status)
    .toBe(expectedStatus);
}

test("shows a status change in the tray, in the app's language, while in the background", async () => {
  const { incident, phone, dispatcher } = await startReporterPhone();
  await phone.services.i18n.changeLanguage('ceb');

  await postStatus(dispatcher, incident, 'acknowledged');

  await expect
    .poll(() => phone.getState().shownNotifications)
    .toMatchObject([
      { title: 'Nakita na sa dispatcher ang imong hangyo', target: { incidentId: incident.id } },
    ]);
});

test('puts a muted status change in the inbox only', async () => {
  const { incident, phone, dispatcher } = await startReporterPhone({
    isIncidentPushEnabled: false,
  });

  await postStatus(dispatcher, incident, 'acknowledged');

  await waitForInboxStatus(phone, 'acknowledged');
  expect(listTrayTitles(phone)).toEqual([]);
});

test('sounds the alarm channel for an assignment although every toggle is off', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const unit = await server.createUnit();
  const crew = { ...unit.crew, isIncidentPushEnabled: false, isAlertPushEnabled: false };
  const phone = await startConnectedPhone(server, crew, { isForeground: false });

  await postAssignment(dispatcher, incident, unit);

  await expect
    .poll(() => phone.getState().shownNotifications)
    .toMatchObject([{ title: 'New assignment', channel: 'alarms' }]);
});

test('shows the newest status that it missed while the socket was down', async () => {
  const { incident, phone, dispatcher } = await startReporterPhone();
  phone.setState({ isAirplaneMode: true });
  await postStatus(dispatcher, incident, 'acknowledged');
  await postAssignment(dispatcher, incident, await server.createUnit());

  phone.setState({ isAirplaneMode: false });

  await expect.poll(() => listTrayTitles(phone)).toEqual(['A unit is getting ready']);
});

test('receives notifications by polling on a network that blocks sockets', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  const phone = startTestPhone(server, citizen, { isSocketBlocked: true, isForeground: false });
  await postStatus(dispatcher, incident, 'acknowledged');

  advanceTime(POLLING_INTERVAL_MS);
  await phone.services.runDueWork();

  await expect.poll(() => listTrayTitles(phone)).toEqual(['A dispatcher has seen your request']);
});

test('puts a notification that it missed a day ago in the inbox only', async () => {
  const { incident, phone, dispatcher } = await startReporterPhone();
  phone.setState({ isAirplaneMode: true });
  await postStatus(dispatcher, incident, 'acknowledged');
  const createdAt = new Date(Date.now() - DAY_MS);
  await server.database.updateTable('notifications').set({ createdAt }).execute();

  phone.setState({ isAirplaneMode: false });

  await waitForInboxStatus(phone, 'acknowledged');
  expect(listTrayTitles(phone)).toEqual([]);
});

test('sends a read mark that was set offline once the network returns', async () => {
  const { citizen, phone } = await startReporterPhone();
  const [notification] = phone.services.inbox.store.getState().items;
  phone.setState({ isAirplaneMode: true });
  phone.services.inbox.markAllRead();
  phone.restart();

  phone.setState({ isAirplaneMode: false });

  await expect
    .poll(async () => (await citizen.get('/me/notifications')).body.lastReadId)
    .toBe(notification.id);
});

test('empties the tray and the inbox at sign-out', async () => {
  const { incident, phone, dispatcher } = await startReporterPhone();
  await postStatus(dispatcher, incident, 'acknowledged');
  await expect.poll(() => listTrayTitles(phone)).toHaveLength(1);

  await phone.services.account.signOut();

  expect(listTrayTitles(phone)).toEqual([]);
  expect(phone.services.inbox.store.getState().items).toEqual([]);
});

test('registers the push token once the network is available', async () => {
  const pushToken = 'ExponentPushToken[phone-1]';
  const phone = startTestPhone(server, await server.createCitizen(), {
    pushToken,
    isAirplaneMode: true,
  });

  phone.setState({ isAirplaneMode: false });

  await expect
    .poll(() => server.database.selectFrom('sessions').select('pushToken').execute())
    .toEqual([{ pushToken }]);
});
