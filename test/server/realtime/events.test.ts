import { CLOSE_CODE_UNAUTHENTICATED } from '@dispatch/common/api/events';
import { expect, test } from 'vitest';
import { connectSocket, openSocket } from '../../support/event-socket';
import { createSubmittedIncident, submitSos } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

test('sends a dispatcher incident_changed for a new SOS', async () => {
  const { getEvents } = await connectSocket(server, await server.createDispatcher());

  const { incident } = await createSubmittedIncident(server);

  await expect
    .poll(() => getEvents('incident_changed'))
    .toMatchObject([{ incidentId: incident.id }]);
});

test('sends a citizen the events of their own incident only', async () => {
  const citizen = await server.createCitizen();
  const { getEvents } = await connectSocket(server, citizen);

  await createSubmittedIncident(server);
  const ownIncident = await submitSos(citizen);

  await expect
    .poll(() => getEvents('incident_changed'))
    .toMatchObject([{ incidentId: ownIncident.id }]);
});

test.each(['not json', 'null', '{"type":"authenticate","token":"unknown"}'])(
  'closes the socket when the first message is %s',
  async (message) => {
    const { socket, closed } = await openSocket(server);

    socket.send(message);

    expect(await closed).toBe(CLOSE_CODE_UNAUTHENTICATED);
  },
);
