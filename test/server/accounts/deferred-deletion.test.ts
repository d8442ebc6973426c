import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { completeDeletionsTask } from '@dispatch/server/features/deletion/deletion-service';
import { afterEach, expect, test, vi } from 'vitest';
import { readSuccessBody } from '../../support/http-client';
import { createSubmittedIncident, getIncident, postStatus } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
afterEach(() => vi.restoreAllMocks());

test('keeps the account and the exact location while its incident is open', async () => {
  const { citizen, incident } = await createSubmittedIncident(server);

  const { body } = await citizen.delete('/me');
  await completeDeletionsTask.run(server.context);

  expect(body).toEqual({ isDeleted: false });
  expect(await getIncident(citizen, incident)).toMatchObject(DEMO_LOCATIONS.townCenter);
});

test('deletes the account when its open incident closes', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await citizen.delete('/me');

  await readSuccessBody(postStatus(dispatcher, incident, 'resolved', 'assisted'));
  await completeDeletionsTask.run(server.context);

  expect((await citizen.get('/me')).status).toBe(401);
});

test('keeps the account when a waiting deletion is cancelled', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await citizen.delete('/me');

  await citizen.delete('/me/deletion-request');
  await readSuccessBody(postStatus(dispatcher, incident, 'resolved', 'assisted'));
  await completeDeletionsTask.run(server.context);

  expect((await citizen.get('/me')).status).toBe(200);
});

test("deletes other accounts when one account's files cannot be deleted", async () => {
  const [blockedCitizen, citizen] = [await server.createCitizen(), await server.createCitizen()];
  vi.spyOn(server.context.mediaStorage, 'deleteFiles').mockImplementation(async (keys) => {
    if (keys.join().includes(blockedCitizen.id)) throw new Error('Simulated EACCES');
  });
  await server.database.updateTable('users').set({ deletionRequestedAt: new Date() }).execute();

  await completeDeletionsTask.run(server.context);

  expect((await citizen.get('/me')).status).toBe(401);
});
