import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  badHeaders,
  createBadBodies,
  createOneBadField,
  FUZZ_OPTIONS,
  listNearValidParts,
} from '../../support/bad-input';
import { connectSocket, openSocket } from '../../support/event-socket';
import { METRICS_TOKEN } from '../../support/routes/office-routes';
import { createRouteRecords } from '../../support/routes/route-records';
import {
  createSampleRequest,
  ROUTE_TABLE,
  sendRouteRequest,
} from '../../support/routes/route-table';
import { setUpTestServer } from '../../support/test-server';

const CLOSE_CODES = { normal: 1000, invalidText: 1007, tooLarge: 1009, unauthenticated: 4401 };
const MESSAGE = { type: 'authenticate', token: 'a'.repeat(43) };
const badMessages = fc.oneof(
  createBadBodies(MESSAGE),
  createOneBadField(MESSAGE).map((message) => JSON.stringify(message)),
);

const server = await setUpTestServer({ environment: { METRICS_TOKEN } });

function assertNoServerError(route, records) {
  const sample = createSampleRequest(route, records);
  const badParts = fc.oneof(
    fc.record({ headers: badHeaders }),
    ...listNearValidParts(sample).map((arbitrary) => ({ arbitrary, weight: 6 })),
    {
      arbitrary: fc.record({ body: createBadBodies(sample.body) }),
      weight: route.method === 'GET' ? 0 : 3,
    },
  );
  return fc.assert(
    fc.asyncProperty(badParts, async (badPart) => {
      const request = { ...createSampleRequest(route, records), ...badPart };
      const { status } = await sendRouteRequest(server, route, request);
      expect(status, route.name).toBeLessThan(500);
    }),
    { ...FUZZ_OPTIONS, seed: FUZZ_OPTIONS.seed + ROUTE_TABLE.indexOf(route) },
  );
}

function hasInput({ url, createSample }) {
  return url.includes(':') || createSample !== undefined;
}

test.each(ROUTE_TABLE.filter(hasInput))(
  'returns no server error for bad input to $name',
  async (route) => assertNoServerError(route, await createRouteRecords(server)),
);

test('returns no server error for bad input to the routes that take none', async () => {
  for (const route of ROUTE_TABLE.filter((candidate) => !hasInput(candidate))) {
    await assertNoServerError(route, {
      reporter: await server.createCitizen(),
      dispatcher: await server.createDispatcher(),
      crew: await server.createUser('responder'),
    });
  }
});

test('creates an incident for an SOS with any one bad field', async () => {
  const route = ROUTE_TABLE.find(({ name }) => name === 'POST /incidents');

  await fc.assert(
    fc.asyncProperty(createOneBadField(route.createSample({}).body), async (body) => {
      const citizen = await server.createCitizen();
      expect((await citizen.post('/incidents', body)).status).toBe(200);
    }),
    FUZZ_OPTIONS,
  );
});

test('closes a socket whose first message is bad', () =>
  fc.assert(
    fc.asyncProperty(badMessages, fc.boolean(), async (message, binary) => {
      const { socket, closed } = await openSocket(server);

      socket.send(message, { binary });

      expect(await closed).toBeOneOf(Object.values(CLOSE_CODES));
    }),
    FUZZ_OPTIONS,
  ));

test('keeps accepting sockets after bad messages on authenticated ones', async () => {
  const citizen = await server.createCitizen();

  await fc.assert(
    fc.asyncProperty(badMessages, fc.boolean(), async (message, binary) => {
      const { socket, closed, events } = await connectSocket(server, citizen);
      socket.send(message, { binary });
      socket.close(CLOSE_CODES.normal);
      await closed;
      expect(events[0]).toEqual({ type: 'ready' });
    }),
    FUZZ_OPTIONS,
  );
});
