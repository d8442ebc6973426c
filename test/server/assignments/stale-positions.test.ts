import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import {
  POSITION_TIMEOUT_MS,
  warnOfStalePositionsTask,
} from '@dispatch/server/features/assignments/stale-position-task';
import { expect, test } from 'vitest';
import {
  createDispatchedIncident,
  postCrewStatus,
  postPosition,
} from '../../support/incident-fixtures';
import { getCrewState } from '../../support/location-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

async function createDrivingUnit() {
  const { unit, assignment } = await createDispatchedIncident(server);
  await postCrewStatus(unit.crew, assignment, 'en_route');
  return unit;
}

function runTaskAfter(durationMs) {
  server.clock.advance(durationMs);
  return warnOfStalePositionsTask.run(server.context);
}

async function countWarnings(unit) {
  const { body } = await unit.crew.get('/me/notifications');
  return body.items.filter(({ kind }) => kind === 'position_stale').length;
}

test('warns the crew once when its fixes stop', async () => {
  const unit = await createDrivingUnit();

  await runTaskAfter(POSITION_TIMEOUT_MS);
  await runTaskAfter(POSITION_TIMEOUT_MS);

  expect(await countWarnings(unit)).toBe(1);
});

test('does not warn while fixes arrive', async () => {
  const unit = await createDrivingUnit();
  server.clock.advance(POSITION_TIMEOUT_MS / 2);
  await postPosition(unit, DEMO_LOCATIONS.hospital, server.clock.now());

  await runTaskAfter(POSITION_TIMEOUT_MS / 2);

  expect(await countWarnings(unit)).toBe(0);
});

test('keeps the unit assigned when its fixes stop', async () => {
  const unit = await createDrivingUnit();

  await runTaskAfter(POSITION_TIMEOUT_MS);

  expect((await getCrewState(unit)).unit.availability).toBe('assigned');
});
