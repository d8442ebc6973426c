import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const { database } = await setUpTestServer();

test('writes identifiers in snake_case', () => {
  const query = database.selectFrom('unitPositions').select('headingDeg').compile();

  expect(query.sql).toBe('select "heading_deg" from "unit_positions"');
});

test('returns column names in camelCase', async () => {
  const { rows } = await sql`select 8 as accuracy_m`.execute(database);

  expect(rows).toEqual([{ accuracyM: 8 }]);
});

test('keeps the keys inside a JSON value', async () => {
  const { rows } = await sql`select '{"false_alarm": 1}'::jsonb as counts`.execute(database);

  expect(rows).toEqual([{ counts: { false_alarm: 1 } }]);
});

test.each(['1900-01-01T00:00:00.000Z', '2026-10-31T15:58:00.120Z', '2999-12-31T23:59:59.999Z'])(
  'reads the timestamp %s unchanged',
  async (timestamp) => {
    const { rows } = await sql`select ${timestamp}::timestamptz as time`.execute(database);

    expect(rows).toEqual([{ time: new Date(timestamp) }]);
  },
);
