import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import {
  createSubmittedIncident,
  postAssignment,
  postPosition,
} from '../../support/incident-fixtures';
import { getCrewState } from '../../support/location-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

function createBoat() {
  return server.createUnit({ name: 'Sea Rescue 1', kind: 'boat' });
}

async function assignBoat() {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const boat = await createBoat();
  return { boat, assignment: (await postAssignment(dispatcher, incident, boat)).body };
}

test.each([
  ['islandWithoutRoads', ['boat', 'ambulance']],
  ['townCenter', ['ambulance', 'boat']],
])('ranks units for an SOS at %s as %j', async (locationName, expectedKinds) => {
  const { dispatcher, incident } = await createSubmittedIncident(
    server,
    DEMO_LOCATIONS[locationName],
  );
  await Promise.all([server.createUnit(), createBoat()]);

  const { body } = await dispatcher.get(`/incidents/${incident.id}/suggested-units`);

  expect(body.items.map(({ unit }) => unit.kind)).toEqual(expectedKinds);
});

test("estimates a boat's arrival in a straight line although a road connects", async () => {
  const { boat } = await assignBoat();

  await postPosition(boat, DEMO_LOCATIONS.ruralVillage);

  expect((await getCrewState(boat)).assignment.estimate.etaSource).toBe('straight_line');
});

test('draws no road route for a boat', async () => {
  const { boat, assignment } = await assignBoat();

  expect((await boat.crew.get(`/assignments/${assignment.id}/route`)).body.geometry).toBeNull();
});
