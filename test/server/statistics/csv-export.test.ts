import { createPastIncident } from '@dispatch/dev/server/past-incidents';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const createIncident = (overrides?) =>
  createPastIncident(new Date('2026-03-10T15:58:00Z'), [10, 30, 300], overrides);

async function exportCsv(...incidents) {
  await server.database.insertInto('incidents').values(incidents).execute();
  const dispatcher = await server.createDispatcher();
  const { body } = await dispatcher.get('/statistics/incidents.csv?from=2026-03-10&to=2026-03-10');
  return body.toString();
}

test('starts with a byte-order mark and the header', async () => {
  expect(await exportCsv(createIncident())).toMatch(/^\uFEFF"Number","Received",/);
});

test('writes an incident with local times', async () => {
  const [, row] = (await exportCsv(createIncident())).split('\r\n');

  expect(row.replace(/^\d+,/, '')).toBe(
    '"2026-03-10 23:58:00","app","medical",,,,"resolved","assisted",,0,10,30,300,"2026-03-11 00:03:00",',
  );
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(1)'])(
  'escapes the description %s',
  async (description) => {
    expect(await exportCsv(createIncident({ description }))).toContain(`,"'${description}"\r\n`);
  },
);

test('keeps quotes, commas, line breaks and emoji in one cell', async () => {
  const csv = await exportCsv(createIncident({ description: 'Peña, "blue" gate\n🔥' }));

  expect(csv).toContain(',"Peña, ""blue"" gate\n🔥"\r\n');
});

test('writes each incident once when batches split equal timestamps', async () => {
  const csv = await exportCsv(...Array.from({ length: 1001 }, () => createIncident()));

  const numbers = csv.match(/^\d+/gm);
  expect([numbers.length, new Set(numbers).size]).toEqual([1001, 1001]);
});
