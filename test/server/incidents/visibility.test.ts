import { expect, test } from 'vitest';
import {
  createDispatchedIncident,
  createSosBody,
  createSubmittedIncident,
  getIncident,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

test("returns 404 for another citizen's incident", async () => {
  const { incident } = await createSubmittedIncident(server);
  const otherCitizen = await server.createCitizen();

  expect((await otherCitizen.get(`/incidents/${incident.id}`)).status).toBe(404);
});

test.each(['citizen', 'responder'])('lists no incident to an uninvolved %s', async (role) => {
  await createDispatchedIncident(server);
  const user = await server.createUser(role);

  expect((await user.get('/incidents?state=all')).body.items).toEqual([]);
});

test('returns 404 to a crew after its release', async () => {
  const { dispatcher, incident, unit, assignment } = await createDispatchedIncident(server);

  await dispatcher.post(`/assignments/${assignment.id}/release`);

  expect((await unit.crew.get(`/incidents/${incident.id}`)).status).toBe(404);
});

test("hides a dispatcher's note from the reporter by default", async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);

  await dispatcher.post(`/incidents/${incident.id}/notes`, {
    requestId: 'note',
    text: 'Frequent caller',
  });

  expect((await getIncident(dispatcher, incident)).updates).toHaveLength(2);
  expect((await getIncident(citizen, incident)).updates).toHaveLength(1);
});

test('hides staff identities from the reporter', async () => {
  const { citizen, dispatcher, incident } = await createDispatchedIncident(server);

  const json = JSON.stringify(await getIncident(citizen, incident));

  expect(json).not.toMatch(new RegExp(`${dispatcher.id}|${dispatcher.fullName}`));
});

test("shows the crew only the reporter's name, age and numbers", async () => {
  const { incident, unit } = await createDispatchedIncident(server);

  const { reporter } = await getIncident(unit.crew, incident);

  expect(Object.keys(reporter)).toEqual(['fullName', 'age', 'phone', 'emergencyContactPhone']);
});

test('returns 404 to a former dispatcher who replays the requestId of a staff note as an SOS', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const formerDispatcher = await server.createDispatcher();
  await formerDispatcher.post(`/incidents/${incident.id}/notes`, {
    requestId: 'note',
    text: 'Called',
  });
  await dispatcher.put(`/users/${formerDispatcher.id}/role`, { role: 'citizen' });

  const response = await formerDispatcher.post('/incidents', createSosBody({ requestId: 'note' }));

  expect(response.status).toBe(404);
});
