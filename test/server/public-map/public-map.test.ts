import { getDistanceM } from '@dispatch/common/domain/coordinates';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { readSuccessBody } from '../../support/http-client';
import { createSubmittedIncident, postStatus, submitSos } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

async function listPublicIncidents(viewer?) {
  const client = viewer ?? (await server.createCitizen({ verification: 'unverified' }));
  return (await readSuccessBody(client.get('/map/incidents'))).items;
}

function updateIncident(incident, values) {
  return server.database
    .updateTable('incidents')
    .set(values)
    .where('id', '=', incident.id)
    .execute();
}

test('shows an unverified citizen only the id, type, position and time', async () => {
  await createSubmittedIncident(server, {
    type: 'fire',
    description: 'Blue gate',
    peopleAffected: 4,
  });

  expect(await listPublicIncidents()).toEqual([
    {
      id: expect.any(String),
      type: 'fire',
      lat: expect.any(Number),
      lng: expect.any(Number),
      reportedAt: expect.any(String),
    },
  ]);
});

test('shows two incidents 100 m apart in one cell at the same position', async () => {
  await createSubmittedIncident(server);
  const [{ lat, lng }] = await listPublicIncidents();

  await createSubmittedIncident(server, { lat: lat + 0.0009, lng });

  expect(await listPublicIncidents()).toMatchObject([
    { lat, lng },
    { lat, lng },
  ]);
});

test('shows a position near the exact one', async () => {
  await createSubmittedIncident(server);

  const [incident] = await listPublicIncidents();

  expect(getDistanceM(incident, DEMO_LOCATIONS.townCenter)).toBeLessThan(355);
});

test('rounds the time down to a quarter of an hour', async () => {
  server.clock.setTime(new Date('2030-01-08T01:44:31Z'));
  await createSubmittedIncident(server);

  expect(await listPublicIncidents()).toMatchObject([{ reportedAt: '2030-01-08T01:30:00.000Z' }]);
});

test('gives an id that opens no incident', async () => {
  const { dispatcher } = await createSubmittedIncident(server);
  const [{ id }] = await listPublicIncidents();

  expect((await dispatcher.get(`/incidents/${id}`)).status).toBe(404);
});

test('orders incidents by their random id', async () => {
  for (let index = 0; index < 8; index++) await submitSos(await server.createCitizen());

  const ids = (await listPublicIncidents()).map((incident) => incident.id);

  expect(ids).toEqual([...ids].sort());
});

test('omits a closed incident', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);

  await postStatus(citizen, incident, 'cancelled');

  expect(await listPublicIncidents()).toEqual([]);
});

test('omits a hidden incident', async () => {
  const { incident } = await createSubmittedIncident(server);

  await updateIncident(incident, { isHidden: true });

  expect(await listPublicIncidents()).toEqual([]);
});

test('omits a linked report', async () => {
  const primary = await submitSos(await server.createCitizen(), { type: 'disaster' });
  const duplicate = await submitSos(await server.createCitizen());

  await updateIncident(duplicate, { primaryIncidentId: primary.id });

  expect(await listPublicIncidents()).toMatchObject([{ type: 'disaster' }]);
});

test("omits the viewer's own incident", async () => {
  const { citizen } = await createSubmittedIncident(server);

  expect(await listPublicIncidents(citizen)).toEqual([]);
});

test('returns 401 when signed out', async () => {
  expect((await server.anonymous.get('/map/incidents')).status).toBe(401);
});
