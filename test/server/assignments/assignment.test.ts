import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  postAssignment,
  postCrewStatus,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

test('tells the loser who took the unit when two dispatchers assign it concurrently', async () => {
  const unit = await server.createUnit();
  const names = ['Dispatcher A', 'Dispatcher B'];
  const dispatchers = await Promise.all(
    names.map((fullName) => server.createDispatcher({ fullName })),
  );
  const fixtures = await Promise.all(names.map(() => createSubmittedIncident(server)));

  const responses = await Promise.all(
    dispatchers.map((dispatcher, index) =>
      postAssignment(dispatcher, fixtures[index].incident, unit),
    ),
  );

  const winnerIndex = responses.findIndex((response) => response.status === 200);
  expect(responses[1 - winnerIndex]).toMatchObject({
    status: 409,
    body: {
      details: {
        dispatcherName: names[winnerIndex],
        incidentNumber: fixtures[winnerIndex].incident.number,
      },
    },
  });
});

test('returns 409 when the unit is off duty', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const unit = await server.createUnit({ isOnDuty: false });

  expect((await postAssignment(dispatcher, incident, unit)).body.code).toBe('unit_off_duty');
});

test('reports finding_unit without an ETA after the only unit is released', async () => {
  const { citizen, dispatcher, incident, unit, assignment } =
    await createDispatchedIncident(server);
  await postCrewStatus(unit.crew, assignment, 'en_route');

  await dispatcher.post(`/assignments/${assignment.id}/release`);

  expect(await getIncident(citizen, incident)).toMatchObject({
    status: 'en_route',
    progress: 'finding_unit',
    etaMinutes: null,
    unitId: null,
  });
});

test('suggests available units by suitable kind, then by ETA', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server, { type: 'fire' });
  await server.createUnit({ name: 'Ambulance', location: DEMO_LOCATIONS.townCenter });
  await server.createUnit({
    name: 'Far engine',
    kind: 'fire',
    location: DEMO_LOCATIONS.ruralVillage,
  });
  await server.createUnit({ name: 'Near engine', kind: 'fire' });
  await server.createUnit({ name: 'Off-duty engine', kind: 'fire', isOnDuty: false });

  const { body } = await dispatcher.get(`/incidents/${incident.id}/suggested-units`);

  expect(body.items.map(({ unit }) => unit.name)).toEqual([
    'Near engine',
    'Far engine',
    'Ambulance',
  ]);
});
