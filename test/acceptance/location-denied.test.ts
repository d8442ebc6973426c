import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { getIncident, submitSos } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();
const { villages } = server.context.province;
const state = { locationPermission: 'denied' };

test('creates the incident at the village centroid and prompts for the pin', async () => {
  const [{ code, lat, lng }] = villages;
  const account = await server.createCitizen({ villageCode: code });
  const citizen = await openPhone({ account, state });

  await citizen.tapButton('Send SOS');

  await expectText(citizen, 'Set the pin so help can find you');
  expect((await account.get('/incidents')).body.items).toMatchObject([
    { lat, lng, locationSource: 'village_centroid' },
  ]);
});

test('does not accept the unmoved village centroid as a manual pin', async () => {
  const account = await server.createCitizen();
  const incident = await submitSos(account, { lat: null, lng: null });
  const citizen = await openPhone({ account, state, path: `/tracking/${incident.id}` });

  await citizen.tapButton(/Set the pin/);

  const confirmButton = citizen.page.getByRole('button', { name: 'Confirm this spot' });
  expect(await confirmButton.isDisabled()).toBe(true);
});

test('moves the pin to a searched village and then by dragging the map', async () => {
  const village = villages.at(-1);
  const account = await server.createCitizen();
  const incident = await submitSos(account, { lat: null, lng: null });
  const citizen = await openPhone({ account, state, path: `/tracking/${incident.id}` });
  const { page } = citizen;
  const map = page.getByTestId('map').last();

  await citizen.tapButton(/Set the pin/);
  await citizen.tapButton('Search a barangay');
  await page.locator('input').fill(village.name);
  await citizen.tapButton(`${village.name} ${village.municipality}`);
  await map.dragTo(map, {
    sourcePosition: { x: 100, y: 200 },
    targetPosition: { x: 100, y: 300 },
    steps: 5,
  });
  await citizen.tapButton('Confirm this spot');

  await expect
    .poll(() => getIncident(account, incident))
    .toMatchObject({ locationSource: 'manual' });
  const { lat, lng } = await getIncident(account, incident);
  expect(lng).toBeCloseTo(village.lng, 4);
  expect(lat - village.lat).toBeCloseTo(0.001, 3);
});
