import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { expect, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import { readSuccessBody } from '../../support/http-client';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  postStatus,
} from '../../support/incident-fixtures';
import { notifyOfAlert } from '../../support/notification-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const villageCodes = server.context.province.villages.map(({ code }) => code);

function getInbox(user, query = '') {
  return readSuccessBody(user.get(`/me/notifications${query}`));
}

function putReadMark(user, lastReadId) {
  return readSuccessBody(user.put('/me/notifications/read-mark', { lastReadId }));
}

test("lists status changes and the village's alerts together, newest first", async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  const alertId = await notifyOfAlert(server, [citizen.villageCode]);
  await postStatus(dispatcher, incident, 'acknowledged');

  const { items } = await getInbox(citizen);

  expect(items).toMatchObject([{ status: 'acknowledged' }, { alertId }, { status: 'submitted' }]);
});

test('omits alerts from before the account was created', async () => {
  await notifyOfAlert(server, villageCodes);
  server.clock.advance(MINUTE_MS);

  expect((await getInbox(await server.createCitizen())).items).toEqual([]);
});

test('omits the notifications of a former role', async () => {
  const { unit } = await createDispatchedIncident(server);

  await server.database.updateTable('users').set({ role: 'citizen' }).execute();

  expect((await getInbox(unit.crew)).items).toEqual([]);
});

test('lists only what follows afterId', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  const [submitted] = (await getInbox(citizen)).items;
  await postStatus(dispatcher, incident, 'acknowledged');

  const { items } = await getInbox(citizen, `?afterId=${submitted.id}`);

  expect(items).toMatchObject([{ status: 'acknowledged' }]);
});

test('does not move the read mark back', async () => {
  const { citizen } = await createSubmittedIncident(server);
  const [submitted] = (await getInbox(citizen)).items;
  await putReadMark(citizen, submitted.id);

  await putReadMark(citizen, '0');

  expect((await getInbox(citizen)).lastReadId).toBe(submitted.id);
});

test('does not let a read mark cover future notifications', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await putReadMark(citizen, '999999999999');

  await postStatus(dispatcher, incident, 'acknowledged');

  const { items, lastReadId } = await getInbox(citizen);
  expect(Number(items[0].id)).toBeGreaterThan(Number(lastReadId));
});

test("sends an alert for every village to a resident's socket", async () => {
  const citizen = await server.createCitizen({ villageCode: villageCodes.at(-1) });
  const { getEvents } = await connectSocket(server, citizen);

  const alertId = await notifyOfAlert(server, villageCodes);

  await expect.poll(() => getEvents('notification')).toMatchObject([{ notification: { alertId } }]);
});
