import { createDemoProvince } from '@dispatch/dev/demo-province/create-demo-province';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { createFakeClock } from '@dispatch/dev/fakes/fake-clock';
import { DEFAULT_UNIT, insertAccount, insertUnit } from '@dispatch/dev/server/fixtures';
import { resetServerData } from '@dispatch/dev/server/reset-server-data';
import { startTemporaryServer } from '@dispatch/dev/server/temporary-server';
import { pino } from 'pino';
import { afterAll, beforeEach, inject } from 'vitest';
import { createHttpClient } from './http-client';

/**
 * Starts one real server for the calling test file, and empties its data before each test.
 * `options` are those of `startLocalServer`. Set TEST_LOG_LEVEL=error to see the server's log.
 */
export async function setUpTestServer(options = {}) {
  const clock = createFakeClock();
  const logger = pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' });
  const server = await startTemporaryServer(
    {
      environment: {},
      ...options,
      province: options.province ?? createDemoProvince(),
      dependencies: { clock, logger, ...options.dependencies },
    },
    inject('templateName'),
  );
  afterAll(server.stop);
  beforeEach(async () => {
    clock.setTime(new Date());
    await resetServerData(server);
  });

  /** Resolves to the user's row and token, with an HTTP client that is signed in as them. */
  async function createUser(role, overrides?) {
    const account = await insertAccount(server.context, role, overrides);
    return { ...account, ...createHttpClient(server.url, account.token) };
  }

  /** Resolves to an on-duty unit's row, with its responder as `crew`. */
  async function createUnit({ location = DEMO_LOCATIONS.hospital, ...overrides } = {}) {
    const crew = await createUser('responder');
    const fixture = {
      ...DEFAULT_UNIT,
      station: { name: 'Central Station', ...location },
      ...overrides,
    };
    return { ...(await insertUnit(server.context, fixture, crew.id)), crew };
  }

  return {
    ...server,
    clock,
    database: server.context.database,
    anonymous: createHttpClient(server.url),
    createUser,
    createCitizen: (overrides?) => createUser('citizen', overrides),
    createDispatcher: (overrides?) => createUser('dispatcher', overrides),
    createUnit,
  };
}
