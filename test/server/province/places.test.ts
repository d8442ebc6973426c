import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { getRoute } from '../../support/road-closure-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { hospital, islandWithRoads, townCenter } = DEMO_LOCATIONS;

test('lists hospitals for a citizen', async () => {
  const citizen = await server.createCitizen();

  const { body } = await citizen.get('/facilities');

  expect(body.items).toContainEqual(
    expect.objectContaining({ kind: 'hospital', name: 'Demo Provincial Hospital', ...hospital }),
  );
});

test('returns each village of a shared name with its municipality', async () => {
  const dispatcher = await server.createDispatcher();

  const { body } = await dispatcher.get('/places?query=Brgy. Sta. Cruz');

  expect(body.items.slice(0, 2)).toMatchObject([
    { kind: 'village', name: 'Santa Cruz', municipality: 'Puerto Demo' },
    { kind: 'village', name: 'Santa Cruz', municipality: 'Habagatan' },
  ]);
});

test('ranks the hospital on the same island before those without a road', () => {
  const hospitals = server.context.province.rankHospitals(islandWithRoads);

  expect(hospitals.slice(0, 2)).toMatchObject([
    { hospital: { name: 'Isla Dako Community Hospital' }, estimate: { hasRoadRoute: true } },
    { estimate: { hasRoadRoute: false } },
  ]);
});

test('returns a road route whose geometry runs from the origin to the destination', async () => {
  const { geometry } = await getRoute(await server.createDispatcher(), hospital, townCenter);

  expect([geometry.coordinates.at(0), geometry.coordinates.at(-1)]).toEqual([
    [hospital.lng, hospital.lat],
    [townCenter.lng, townCenter.lat],
  ]);
});
