import { DAY_MS, HOUR_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import {
  createDemoProvince,
  createDemoProvinceData,
} from '@dispatch/dev/demo-province/create-demo-province';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { createProvince } from '@dispatch/server/province/province';
import { pointToLineDistance } from '@turf/turf';
import { expect, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import { createHttpClient } from '../../support/http-client';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
} from '../../support/incident-fixtures';
import {
  closeRoad,
  getMiddleVertex,
  getRoute,
  postClosure,
} from '../../support/road-closure-fixtures';
import { startSecondServer } from '../../support/second-server';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { hospital, townCenter, ruralVillage, islandWithoutRoads } = DEMO_LOCATIONS;
const openRoute = server.context.province.findRoute(hospital, townCenter);
const highwayPoint = getMiddleVertex(openRoute);

async function getRouteDistanceM(user) {
  return (await getRoute(user, hospital, townCenter)).distanceM;
}

async function getLiveEtaMinutes(citizen, incident) {
  return (await getIncident(citizen, incident)).etaMinutes;
}

/** Starts another API on the same database, and resolves to a client of it for `user`. */
async function connectToSecondServer(user, province = createDemoProvince()) {
  const secondServer = await startSecondServer(server, province);
  return createHttpClient(secondServer.url, user.token);
}

test('lists a closure for citizens with its road and village', async () => {
  const { id } = await closeRoad(await server.createDispatcher(), highwayPoint);
  const citizen = await server.createCitizen();

  const { body } = await citizen.get('/road-closures');

  expect(body.items).toMatchObject([
    { id, reason: 'flood', roadName: 'National Highway', village: { municipality: 'Puerto Demo' } },
  ]);
});

test('routes around a closed road', async () => {
  const dispatcher = await server.createDispatcher();

  const { lat, lng } = await closeRoad(dispatcher, highwayPoint);

  const { geometry } = await getRoute(dispatcher, hospital, townCenter);
  expect(pointToLineDistance([lng, lat], geometry, { units: 'meters' })).toBeGreaterThan(1);
});

test('lengthens a live ETA without a new position', async () => {
  const { citizen, dispatcher, incident } = await createDispatchedIncident(server);

  await closeRoad(dispatcher, highwayPoint);

  expect(await getLiveEtaMinutes(citizen, incident)).toBeGreaterThan(openRoute.etaMinutes);
});

test('restores a live ETA when the road is reopened', async () => {
  const { citizen, dispatcher, incident } = await createDispatchedIncident(server);
  const closure = await closeRoad(dispatcher, highwayPoint);

  await dispatcher.delete(`/road-closures/${closure.id}`);

  expect(await getLiveEtaMinutes(citizen, incident)).toBe(openRoute.etaMinutes);
});

test('does not change an incident whose unit does not use the closed road', async () => {
  const { citizen, dispatcher, incident } = await createDispatchedIncident(server);
  const { updatedAt } = await getIncident(citizen, incident);
  server.clock.advance(SECOND_MS);

  await closeRoad(dispatcher, ruralVillage);

  expect(await getIncident(citizen, incident)).toMatchObject({ updatedAt });
});

test('estimates a suggested unit by its detour', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  await server.createUnit();
  await closeRoad(dispatcher, highwayPoint);

  const { body } = await dispatcher.get(`/incidents/${incident.id}/suggested-units`);

  expect(body.items[0].estimate.distanceM).toBeGreaterThan(openRoute.distanceM);
});

test('restores a live ETA when the closure expires by the server clock', async () => {
  const { citizen, dispatcher, incident } = await createDispatchedIncident(server);
  const closure = await closeRoad(dispatcher, highwayPoint);

  server.clock.setTime(new Date(closure.closedUntil));

  await expect.poll(() => getLiveEtaMinutes(citizen, incident)).toBe(openRoute.etaMinutes);
});

test('omits an expired closure from the list', async () => {
  const dispatcher = await server.createDispatcher();
  const closure = await closeRoad(dispatcher, highwayPoint);

  server.clock.setTime(new Date(closure.closedUntil));

  expect((await dispatcher.get('/road-closures')).body.items).toEqual([]);
});

test('sends an event to a citizen when a road closes', async () => {
  const { getEvents } = await connectSocket(server, await server.createCitizen());

  await closeRoad(await server.createDispatcher(), highwayPoint);

  await expect.poll(() => getEvents('road_closures_changed')).not.toEqual([]);
});

test('applies a closure in another running API process', async () => {
  const dispatcher = await server.createDispatcher();
  const secondClient = await connectToSecondServer(dispatcher);

  await closeRoad(dispatcher, highwayPoint);

  await expect.poll(() => getRouteDistanceM(secondClient)).toBeGreaterThan(openRoute.distanceM);
});

test('applies a closure after a start on re-imported data with other edge indexes', async () => {
  const dispatcher = await server.createDispatcher();
  await closeRoad(dispatcher, highwayPoint);
  const data = createDemoProvinceData();
  const province = createProvince({ ...data, roads: data.roads.toReversed() });

  const secondClient = await connectToSecondServer(dispatcher, province);

  expect(await getRouteDistanceM(secondClient)).toBeGreaterThan(openRoute.distanceM);
});

test('changes the existing closure when the same section is closed again', async () => {
  const dispatcher = await server.createDispatcher();
  const { id, lat, lng } = await closeRoad(dispatcher, highwayPoint);

  await closeRoad(dispatcher, { lat: lat + 0.00001, lng }, { reason: 'landslide' });

  const { body } = await dispatcher.get('/road-closures');
  expect(body.items).toMatchObject([{ id, reason: 'landslide' }]);
});

test('audits closing and reopening', async () => {
  const dispatcher = await server.createDispatcher();

  const { id } = await closeRoad(dispatcher, highwayPoint);
  await dispatcher.delete(`/road-closures/${id}`);

  const entries = await server.database
    .selectFrom('auditEntries')
    .selectAll()
    .orderBy('action')
    .execute();
  expect(entries).toMatchObject([
    { action: 'road.closed', actorId: dispatcher.id, subjectId: id },
    { action: 'road.reopened', actorId: dispatcher.id, subjectId: id },
  ]);
});

test.each([
  ['an end in the past', { closedUntil: new Date(Date.now() - HOUR_MS) }, 'closedUntil'],
  ['an end after 90 days', { closedUntil: new Date(Date.now() + 91 * DAY_MS) }, 'closedUntil'],
  ['a point far from any road', islandWithoutRoads, 'lat'],
])('returns 400 for %s', async (_description, overrides, field) => {
  const response = await postClosure(await server.createDispatcher(), highwayPoint, overrides);

  expect(response).toMatchObject({ status: 400, body: { details: { field } } });
});

test('finds no road section for a tap far from any road', async () => {
  const dispatcher = await server.createDispatcher();

  const { body } = await dispatcher.get(`/roads/lookup?${new URLSearchParams(islandWithoutRoads)}`);

  expect(body).toEqual({ section: null });
});
