import { addMilliseconds, MINUTE_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  postCrewStatus,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { hospital, ruralVillage, townCenter } = DEMO_LOCATIONS;

function putPosition(citizen, location = hospital, recordedAt = new Date()) {
  return citizen.put('/me/position', { ...location, recordedAt });
}

function listStoredPositions() {
  return server.database.selectFrom('reporterPositions').selectAll().execute();
}

test("shows the crew the reporter's position beside an unchanged pin", async () => {
  const { citizen, incident, unit } = await createDispatchedIncident(server);

  await putPosition(citizen);

  expect(await getIncident(unit.crew, incident)).toMatchObject({
    ...townCenter,
    reporterPosition: hospital,
  });
});

test('sends the position to the assigned crew and dispatchers only', async () => {
  const { citizen, dispatcher, unit } = await createDispatchedIncident(server);
  const otherUnit = await server.createUnit({ name: 'Rescue 1' });
  const sockets = await Promise.all(
    [otherUnit.crew, unit.crew, dispatcher].map((user) => connectSocket(server, user)),
  );

  await putPosition(citizen);

  await expect
    .poll(() => sockets.map(({ getEvents }) => getEvents('reporter_position').length))
    .toEqual([0, 1, 1]);
});

test('keeps only the newest position', async () => {
  const { citizen } = await createDispatchedIncident(server);
  await putPosition(citizen);

  await putPosition(citizen, ruralVillage, addMilliseconds(new Date(), -MINUTE_MS));

  expect(await listStoredPositions()).toMatchObject([hospital]);
});

test('keeps the stored position when a fix at 0, 0 arrives', async () => {
  const { citizen } = await createDispatchedIncident(server);
  await putPosition(citizen, hospital, addMilliseconds(new Date(), -MINUTE_MS));

  await putPosition(citizen, { lat: 0, lng: 0 });

  expect(await listStoredPositions()).toMatchObject([hospital]);
});

test('discards a position before a unit is dispatched', async () => {
  const { citizen } = await createSubmittedIncident(server);

  expect((await putPosition(citizen)).body).toEqual({ phase: 'waiting' });
  expect(await listStoredPositions()).toEqual([]);
});

test('discards the position of a reporter who is not at the scene', async () => {
  const { citizen } = await createDispatchedIncident(server, {
    type: 'medical',
    isReporterAtScene: false,
    locationSource: 'manual',
  });

  expect((await putPosition(citizen)).body).toEqual({ phase: 'ended' });
  expect(await listStoredPositions()).toEqual([]);
});

test('discards a position once the unit is on scene', async () => {
  const { citizen, unit, assignment } = await createDispatchedIncident(server);
  await postCrewStatus(unit.crew, assignment, 'on_scene');

  expect((await putPosition(citizen)).body).toEqual({ phase: 'ended' });
  expect(await listStoredPositions()).toEqual([]);
});

test.each(['on_scene', 'transporting', 'completed'])(
  'deletes the position at %s',
  async (status) => {
    const { citizen, unit, assignment } = await createDispatchedIncident(server);
    await putPosition(citizen);

    await postCrewStatus(unit.crew, assignment, status);

    expect(await listStoredPositions()).toEqual([]);
  },
);
