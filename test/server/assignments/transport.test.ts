import { getDistanceM, toCoordinates } from '@dispatch/common/domain/coordinates';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { createDispatchedIncident, getIncident } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const TOWN_HOSPITAL = { name: 'Town Hospital', ...DEMO_LOCATIONS.hospital };
const RURAL_HOSPITAL = { name: 'Rural Hospital', ...DEMO_LOCATIONS.ruralVillage };

function postTransport(unit, assignment, destination) {
  return unit.crew.post(`/assignments/${assignment.id}/status`, {
    status: 'transporting',
    destination,
  });
}

test('lists the nearest hospital by road first, with its route', async () => {
  const { unit, assignment } = await createDispatchedIncident(server);

  const [nearest] = (await unit.crew.get(`/assignments/${assignment.id}/hospitals`)).body.items;

  expect(getDistanceM(nearest.destination, DEMO_LOCATIONS.hospital)).toBeLessThan(100);
  expect(nearest.route.geometry.type).toBe('LineString');
});

test('tells the reporter the destination', async () => {
  const { citizen, incident, unit, assignment } = await createDispatchedIncident(server);

  await postTransport(unit, assignment, TOWN_HOSPITAL);

  expect((await getIncident(citizen, incident)).assignments[0].destination).toEqual(TOWN_HOSPITAL);
});

test('routes the unit to the destination', async () => {
  const { unit, assignment } = await createDispatchedIncident(server);
  await postTransport(unit, assignment, RURAL_HOSPITAL);

  const { geometry } = (await unit.crew.get(`/assignments/${assignment.id}/route`)).body;

  expect(getDistanceM(toCoordinates(geometry.coordinates.at(-1)), RURAL_HOSPITAL)).toBeLessThan(
    100,
  );
});

test('changes the destination during the transport', async () => {
  const { unit, assignment } = await createDispatchedIncident(server);
  await postTransport(unit, assignment, TOWN_HOSPITAL);

  const { body } = await postTransport(unit, assignment, RURAL_HOSPITAL);

  expect(body.destination).toEqual(RURAL_HOSPITAL);
});

test.each(['', '/hospitals', '/route'])(
  "returns 404 from /assignments/:id%s to another unit's crew",
  async (suffix) => {
    const { assignment } = await createDispatchedIncident(server);
    const otherUnit = await server.createUnit({ name: 'Rescue 1' });

    expect((await otherUnit.crew.get(`/assignments/${assignment.id}${suffix}`)).status).toBe(404);
  },
);
