import { createCircleArea } from '@dispatch/common/domain/alert-area';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { beforeEach, expect, test } from 'vitest';
import { listActiveAlerts, saveAlert } from '../../support/alert-fixtures';
import { connectSocket } from '../../support/event-socket';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
let dispatcher;
beforeEach(async () => {
  dispatcher = await server.createDispatcher();
});

async function connectResident(location) {
  const villageCode = server.context.province.findVillage(location).code;
  const resident = await server.createCitizen({ villageCode });
  return { ...resident, ...(await connectSocket(server, resident)) };
}

/** Each save sends alerts_changed after its notification, so no notification is still in flight. */
async function listNotifications(resident, saveCount) {
  await expect.poll(() => resident.getEvents('alerts_changed')).toHaveLength(saveCount);
  return resident.getEvents('notification').map((event) => event.notification);
}

test('notifies a resident whose village a new alert touches', async () => {
  const resident = await connectResident(DEMO_LOCATIONS.townCenter);

  const alert = await saveAlert(dispatcher);

  expect(await listNotifications(resident, 1)).toMatchObject([
    { kind: 'alert', alertId: alert.id },
  ]);
});

test("puts a new alert in a resident's inbox", async () => {
  const resident = await connectResident(DEMO_LOCATIONS.townCenter);

  const alert = await saveAlert(dispatcher);

  expect((await resident.get('/me/notifications')).body.items).toMatchObject([
    { alertId: alert.id },
  ]);
});

test('does not notify a resident of another village', async () => {
  const resident = await connectResident(DEMO_LOCATIONS.ruralVillage);

  await saveAlert(dispatcher);

  expect(await listNotifications(resident, 1)).toEqual([]);
});

test.each([
  ['townCenter', true],
  ['ruralVillage', false],
])('sets isHomeAffected for a resident of %s to %s', async (locationName, isHomeAffected) => {
  const resident = await connectResident(DEMO_LOCATIONS[locationName]);

  await saveAlert(dispatcher);

  expect(await listActiveAlerts(resident)).toMatchObject([{ isHomeAffected }]);
});

test('notifies once when a draft is saved and then published', async () => {
  const resident = await connectResident(DEMO_LOCATIONS.townCenter);
  const draft = await saveAlert(dispatcher, { isDraft: true });

  await saveAlert(dispatcher, draft);

  expect(await listNotifications(resident, 1)).toHaveLength(1);
});

test('does not notify again when the text is edited', async () => {
  const resident = await connectResident(DEMO_LOCATIONS.townCenter);
  const alert = await saveAlert(dispatcher);

  await saveAlert(dispatcher, { ...alert, body: 'The bridge is closed.' });

  expect(await listNotifications(resident, 2)).toHaveLength(1);
});

test('notifies again when the severity is raised', async () => {
  const resident = await connectResident(DEMO_LOCATIONS.townCenter);
  const alert = await saveAlert(dispatcher);

  await saveAlert(dispatcher, { ...alert, severity: 'critical' });

  expect(await listNotifications(resident, 2)).toHaveLength(2);
});

test('notifies a resident whose village an edit adds', async () => {
  const resident = await connectResident(DEMO_LOCATIONS.ruralVillage);
  const alert = await saveAlert(dispatcher);

  await saveAlert(dispatcher, { ...alert, ...createCircleArea(DEMO_LOCATIONS.townCenter, 20) });

  expect(await listNotifications(resident, 2)).toHaveLength(1);
});
