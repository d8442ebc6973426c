import { DAY_MS } from '@dispatch/common/domain/durations';
import { deleteExpiredSessionsTask } from '@dispatch/server/features/auth/session-service';
import { expect, test, vi } from 'vitest';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  postAssignment,
  postStatus,
} from '../../support/incident-fixtures';
import { setUpMockPushService } from '../../support/mock-push-service';
import { drainJobs, registerPushToken } from '../../support/notification-fixtures';
import { setUpTestServer } from '../../support/test-server';

const pushService = await setUpMockPushService();
const server = await setUpTestServer({ dependencies: { pushGateway: pushService.gateway } });
const OUTAGE = { status: 503, body: {} };

async function createPushedIncident() {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  const pushToken = await registerPushToken(citizen);
  const acknowledgeIncident = () => postStatus(dispatcher, incident, 'acknowledged');
  return { citizen, dispatcher, incident, pushToken, acknowledgeIncident };
}

/** Acknowledges the incident, and resolves once its push has failed for the first time. */
async function failFirstPush() {
  const fixture = await createPushedIncident();
  let hasFailed = false;
  pushService.interceptRequest = () => {
    hasFailed = true;
    return OUTAGE;
  };
  expect((await fixture.acknowledgeIncident()).status).toBe(200);
  await expect.poll(() => hasFailed).toBe(true);
  return fixture;
}

async function endOutage() {
  pushService.interceptRequest = undefined;
  await drainJobs(server, 'send_push');
}

function listPushTokens() {
  return server.database
    .selectFrom('sessions')
    .select('pushToken')
    .where('pushToken', 'is not', null)
    .execute();
}

function updateUser(user, changes) {
  return server.database.updateTable('users').set(changes).where('id', '=', user.id).execute();
}

test("pushes a status change in the user's language, with ids and no personal data", async () => {
  const { citizen, incident, pushToken, acknowledgeIncident } = await createPushedIncident();
  await updateUser(citizen, { language: 'fil' });

  await acknowledgeIncident();

  const tag = `incident_status/${incident.id}`;
  await expect
    .poll(() => pushService.messages)
    .toEqual([
      {
        to: pushToken,
        title: 'Nakita na ng dispatcher ang kahilingan mo',
        body: 'Buksan ang kahilingan para sa detalye.',
        data: { target: { kind: 'incident_status', incidentId: incident.id, alertId: null } },
        channelId: 'updates-1',
        sound: 'default',
        tag,
        collapseId: tag,
        priority: 'high',
        interruptionLevel: 'time-sensitive',
        ttl: 10_800,
      },
    ]);
});

test('pushes an assignment with the alarm sound although every toggle is off', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const unit = await server.createUnit();
  await updateUser(unit.crew, { isIncidentPushEnabled: false, isAlertPushEnabled: false });
  await registerPushToken(unit.crew);

  await postAssignment(dispatcher, incident, unit);

  await expect
    .poll(() => pushService.messages)
    .toMatchObject([{ channelId: 'alarms-1', sound: 'alarm.wav' }]);
});

test('sends a push once the push service is back', async () => {
  await failFirstPush();

  await endOutage();

  expect(pushService.messages).toHaveLength(1);
});

test('does not retry a status that a newer one has replaced', async () => {
  const { dispatcher, incident } = await failFirstPush();
  await postStatus(dispatcher, incident, 'resolved', 'referred');

  await endOutage();

  expect(pushService.messages).toMatchObject([{ title: 'Your request is closed' }]);
});

test.each([
  ['signed out', (citizen) => citizen.delete('/auth/session')],
  ['has another role', (citizen) => updateUser(citizen, { role: 'responder' })],
  ['turned updates off', (citizen) => updateUser(citizen, { isIncidentPushEnabled: false })],
])('sends no pending push to a user who %s', async (_name, changeUser) => {
  const { citizen } = await failFirstPush();
  await changeUser(citizen);

  await endOutage();

  expect(pushService.messages).toEqual([]);
});

test("stops a user's pushes to a phone on which someone else has signed in", async () => {
  const { pushToken, acknowledgeIncident } = await createPushedIncident();
  await registerPushToken(await server.createCitizen(), pushToken);

  await acknowledgeIncident();

  await drainJobs(server, 'send_push');
  expect(pushService.messages).toEqual([]);
});

test.each(['ticketErrors', 'receiptErrors'])(
  'deletes a token that is DeviceNotRegistered in %s',
  async (errorSource) => {
    const { pushToken, acknowledgeIncident } = await createPushedIncident();
    pushService[errorSource][pushToken] = 'DeviceNotRegistered';

    await acknowledgeIncident();

    await drainJobs(server, 'send_push', 'check_push_receipts');
    expect(await listPushTokens()).toEqual([]);
  },
);

test('sends a push again after MessageRateExceeded', async () => {
  const { pushToken, acknowledgeIncident } = await createPushedIncident();
  pushService.ticketErrors[pushToken] = 'MessageRateExceeded';
  await acknowledgeIncident();
  await expect.poll(() => pushService.messages).toHaveLength(1);
  pushService.ticketErrors = {};

  await drainJobs(server, 'send_push');

  expect(pushService.messages).toHaveLength(2);
});

test('returns 400 for a token that is not an Expo push token', async () => {
  const citizen = await server.createCitizen();

  const response = await citizen.put('/me/push-token', { pushToken: 'not-a-token' });

  expect(response.status).toBe(400);
});

test('does not retry assignment_ended after the unit is assigned to the same incident again', async () => {
  const { dispatcher, incident, unit, assignment } = await createDispatchedIncident(server);
  await drainJobs(server, 'send_push');
  pushService.interceptRequest = vi.fn(() => OUTAGE);
  await registerPushToken(unit.crew);
  await dispatcher.post(`/assignments/${assignment.id}/release`);
  await expect.poll(() => pushService.interceptRequest).toHaveBeenCalled();
  await postAssignment(dispatcher, incident, unit);

  await endOutage();

  expect(pushService.messages).toMatchObject([{ title: 'New assignment' }]);
});

test("deletes the push token of an expired staff session, and keeps an idle citizen's", async () => {
  const pushToken = await registerPushToken(await server.createCitizen());
  await registerPushToken(await server.createDispatcher());
  server.clock.advance(31 * DAY_MS);

  await deleteExpiredSessionsTask.run(server.context);

  expect(await listPushTokens()).toEqual([{ pushToken }]);
});

test('accepts one push token from several sessions concurrently', async () => {
  const citizens = await Promise.all(Array.from({ length: 8 }, () => server.createCitizen()));
  const body = { pushToken: 'ExponentPushToken[shared]' };

  const responses = await Promise.all(citizens.map((user) => user.put('/me/push-token', body)));

  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
});
