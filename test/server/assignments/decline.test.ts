import { expect, test } from 'vitest';
import {
  createDispatchedIncident,
  getIncident,
  postAssignment,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

function postDecline(user, assignment, reason = 'Flat tire') {
  return user.post(`/assignments/${assignment.id}/decline`, { reason });
}

test('tells the reporter that another unit is being found, without the reason', async () => {
  const { citizen, incident, unit, assignment } = await createDispatchedIncident(server);

  await postDecline(unit.crew, assignment);

  const detail = await getIncident(citizen, incident);
  expect(detail.progress).toBe('finding_unit');
  expect(JSON.stringify(detail)).not.toContain('Flat tire');
});

test('highlights the incident for dispatchers', async () => {
  const { dispatcher, incident, unit, assignment } = await createDispatchedIncident(server);

  await postDecline(unit.crew, assignment);

  expect((await getIncident(dispatcher, incident)).triage.attentionReason).toBe('unit_lost');
});

test('records the reason once when the request is replayed', async () => {
  const { dispatcher, incident, unit, assignment } = await createDispatchedIncident(server);
  await postDecline(unit.crew, assignment);

  expect((await postDecline(unit.crew, assignment)).status).toBe(200);

  const { updates } = await getIncident(dispatcher, incident);
  expect(updates.filter(({ kind }) => kind === 'unit_declined')).toMatchObject([
    { text: 'Flat tire' },
  ]);
});

test('returns 400 for a blank reason', async () => {
  const { unit, assignment } = await createDispatchedIncident(server);

  expect((await postDecline(unit.crew, assignment, '  ')).status).toBe(400);
});

test("returns 404 for another unit's assignment", async () => {
  const { assignment } = await createDispatchedIncident(server);
  const otherUnit = await server.createUnit({ name: 'Rescue 1' });

  expect((await postDecline(otherUnit.crew, assignment)).status).toBe(404);
});

test('highlights the incident although another unit remains', async () => {
  const { dispatcher, incident, unit, assignment } = await createDispatchedIncident(server);
  await postAssignment(
    dispatcher,
    incident,
    await server.createUnit({ name: 'Fire 1', kind: 'fire' }),
  );

  await postDecline(unit.crew, assignment);

  expect(await getIncident(dispatcher, incident)).toMatchObject({
    progress: 'dispatched',
    triage: { attentionReason: 'unit_lost' },
  });
});
