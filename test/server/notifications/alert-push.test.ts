import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createSubmittedIncident, postAssignment } from '../../support/incident-fixtures';
import { setUpMockPushService } from '../../support/mock-push-service';
import { drainJobs, notifyOfAlert, registerPushToken } from '../../support/notification-fixtures';
import { setUpTestServer } from '../../support/test-server';

const pushService = await setUpMockPushService();
const server = await setUpTestServer({ dependencies: { pushGateway: pushService.gateway } });
const [villageCode, otherVillageCode] = server.context.province.villages.map(({ code }) => code);

function insertResidents(residentCount) {
  return sql`
    with residents as (
      insert into users (phone, village_code, created_at)
      select 'resident-' || number, ${villageCode}, now() from generate_series(1, ${residentCount}) number
      returning id
    )
    insert into sessions (token_hash, user_id, push_token, created_at, last_used_at)
    select uuid_send(id), id, 'ExponentPushToken[' || id || ']', now(), now() from residents
  `.execute(server.database);
}

async function pushAlert(status?) {
  await notifyOfAlert(server, [villageCode], status);
  await drainJobs(server, 'fan_out_alert');
  await drainJobs(server, 'send_alert_push');
  return pushService.messages.map(({ to }) => to);
}

test('pushes an alert once to each resident, in requests of at most 100', async () => {
  await insertResidents(250);
  const requestSizes = [];
  pushService.interceptRequest = (messages) => void requestSizes.push(messages.length);

  const pushTokens = await pushAlert();

  expect(new Set(pushTokens).size).toBe(250);
  expect(requestSizes.sort((first, second) => second - first)).toEqual([100, 100, 50]);
});

test.each([
  ['lives in another village', { villageCode: otherVillageCode }],
  ['turned alerts off', { villageCode, isAlertPushEnabled: false }],
])('pushes no alert to a citizen who %s', async (_description, overrides) => {
  await registerPushToken(await server.createCitizen(overrides));

  expect(await pushAlert()).toEqual([]);
});

test('pushes no alert that has been withdrawn meanwhile', async () => {
  await insertResidents(1);

  expect(await pushAlert('withdrawn')).toEqual([]);
});

test('reaches every resident when one token of another project fails a request', async () => {
  await insertResidents(3);
  const body = { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Several projects' }] };
  pushService.interceptRequest = (messages) => messages.length > 1 && { status: 400, body };

  expect(await pushAlert()).toHaveLength(3);
});

test("pushes an assignment while an alert's requests are stalled", async () => {
  await insertResidents(450);
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const unit = await server.createUnit();
  await registerPushToken(unit.crew);
  const stalledRequests = [];
  onTestFinished(() => stalledRequests.forEach((release) => release({ status: 503, body: {} })));
  pushService.interceptRequest = (messages) =>
    messages[0].channelId === 'alerts-1' && new Promise((resolve) => stalledRequests.push(resolve));
  await notifyOfAlert(server, [villageCode]);
  await expect.poll(() => stalledRequests).toHaveLength(5);

  await postAssignment(dispatcher, incident, unit);

  await expect
    .poll(() => pushService.messages, { timeout: 5000 })
    .toMatchObject([{ title: 'New assignment' }]);
});
