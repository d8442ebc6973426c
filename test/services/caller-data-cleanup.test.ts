import { CREW_STATE_KEY } from '@dispatch/mobile/src/services/query-keys';
import { openAccountQueries } from '@dispatch/mobile/src/services/stored-queries';
import { expect, test } from 'vitest';
import { createDispatchedIncident, postStatus } from '../support/incident-fixtures';
import { startConnectedPhone } from '../support/outbox-fixtures';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function startAssignedCrewPhone() {
  const { citizen, dispatcher, incident, unit } = await createDispatchedIncident(server);
  const phone = await startConnectedPhone(server, unit.crew);
  const { body: crewState } = await unit.crew.get('/me/crew-state');
  openAccountQueries(phone.device, unit.crew.id).writeResult([CREW_STATE_KEY], crewState);
  const hasCallerNumber = () => JSON.stringify(phone.records).includes(citizen.phone);
  expect(hasCallerNumber()).toBe(true);
  return { dispatcher, incident, phone, hasCallerNumber };
}

test("removes the caller's details from a headless crew phone when the assignment ends", async () => {
  const { dispatcher, incident, phone, hasCallerNumber } = await startAssignedCrewPhone();
  phone.services.outbox.enqueue({ kind: 'note', incidentId: incident.id, text: 'Road is flooded' });
  await phone.services.outbox.waitUntilIdle();

  await postStatus(dispatcher, incident, 'resolved', 'referred');

  await expect.poll(hasCallerNumber).toBe(false);
});

test("removes the caller's details from a crew phone whose session has expired", async () => {
  const { phone, hasCallerNumber } = await startAssignedCrewPhone();

  await phone.services.session.expireSession();

  expect(hasCallerNumber()).toBe(false);
});
