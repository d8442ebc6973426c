import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { SEARCH_WINDOW_SIZE } from '@dispatch/server/features/dispatch/closed-incident-search';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { logCall } from '../../support/dispatch-fixtures';
import { readSuccessBody } from '../../support/http-client';
import { postStatus, submitSos } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

/** A false alarm from the app, a resolved call, and an open call. */
async function createHistory() {
  const dispatcher = await server.createDispatcher();
  const citizen = await server.createCitizen({ fullName: 'Demo NIÑO', phone: '+639170000777' });
  const report = await submitSos(citizen, {
    type: 'fire',
    description: 'Smoke at the sari-sari store',
    ...DEMO_LOCATIONS.islandWithRoads,
  });
  await postStatus(dispatcher, report, 'false_alarm');
  const call = await logCall(dispatcher);
  await postStatus(dispatcher, call, 'resolved', 'referred');
  await logCall(dispatcher);
  const searchHistory = (query) =>
    readSuccessBody(dispatcher.get(`/closed-incidents?${new URLSearchParams(query)}`));
  return { dispatcher, report, call, searchHistory };
}

test('lists closed incidents, newest first', async () => {
  const { report, call, searchHistory } = await createHistory();

  expect((await searchHistory({})).items).toMatchObject([{ id: call.id }, { id: report.id }]);
});

test.each([
  ['number', ({ number }) => ({ search: `#${number}` })],
  ['name without accents', () => ({ search: 'nino' })],
  ['phone number', () => ({ search: '0917 000 0777' })],
  ['words of the description', () => ({ search: 'store Sari-Sari' })],
  ['village', ({ village }) => ({ search: `${village.name}, ${village.municipality}` })],
  ['municipality', ({ village }) => ({ municipality: village.municipality })],
  ['type', () => ({ type: 'fire' })],
  ['status', () => ({ status: 'false_alarm' })],
])('finds a report by its %s', async (_name, createQuery) => {
  const { report, searchHistory } = await createHistory();

  expect((await searchHistory(createQuery(report))).items).toMatchObject([{ id: report.id }]);
});

test("finds a logged call by the caller's number", async () => {
  const { call, searchHistory } = await createHistory();

  expect((await searchHistory({ search: '+63 917-000-0123' })).items).toMatchObject([
    { id: call.id },
  ]);
});

test('finds a logged call by the abbreviated name of its village', async () => {
  const { dispatcher, searchHistory } = await createHistory();
  const { lat, lng } = server.context.province.villages.find(({ name }) => name === 'Santa Cruz');
  const call = await logCall(dispatcher, { lat, lng });
  await postStatus(dispatcher, call, 'resolved');

  const { items } = await searchHistory({ search: 'Brgy. Sta. Cruz' });

  expect(items).toMatchObject([{ id: call.id }]);
});

test('continues a text search beyond its first window through nextCursor', async () => {
  const { dispatcher, report, searchHistory } = await createHistory();
  await sql`select setval('incidents_number_seq', ${report.number + SEARCH_WINDOW_SIZE})`.execute(
    server.database,
  );
  await logCall(dispatcher);

  const firstPage = await searchHistory({ search: 'smoke' });
  const secondPage = await searchHistory({ search: 'smoke', cursor: firstPage.nextCursor });

  expect([firstPage.items, secondPage.items]).toMatchObject([[], [{ id: report.id }]]);
});
