import { createCircleArea } from '@dispatch/common/domain/alert-area';
import { createDemoProvinceData } from '@dispatch/dev/demo-province/create-demo-province';
import { createProvince } from '@dispatch/server/province/province';
import { expect, test } from 'vitest';
import { listActiveAlerts, saveAlert } from '../../support/alert-fixtures';
import { listInbox } from '../../support/dispatch-fixtures';
import { createHttpClient } from '../../support/http-client';
import { getIncident, submitSos } from '../../support/incident-fixtures';
import { startSecondServer } from '../../support/second-server';
import { setUpTestServer } from '../../support/test-server';

const NO_POSITION = { lat: null, lng: null };

const server = await setUpTestServer();
const [droppedVillage] = server.context.province.villages;

/** Resolves to a client of a server whose province data lacks `droppedVillage`. */
async function connectAfterReimport(user) {
  const data = createDemoProvinceData();
  const villages = data.villages.filter(({ village }) => village.code !== droppedVillage.code);
  const { url } = await startSecondServer(server, createProvince({ ...data, villages }));
  return createHttpClient(url, user.token);
}

test('no longer lists a village that a re-import dropped', async () => {
  const client = await connectAfterReimport(await server.createCitizen());

  const { body } = await client.get('/villages');

  expect(body.items).toEqual(server.context.province.villages.slice(1));
});

test("locates an SOS without a position at the centroid of the user's dropped village", async () => {
  const { code, lat, lng, name } = droppedVillage;
  const client = await connectAfterReimport(await server.createCitizen({ villageCode: code }));

  expect(await submitSos(client, NO_POSITION)).toMatchObject({ lat, lng, village: { name } });
});

test('serves an incident in a dropped village unchanged', async () => {
  const citizen = await server.createCitizen({ villageCode: droppedVillage.code });
  const expectedIncident = await getIncident(citizen, await submitSos(citizen, NO_POSITION));

  const client = await connectAfterReimport(citizen);

  expect(await getIncident(client, expectedIncident)).toEqual(expectedIncident);
});

test("notifies a dropped village's resident of an alert around its centroid", async () => {
  const citizen = await server.createCitizen({ villageCode: droppedVillage.code });
  const dispatcher = await connectAfterReimport(await server.createDispatcher());

  const alert = await saveAlert(dispatcher, createCircleArea(droppedVillage, 2));

  expect(await listInbox(citizen)).toMatchObject([{ alertId: alert.id }]);
});

test("marks an alert around a dropped village's centroid as affecting its resident", async () => {
  const citizen = await server.createCitizen({ villageCode: droppedVillage.code });
  const dispatcher = await connectAfterReimport(await server.createDispatcher());

  await saveAlert(dispatcher, createCircleArea(droppedVillage, 2));

  expect(await listActiveAlerts(citizen)).toMatchObject([{ isHomeAffected: true }]);
});

test("does not notify a dropped village's resident of a distant alert", async () => {
  const citizen = await server.createCitizen({ villageCode: droppedVillage.code });
  const dispatcher = await connectAfterReimport(await server.createDispatcher());

  await saveAlert(dispatcher, createCircleArea(server.context.province.villages.at(-1), 1));

  expect(await listInbox(citizen)).toEqual([]);
});
