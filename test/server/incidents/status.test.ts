import { createFakeNotifier } from '@dispatch/dev/fakes/fake-notifier';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  listTimelineStatuses,
  postStatus,
} from '../../support/incident-fixtures';
import { countLockWaiters } from '../../support/lock-contention';
import { setUpTestServer } from '../../support/test-server';

const notifier = createFakeNotifier();
const server = await setUpTestServer({ dependencies: { createNotifier: () => notifier } });
const CREW_STEPS = ['en_route', 'on_scene', 'transporting', 'resolved'];
const listMessages = (user) => notifier.messages.filter((message) => message.userId === user.id);

test('writes a timeline entry for each status of the chain', async () => {
  const { citizen, incident, unit } = await createDispatchedIncident(server);

  for (const status of CREW_STEPS) await postStatus(unit.crew, incident, status);

  expect(listTimelineStatuses(await getIncident(citizen, incident))).toEqual([
    'submitted',
    'acknowledged',
    'dispatched',
    ...CREW_STEPS,
  ]);
});

test('notifies the reporter of each change', async () => {
  const { citizen, incident, unit } = await createDispatchedIncident(server);

  for (const status of CREW_STEPS) await postStatus(unit.crew, incident, status);

  expect(listMessages(citizen).map((message) => message.status)).toEqual([
    'submitted',
    'dispatched',
    ...CREW_STEPS,
  ]);
});

test('returns 409 with the current status when a dispatcher moves it back', async () => {
  const { dispatcher, incident } = await createDispatchedIncident(server);

  const response = await postStatus(dispatcher, incident, 'acknowledged');

  expect(response).toMatchObject({ status: 409, body: { details: { status: 'dispatched' } } });
});

test.each(['dispatched', 'en_route', 'on_scene'])(
  'returns 409 for %s without an assigned unit',
  async (status) => {
    const { dispatcher, incident } = await createSubmittedIncident(server);

    expect((await postStatus(dispatcher, incident, status)).body.code).toBe('no_active_assignment');
  },
);

test('returns 403 when a citizen sets a status other than cancelled', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);

  expect((await postStatus(citizen, incident, 'acknowledged')).status).toBe(403);
});

test('returns 403 when a responder sets false_alarm', async () => {
  const { incident, unit } = await createDispatchedIncident(server);

  expect((await postStatus(unit.crew, incident, 'false_alarm')).status).toBe(403);
});

test('returns 409 for a change to a closed incident', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await postStatus(citizen, incident, 'cancelled');

  expect((await postStatus(dispatcher, incident, 'false_alarm')).body.code).toBe('incident_closed');
});

test('resolves a submitted incident with an outcome', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);

  const { body } = await postStatus(dispatcher, incident, 'resolved', 'referred');

  expect(body).toMatchObject({ status: 'resolved', outcome: 'referred' });
});

test('records no outcome when a dispatcher resolves without one before arrival', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);

  const { body } = await postStatus(dispatcher, incident, 'resolved');

  expect(body).toMatchObject({ status: 'resolved', outcome: null });
});

test("records the outcome in a responder's resolved status", async () => {
  const { incident, unit } = await createDispatchedIncident(server);

  const { body } = await postStatus(unit.crew, incident, 'resolved', 'not_found');

  expect(body.outcome).toBe('not_found');
});

test('frees the unit when a dispatcher closes the incident', async () => {
  const { dispatcher, incident } = await createDispatchedIncident(server);

  await postStatus(dispatcher, incident, 'false_alarm');

  expect((await dispatcher.get('/units')).body.items).toMatchObject([
    { availability: 'available' },
  ]);
});

test('notifies the crew when a dispatcher closes the incident', async () => {
  const { dispatcher, incident, unit } = await createDispatchedIncident(server);

  await postStatus(dispatcher, incident, 'false_alarm');

  expect(listMessages(unit.crew).at(-1).kind).toBe('assignment_ended');
});

test('omits a timeline entry that commits after the status was read', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);
  const update = {
    incidentId: incident.id,
    kind: 'status',
    status: 'resolved',
    createdAt: new Date(),
  };
  let pendingIncident;

  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table incident_updates`.execute(transaction);
    pendingIncident = getIncident(citizen, incident);
    await expect.poll(() => countLockWaiters(server)).toBeGreaterThan(0);
    await transaction.insertInto('incidentUpdates').values(update).execute();
  });

  expect(await pendingIncident).toMatchObject({
    status: 'submitted',
    updates: [{ status: 'submitted' }],
  });
});
