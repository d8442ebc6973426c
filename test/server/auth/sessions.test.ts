import { CLOSE_CODE_UNAUTHENTICATED } from '@dispatch/common/api/events';
import { DAY_MS } from '@dispatch/common/domain/durations';
import { expect, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

test("accepts a citizen's token after three idle years", async () => {
  const citizen = await server.createCitizen();
  server.clock.advance(3 * 365 * DAY_MS);

  expect((await citizen.get('/me')).status).toBe(200);
});

test("rejects a dispatcher's token after 31 idle days", async () => {
  const dispatcher = await server.createDispatcher();
  server.clock.advance(31 * DAY_MS);

  expect((await dispatcher.get('/me')).status).toBe(401);
});

test("restarts a dispatcher's idle timeout on use", async () => {
  const dispatcher = await server.createDispatcher();
  server.clock.advance(20 * DAY_MS);
  await dispatcher.get('/me');
  server.clock.advance(20 * DAY_MS);

  expect((await dispatcher.get('/me')).status).toBe(200);
});

test('rejects a token after sign-out', async () => {
  const citizen = await server.createCitizen();

  await citizen.delete('/auth/session');

  expect((await citizen.get('/me')).status).toBe(401);
});

test("closes the session's socket on sign-out", async () => {
  const citizen = await server.createCitizen();
  const { closed } = await connectSocket(server, citizen);

  await citizen.delete('/auth/session');

  expect(await closed).toBe(CLOSE_CODE_UNAUTHENTICATED);
});
