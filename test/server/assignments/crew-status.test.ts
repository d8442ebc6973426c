import { endActiveAssignments } from '@dispatch/server/features/assignments/assignment-repository';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  createDispatchedIncident,
  getIncident,
  listTimelineStatuses,
  postAssignment,
  postCrewStatus,
} from '../../support/incident-fixtures';
import { countLockWaiters } from '../../support/lock-contention';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

function postOutcome(user, assignment, outcome) {
  return user.post(`/assignments/${assignment.id}/status`, { status: 'completed', outcome });
}

test('accepts a forward skip without recording the skipped status', async () => {
  const { citizen, incident, unit, assignment } = await createDispatchedIncident(server);

  await postCrewStatus(unit.crew, assignment, 'on_scene');

  expect(listTimelineStatuses(await getIncident(citizen, incident)).slice(-2)).toEqual([
    'dispatched',
    'on_scene',
  ]);
});

test('returns 200 and keeps the status when an earlier one arrives late', async () => {
  const { unit, assignment } = await createDispatchedIncident(server);
  await postCrewStatus(unit.crew, assignment, 'on_scene');

  const response = await postCrewStatus(unit.crew, assignment, 'en_route');

  expect(response).toMatchObject({ status: 200, body: { status: 'on_scene' } });
});

test('changes nothing for an ended assignment', async () => {
  const { citizen, dispatcher, incident, unit, assignment } =
    await createDispatchedIncident(server);
  await dispatcher.post(`/assignments/${assignment.id}/release`);

  await postCrewStatus(unit.crew, assignment, 'completed');

  expect((await getIncident(citizen, incident)).status).toBe('dispatched');
});

test('resolves the incident when its only unit completes', async () => {
  const { citizen, incident, unit, assignment } = await createDispatchedIncident(server);

  await postCrewStatus(unit.crew, assignment, 'completed');

  expect(await getIncident(citizen, incident)).toMatchObject({
    status: 'resolved',
    outcome: 'assisted',
  });
});

test('keeps the incident open when one of two units completes', async () => {
  const { citizen, dispatcher, incident, unit, assignment } =
    await createDispatchedIncident(server);
  await postAssignment(dispatcher, incident, await server.createUnit({ name: 'Rescue 1' }));

  await postCrewStatus(unit.crew, assignment, 'completed');

  expect((await getIncident(citizen, incident)).progress).toBe('dispatched');
});

test("returns 404 for another unit's assignment", async () => {
  const { assignment } = await createDispatchedIncident(server);
  const otherUnit = await server.createUnit({ name: 'Rescue 1' });

  expect((await postCrewStatus(otherUnit.crew, assignment, 'en_route')).status).toBe(404);
});

test("resolves the incident with the crew's outcome", async () => {
  const { dispatcher, incident, unit, assignment } = await createDispatchedIncident(server);

  await postOutcome(unit.crew, assignment, 'not_found');

  expect((await getIncident(dispatcher, incident)).outcome).toBe('not_found');
});

test('resolves the incident as assisted when an earlier unit assisted', async () => {
  const { dispatcher, incident, unit, assignment } = await createDispatchedIncident(server);
  const lastUnit = await server.createUnit({ name: 'Rescue 1' });
  const { body: lastAssignment } = await postAssignment(dispatcher, incident, lastUnit);
  await postOutcome(unit.crew, assignment, 'assisted');

  await postOutcome(lastUnit.crew, lastAssignment, 'no_longer_needed');

  expect((await getIncident(dispatcher, incident)).outcome).toBe('assisted');
});

test('returns the crew state when the assignment ends between two of its queries', async () => {
  const { incident, unit } = await createDispatchedIncident(server);
  let pendingResponse;

  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table villages`.execute(transaction);
    pendingResponse = unit.crew.get('/me/crew-state');
    await expect.poll(() => countLockWaiters(server)).toBeGreaterThan(0);
    await endActiveAssignments(transaction, incident.id, new Date());
  });

  expect((await pendingResponse).status).toBe(200);
});
