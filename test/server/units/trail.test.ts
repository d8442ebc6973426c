import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import {
  deleteExpiredTrailTask,
  MAX_TRAIL_POINT_COUNT,
} from '@dispatch/server/features/units/trail-service';
import { expect, test } from 'vitest';
import { readSuccessBody } from '../../support/http-client';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { lng } = DEMO_LOCATIONS.hospital;

/** Posts one fix for each of `latitudes`, 5 s apart, in reverse order. */
function postTrip(unit, ageMs, latitudes) {
  const positions = latitudes.map((lat, index) => ({
    lat,
    lng,
    recordedAt: addMilliseconds(new Date(), index * 5 * SECOND_MS - ageMs),
  }));
  return readSuccessBody(
    unit.crew.post(`/units/${unit.id}/positions`, { positions: positions.reverse() }),
  );
}

async function getTrailLatitudes(unit) {
  const dispatcher = await server.createDispatcher();
  const { lines } = await readSuccessBody(dispatcher.get(`/units/${unit.id}/trail`));
  return lines.map((line) => line.map(([, lat]) => lat));
}

test('returns one line for each trip, in time order', async () => {
  const unit = await server.createUnit();
  await postTrip(unit, HOUR_MS, [11.3, 11.4]);
  await postTrip(unit, 2 * HOUR_MS, [11.1, 11.2]);

  expect(await getTrailLatitudes(unit)).toEqual([
    [11.1, 11.2],
    [11.3, 11.4],
  ]);
});

test('returns no line for a parked unit', async () => {
  const unit = await server.createUnit();
  await postTrip(unit, HOUR_MS, [11.1, 11.10005, 11.09995]);

  expect(await getTrailLatitudes(unit)).toEqual([]);
});

test('thins a long trail to the point limit and keeps every trip', async () => {
  const unit = await server.createUnit();
  const latitudes = Array.from({ length: 500 }, (_, index) => 11 + index * 0.0005);
  for (const hours of [1, 2, 3]) await postTrip(unit, hours * HOUR_MS, latitudes);

  const lines = await getTrailLatitudes(unit);

  expect(lines).toHaveLength(3);
  expect(lines.flat().length).toBeLessThanOrEqual(MAX_TRAIL_POINT_COUNT);
});

test('deletes fixes after 24 h', async () => {
  const unit = await server.createUnit();
  await postTrip(unit, DAY_MS + HOUR_MS, [11.1]);
  await postTrip(unit, DAY_MS - HOUR_MS, [11.2]);

  await deleteExpiredTrailTask.run(server.context);

  expect(await server.database.selectFrom('trailPositions').select('lat').execute()).toEqual([
    { lat: 11.2 },
  ]);
});
