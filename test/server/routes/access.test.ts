import { expect, test } from 'vitest';
import { METRICS_TOKEN } from '../../support/routes/office-routes';
import { createRouteRecords } from '../../support/routes/route-records';
import {
  createSampleRequest,
  ROUTE_TABLE,
  sendRouteRequest,
  sendSamplesAs,
} from '../../support/routes/route-table';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer({ environment: { METRICS_TOKEN } });
const protectedRoutes = ROUTE_TABLE.filter(({ roles }) => roles !== 'public');

test('registers exactly the routes and roles of the tables in test/support/routes', () => {
  const registeredRoles = server.routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url, roles }) => [
      `${method} ${url}`,
      roles === 'public' ? roles : roles.toSorted(),
    ]);

  expect(Object.fromEntries(registeredRoles)).toEqual(
    Object.fromEntries(ROUTE_TABLE.map(({ name, roles }) => [name, roles])),
  );
});

test.each([
  ['no token', undefined],
  ['an unknown token', { token: 'a'.repeat(43) }],
])('returns 401 from every protected route for %s', async (_description, caller) => {
  const records = await createRouteRecords(server);

  const responses = await sendSamplesAs(server, protectedRoutes, records, caller);

  expect(responses.filter(({ status }) => status !== 401)).toEqual([]);
});

test.each(['reporter', 'crew', 'dispatcher'])(
  'returns 403 to the %s from every route of other roles',
  async (callerName) => {
    const records = await createRouteRecords(server);
    const caller = records[callerName];
    const routes = protectedRoutes.filter(({ roles }) => !roles.includes(caller.role));

    const responses = await sendSamplesAs(server, routes, records, caller);

    expect(responses.filter(({ status }) => status !== 403)).toEqual([]);
  },
);

test('marks each route that takes an id from a citizen or a crew as per-record', () => {
  const routes = protectedRoutes.filter(
    ({ url, roles }) => url.includes(':id') && roles.some((role) => role !== 'dispatcher'),
  );

  expect(routes.filter(({ isPerRecord }) => !isPerRecord)).toEqual([]);
});

test.each(['otherCitizen', 'linkedReporter', 'unassignedCrew'])(
  'returns 404 to %s from every per-record route',
  async (callerName) => {
    const records = await createRouteRecords(server);
    const caller = records[callerName];
    const routes = ROUTE_TABLE.filter(
      ({ isPerRecord, roles }) => isPerRecord && roles.includes(caller.role),
    );

    const responses = await sendSamplesAs(server, routes, records, caller);

    expect(responses.filter(({ status }) => status !== 404)).toEqual([]);
  },
);

async function expectSampleStatus(route, records) {
  const response = await sendRouteRequest(server, route, createSampleRequest(route, records));
  expect(response.status, `${route.name} ${response.text.slice(0, 200)}`).toBe(route.sampleStatus);
}

test('accepts the sample request of every GET route', async () => {
  const records = await createRouteRecords(server);

  for (const route of ROUTE_TABLE.filter(({ method }) => method === 'GET')) {
    await expectSampleStatus(route, records);
  }
});

test.each(ROUTE_TABLE.filter(({ method }) => method !== 'GET'))(
  'accepts the sample request of $name',
  async (route) => expectSampleStatus(route, await createRouteRecords(server)),
);
