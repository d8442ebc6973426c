import { randomUUID } from 'node:crypto';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { createPastIncident } from '@dispatch/dev/server/past-incidents';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const town = server.context.province.findVillage(DEMO_LOCATIONS.townCenter);
const island = server.context.province.findVillage(DEMO_LOCATIONS.islandWithRoads);
const NOON = new Date('2026-03-10T12:00:00+08:00');

const insertIncidents = (...rows) => server.database.insertInto('incidents').values(rows).execute();

async function getStatistics(from = '2026-03-10', to = from) {
  const dispatcher = await server.createDispatcher();
  return (await dispatcher.get(`/statistics?from=${from}&to=${to}`)).body;
}

describe('for six incidents and one linked report', () => {
  beforeEach(async () => {
    const primaryId = randomUUID();
    await insertIncidents(
      createPastIncident(NOON, [10, 30, 300], { id: primaryId, villageCode: town.code }),
      createPastIncident(NOON, [20, 60, 600], { villageCode: town.code }),
      createPastIncident(NOON, [40, 100, 1200], { villageCode: town.code, outcome: 'refused' }),
      createPastIncident(NOON, [120], {
        type: 'fire',
        villageCode: island.code,
        status: 'false_alarm',
        outcome: null,
      }),
      createPastIncident(NOON, [0, 200], {
        type: 'fire',
        villageCode: island.code,
        channel: 'hotline',
      }),
      createPastIncident(NOON, [], {
        type: 'unspecified',
        status: 'submitted',
        outcome: null,
        closedAt: null,
      }),
      createPastIncident(NOON, [999, 999, 999], { type: 'disaster', primaryIncidentId: primaryId }),
    );
  });

  test('counts the linked report separately', async () => {
    expect(await getStatistics()).toMatchObject({ incidentCount: 6, linkedReportCount: 1 });
  });

  test('counts by type', async () => {
    expect((await getStatistics()).byType).toEqual([
      { key: 'medical', count: 3 },
      { key: 'fire', count: 2 },
      { key: 'unspecified', count: 1 },
    ]);
  });

  test('counts by municipality', async () => {
    expect((await getStatistics()).byMunicipality).toEqual([
      { key: town.municipality, count: 3 },
      { key: island.municipality, count: 2 },
      { key: null, count: 1 },
    ]);
  });

  test('counts by outcome', async () => {
    expect((await getStatistics()).byOutcome).toEqual([
      { key: 'assisted', count: 3 },
      { key: 'false_alarm', count: 1 },
      { key: 'open', count: 1 },
      { key: 'refused', count: 1 },
    ]);
  });

  test.each([
    // 10, 20, 40, 120 without the logged call: (20 + 40) / 2, and 40 + 0.7 * 80.
    ['acknowledge', { sampleCount: 4, withinStandardCount: 3, medianSeconds: 30, p90Seconds: 96 }],
    // 30, 60, 100, 200: (60 + 100) / 2, and 100 + 0.7 * 100.
    ['dispatch', { sampleCount: 4, withinStandardCount: 2, medianSeconds: 80, p90Seconds: 170 }],
    // 300, 600, 1200: 600, and 600 + 0.8 * 600.
    ['arrive', { sampleCount: 3, withinStandardCount: 0, medianSeconds: 600, p90Seconds: 1080 }],
  ])('interpolates the percentiles of the time to %s', async (step, expected) => {
    expect((await getStatistics()).responseTimes[step]).toEqual(expected);
  });
});

test('assigns incidents around midnight to their local days', async () => {
  await insertIncidents(
    createPastIncident(new Date('2026-03-10T15:58:00Z'), []),
    createPastIncident(new Date('2026-03-10T16:02:00Z'), []),
  );

  const { trend } = await getStatistics('2026-03-09', '2026-03-11');

  expect(trend).toEqual([
    { key: '2026-03-09T00', count: 0 },
    { key: '2026-03-10T00', count: 1 },
    { key: '2026-03-11T00', count: 1 },
  ]);
});

test('ends the period at local midnight', async () => {
  await insertIncidents(createPastIncident(new Date('2026-03-10T16:00:00Z'), []));

  expect((await getStatistics()).incidentCount).toBe(0);
});

test('returns null percentiles for an empty period', async () => {
  expect((await getStatistics()).responseTimes.arrive).toMatchObject({
    medianSeconds: null,
    p90Seconds: null,
  });
});

test.each([
  ['2026-02-30', '2026-03-10', 'from'],
  ['03/10/2026', '2026-03-10', 'from'],
  ['2026-03-11', '2026-03-10', 'to'],
  ['2025-01-01', '2026-03-10', 'to'],
])('rejects the period %s to %s and names %s', async (from, to, field) => {
  expect(await getStatistics(from, to)).toMatchObject({
    code: 'invalid_request',
    details: { field },
  });
});
