import { once } from 'node:events';
import { CLOSE_CODE_UNAUTHENTICATED } from '@dispatch/common/api/events';
import { SOCKET_CHECK_INTERVAL_MS } from '@dispatch/server/realtime/event-routes';
import { expect, test, vi } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import { setUpTestServer } from '../../support/test-server';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = await setUpTestServer();

function runSocketCheck() {
  vi.advanceTimersByTime(SOCKET_CHECK_INTERVAL_MS);
}

async function connectCitizen() {
  const connection = await connectSocket(server, await server.createCitizen());
  return { ...connection, serverSocket: [...server.app.websocketServer.clients].at(-1) };
}

test('terminates a socket that does not answer a ping', async () => {
  const { socket, serverSocket } = await connectCitizen();
  socket.pause();

  runSocketCheck();
  runSocketCheck();

  expect(serverSocket.readyState).not.toBe(serverSocket.OPEN);
});

test('keeps a socket that answers a ping', async () => {
  const { serverSocket } = await connectCitizen();

  runSocketCheck();
  await once(serverSocket, 'pong');
  runSocketCheck();

  expect(serverSocket.readyState).toBe(serverSocket.OPEN);
});

test('closes a socket whose session was deleted without an event', async () => {
  const { closed } = await connectCitizen();
  await server.database.deleteFrom('sessions').execute();

  runSocketCheck();

  expect(await closed).toBe(CLOSE_CODE_UNAUTHENTICATED);
});

test('closes a socket whose user changed role without an event', async () => {
  const { closed } = await connectCitizen();
  await server.database.updateTable('users').set({ role: 'responder' }).execute();

  runSocketCheck();

  expect(await closed).toBe(CLOSE_CODE_UNAUTHENTICATED);
});
