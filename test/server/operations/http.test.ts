import { randomBytes } from 'node:crypto';
import { createTokenAuthenticator } from '@dispatch/server/features/auth/token-authenticator';
import { expect, test } from 'vitest';
import { createHttpClient } from '../../support/http-client';
import { createSosBody } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

function createUnknownTokens(count) {
  return Array.from({ length: count }, () => randomBytes(32).toString('base64url'));
}

function createCountingAuthenticator() {
  let queryCount = 0;
  const database = server.database.withPlugin({
    transformQuery({ node }) {
      queryCount++;
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  return {
    authenticate: createTokenAuthenticator(database, server.clock),
    getQueryCount: () => queryCount,
  };
}

test('compresses a large JSON response', async () => {
  const { headers, body } = await server.anonymous.get('/villages');

  expect(headers.get('content-encoding')).toBe('gzip');
  expect(body.items).toEqual(server.context.province.villages);
});

test.each(['/hotlines', '/me', '/unknown'])(
  'forbids caching, sniffing and framing of %s',
  async (path) => {
    const { headers } = await server.anonymous.get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    });
  },
);

test('refuses a malformed token without a query', async () => {
  const { authenticate, getQueryCount } = createCountingAuthenticator();

  expect(await authenticate('malformed')).toBeUndefined();
  expect(getQueryCount()).toBe(0);
});

test('looks up 1,000 concurrent tokens with one query', async () => {
  const { authenticate, getQueryCount } = createCountingAuthenticator();

  await Promise.all(createUnknownTokens(1000).map(authenticate));

  expect(getQueryCount()).toBe(1);
});

test('resolves each token of a batch to its own user', async () => {
  const [citizen, dispatcher] = [await server.createCitizen(), await server.createDispatcher()];
  const tokens = [dispatcher.token, ...createUnknownTokens(1), citizen.token];

  const callers = await Promise.all(tokens.map(createCountingAuthenticator().authenticate));

  expect(callers.map((caller) => caller?.id)).toEqual([dispatcher.id, undefined, citizen.id]);
});

test('accepts an SOS from an address that is sending invalid tokens', async () => {
  const citizen = await server.createCitizen();
  const invalidRequests = createUnknownTokens(200).map((token) =>
    createHttpClient(server.url, token).post('/incidents', createSosBody()),
  );

  const [response] = await Promise.all([
    citizen.post('/incidents', createSosBody()),
    ...invalidRequests,
  ]);

  expect(response.status).toBe(200);
});
