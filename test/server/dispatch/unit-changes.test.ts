import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { countDownDispatcherEtasTask } from '@dispatch/server/features/dispatch/eta-service';
import { expect, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  postCrewStatus,
  postPosition,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

const putEta = (dispatcher, assignment, etaMinutes) =>
  dispatcher.put(`/assignments/${assignment.id}/eta`, { etaMinutes });

test('replaces a unit without an alarm', async () => {
  const { dispatcher, incident, assignment } = await createDispatchedIncident(server);
  const replacement = await server.createUnit({ name: 'Ambulance 3' });

  await dispatcher.post(`/incidents/${incident.id}/assignments`, {
    unitId: replacement.id,
    replacedAssignmentId: assignment.id,
  });

  expect(await getIncident(dispatcher, incident)).toMatchObject({
    assignments: [{ unitId: replacement.id }],
    triage: { unacknowledgedSince: null },
  });
});

test('highlights an incident whose only unit is released', async () => {
  const { dispatcher, incident, assignment } = await createDispatchedIncident(server);

  await dispatcher.post(`/assignments/${assignment.id}/release`);

  expect((await getIncident(dispatcher, incident)).triage).toMatchObject({
    attentionReason: 'unit_lost',
    unacknowledgedSince: expect.any(String),
  });
});

test('sends one unit when two dispatchers assign different units at the same moment', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const units = [await server.createUnit(), await server.createUnit({ name: 'Ambulance 3' })];

  const responses = await Promise.all(
    units.map(({ id }) =>
      dispatcher.post(`/incidents/${incident.id}/assignments`, {
        unitId: id,
        knownAssignmentIds: [],
      }),
    ),
  );

  expect(responses.map(({ body }) => body.code).sort()).toEqual([
    'incident_already_assigned',
    undefined,
  ]);
});

test.each([
  [0, { etaSource: 'dispatcher', etaMinutes: 45 }],
  [10, { etaSource: 'dispatcher', etaMinutes: 35 }],
  [45, { etaSource: 'straight_line' }],
])(
  "shows the reporter, %i minutes into a dispatcher's ETA of 45, %j",
  async (minutes, expected) => {
    const { citizen, dispatcher, incident, assignment } = await createDispatchedIncident(
      server,
      DEMO_LOCATIONS.islandWithoutRoads,
    );
    await putEta(dispatcher, assignment, 45);

    server.clock.advance(minutes * MINUTE_MS);
    await countDownDispatcherEtasTask.run(server.context);

    expect((await getIncident(citizen, incident)).assignments[0].estimate).toMatchObject(expected);
  },
);

test("keeps the dispatcher's ETA in a position event", async () => {
  const { citizen, dispatcher, unit, assignment } = await createDispatchedIncident(server);
  await putEta(dispatcher, assignment, 45);
  const { getEvents } = await connectSocket(server, citizen);

  await postPosition(unit, DEMO_LOCATIONS.hospital);

  await expect
    .poll(() => getEvents('unit_position'))
    .toMatchObject([{ estimate: { etaMinutes: 45 } }]);
});

test('returns to the computed ETA when etaMinutes is null', async () => {
  const { dispatcher, assignment } = await createDispatchedIncident(server);
  await putEta(dispatcher, assignment, 45);

  expect((await putEta(dispatcher, assignment, null)).body.estimate).toEqual(assignment.estimate);
});

test('returns 409 for the ETA of a unit that has arrived', async () => {
  const { dispatcher, assignment } = await createDispatchedIncident(server);
  await postCrewStatus(dispatcher, assignment, 'on_scene');

  expect((await putEta(dispatcher, assignment, 45)).status).toBe(409);
});
