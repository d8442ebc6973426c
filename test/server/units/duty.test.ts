import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { createDispatchedIncident, postPosition } from '../../support/incident-fixtures';
import { getUnitPosition } from '../../support/location-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

function putDuty(user, unit, isOnDuty) {
  return user.put(`/units/${unit.id}/duty`, { isOnDuty });
}

test('makes the unit available when its crew goes on duty', async () => {
  const unit = await server.createUnit({ isOnDuty: false });

  expect((await putDuty(unit.crew, unit, true)).body.availability).toBe('available');
});

test('lets a dispatcher take a unit off duty', async () => {
  const response = await putDuty(await server.createDispatcher(), await server.createUnit(), false);

  expect(response.body.availability).toBe('offline');
});

test("returns 404 to another unit's crew", async () => {
  const otherUnit = await server.createUnit({ name: 'Rescue 1' });

  expect((await putDuty(otherUnit.crew, await server.createUnit(), false)).status).toBe(404);
});

test('returns 409 when an assigned unit goes off duty', async () => {
  const { unit } = await createDispatchedIncident(server);

  expect(await putDuty(unit.crew, unit, false)).toMatchObject({
    status: 409,
    body: { code: 'unit_busy' },
  });
});

test('deletes the position when the unit goes off duty', async () => {
  const unit = await server.createUnit();
  await postPosition(unit, DEMO_LOCATIONS.townCenter);

  await putDuty(unit.crew, unit, false);

  expect(await getUnitPosition(unit)).toBeNull();
});

test('stores no fix while the unit is off duty', async () => {
  const unit = await server.createUnit({ isOnDuty: false });

  await postPosition(unit, DEMO_LOCATIONS.townCenter);

  expect(await getUnitPosition(unit)).toBeNull();
  expect(await server.database.selectFrom('trailPositions').selectAll().execute()).toEqual([]);
});
