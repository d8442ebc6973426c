import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import { readSuccessBody } from '../../support/http-client';
import {
  createDispatchedIncident,
  postCrewStatus,
  postPosition,
} from '../../support/incident-fixtures';
import { addCrewMember, getUnitPosition } from '../../support/location-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { hospital, ruralVillage, townCenter } = DEMO_LOCATIONS;

test('sends the reporter the position with a new ETA', async () => {
  const { citizen, unit } = await createDispatchedIncident(server);
  const { getEvents } = await connectSocket(server, citizen);

  await postPosition(unit, townCenter);

  await expect
    .poll(() => getEvents('unit_position'))
    .toMatchObject([{ position: townCenter, estimate: { etaMinutes: 1 } }]);
});

test('keeps the newer position when an older fix arrives', async () => {
  const unit = await server.createUnit();
  await postPosition(unit, hospital);

  await postPosition(unit, ruralVillage, addMilliseconds(new Date(), -MINUTE_MS));

  expect(await getUnitPosition(unit)).toMatchObject(hospital);
});

test('keeps the stored position when a fix at 0, 0 arrives', async () => {
  const unit = await server.createUnit();
  await postPosition(unit, hospital, addMilliseconds(new Date(), -MINUTE_MS));

  await readSuccessBody(postPosition(unit, { lat: 0, lng: 0 }));

  expect(await getUnitPosition(unit)).toMatchObject(hospital);
});

test('accepts a current fix after one dated next year', async () => {
  const unit = await server.createUnit();
  await postPosition(unit, ruralVillage, addMilliseconds(new Date(), 365 * DAY_MS));
  server.clock.advance(5 * SECOND_MS);

  await postPosition(unit, hospital, server.clock.now());

  expect(await getUnitPosition(unit)).toMatchObject(hospital);
});

test('ignores a second crew phone while the first is reporting', async () => {
  const unit = await server.createUnit();
  await postPosition(unit, hospital);

  await postPosition(unit, ruralVillage, new Date(), await addCrewMember(server, unit));

  expect(await getUnitPosition(unit)).toMatchObject(hospital);
});

test('accepts a second crew phone after the first times out', async () => {
  const unit = await server.createUnit();
  await postPosition(unit, hospital);
  server.clock.advance(MINUTE_MS);

  await postPosition(unit, ruralVillage, server.clock.now(), await addCrewMember(server, unit));

  expect(await getUnitPosition(unit)).toMatchObject(ruralVillage);
});

test('returns 404 to a responder who is not in the crew', async () => {
  const unit = await server.createUnit();
  const otherResponder = await server.createUser('responder');

  expect((await postPosition(unit, hospital, new Date(), otherResponder)).status).toBe(404);
});

test('lets the phone that reports a status take over at once', async () => {
  const { unit, assignment } = await createDispatchedIncident(server);
  const driver = await addCrewMember(server, unit);
  await postPosition(unit, hospital);
  await postCrewStatus(driver, assignment, 'en_route');

  await postPosition(unit, ruralVillage, new Date(), driver);

  expect(await getUnitPosition(unit)).toMatchObject(ruralVillage);
});

test('uses the newest fix of a shuffled batch, not the one dated next year', async () => {
  const unit = await server.createUnit();
  const createReport = (location, offsetMs) => ({
    ...location,
    recordedAt: addMilliseconds(new Date(), offsetMs),
  });
  const older = createReport(townCenter, -MINUTE_MS);
  const positions = [
    older,
    createReport(hospital, -SECOND_MS),
    createReport(ruralVillage, 365 * DAY_MS),
    older,
  ];

  await unit.crew.post(`/units/${unit.id}/positions`, { positions });

  expect(await getUnitPosition(unit)).toMatchObject(hospital);
});

test('ignores a repeat of a fix dated next year', async () => {
  const unit = await server.createUnit();
  const nextYear = addMilliseconds(new Date(), 365 * DAY_MS);
  await postPosition(unit, ruralVillage, nextYear);
  await postPosition(unit, hospital, server.clock.now());

  await postPosition(unit, ruralVillage, nextYear);

  expect(await getUnitPosition(unit)).toMatchObject(hospital);
});

test('keeps moving a unit whose every fix is dated tomorrow', async () => {
  const unit = await server.createUnit();
  await postPosition(unit, ruralVillage, addMilliseconds(new Date(), DAY_MS));

  await postPosition(unit, hospital, addMilliseconds(new Date(), DAY_MS + SECOND_MS));

  expect(await getUnitPosition(unit)).toMatchObject(hospital);
});

test('publishes only advancing positions when fixes arrive shuffled and repeated', async () => {
  const { citizen, unit } = await createDispatchedIncident(server);
  const { getEvents } = await connectSocket(server, citizen);
  const startTime = addMilliseconds(new Date(), -MINUTE_MS);
  const getFixTime = (index) => addMilliseconds(startTime, index * SECOND_MS).toISOString();

  for (const index of [2, 1, 2, 5, 3, 5, 4, 6])
    await postPosition(unit, hospital, getFixTime(index));

  await expect
    .poll(() => getEvents('unit_position').map(({ position }) => position.recordedAt))
    .toEqual([2, 5, 6].map(getFixTime));
});
