import { randomUUID } from 'node:crypto';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import {
  createSubmittedIncident,
  postAssignment,
  postStatus,
} from '../../support/incident-fixtures';
import { getRoute } from '../../support/road-closure-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

test.each(['unspecified', 'fire'])(
  'creates a %s incident from only requestId and type',
  async (type) => {
    const citizen = await server.createCitizen();

    const { body } = await citizen.post('/incidents', { requestId: randomUUID(), type });

    expect(body).toMatchObject({
      reporterId: citizen.id,
      type,
      status: 'submitted',
      lat: expect.any(Number),
      lng: expect.any(Number),
      unitId: null,
      etaMinutes: null,
    });
  },
);

test('moves an incident along the whole chain from only unitId and status', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const unit = await server.createUnit();
  await postAssignment(dispatcher, incident, unit);
  const expectedStatuses = ['en_route', 'on_scene', 'transporting', 'resolved'];

  const statuses = [];
  for (const status of expectedStatuses) {
    statuses.push((await postStatus(unit.crew, incident, status)).body.status);
  }

  expect(statuses).toEqual(expectedStatuses);
});

test('lists a village with exactly its documented fields', async () => {
  const { body } = await server.anonymous.get('/villages');

  expect(Object.keys(body.items[0]).sort()).toEqual(['code', 'lat', 'lng', 'municipality', 'name']);
});

test('returns a route with exactly its documented fields', async () => {
  const dispatcher = await server.createDispatcher();
  const { hospital, townCenter } = DEMO_LOCATIONS;

  expect(await getRoute(dispatcher, hospital, townCenter)).toEqual({
    distanceM: expect.any(Number),
    etaMinutes: expect.any(Number),
    etaSource: 'road',
    hasRoadRoute: true,
    geometry: { type: 'LineString', coordinates: expect.any(Array) },
  });
});
