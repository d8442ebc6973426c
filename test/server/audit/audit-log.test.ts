import { expect, test } from 'vitest';
import { createDispatchedIncident } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

test('lists who did what to which incident, newest first', async () => {
  const { citizen, dispatcher, incident } = await createDispatchedIncident(server);

  const { body } = await dispatcher.get('/audit-entries');

  expect(body.items).toMatchObject([
    {
      action: 'assignment.created',
      actorName: dispatcher.fullName,
      subjectName: `#${incident.number}`,
    },
    { action: 'incident.created', actorName: citizen.fullName, subjectName: `#${incident.number}` },
  ]);
});

test('omits dispatch work from the administration scope', async () => {
  const { dispatcher } = await createDispatchedIncident(server);
  await dispatcher.get('/statistics/incidents.csv?from=2026-03-10&to=2026-03-10');

  const { body } = await dispatcher.get('/audit-entries?scope=administration');

  expect(body.items).toMatchObject([{ action: 'statistics.exported' }]);
});

test('returns the remaining entries for nextCursor', async () => {
  const dispatcher = await server.createDispatcher();
  const entry = { action: 'hotline.reordered', details: {}, createdAt: new Date() };
  await server.database.insertInto('auditEntries').values(Array(60).fill(entry)).execute();
  const { nextCursor } = (await dispatcher.get('/audit-entries')).body;

  const { body } = await dispatcher.get(`/audit-entries?cursor=${nextCursor}`);

  expect(body.items).toHaveLength(10);
});
