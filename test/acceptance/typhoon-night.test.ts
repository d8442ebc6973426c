import { formatSosMessage } from '@dispatch/common/domain/sos-message';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { createDemoData } from '@dispatch/dev/server/demo-data';
import { seedTyphoonNight } from '@dispatch/dev/server/typhoon-night';
import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { getIncident, submitSos } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

async function openTyphoonNight(viewport) {
  const account = await server.createDispatcher();
  const night = await seedTyphoonNight(
    server.context,
    createDemoData(server, DEMO_LOCATIONS),
    account,
  );
  return { ...night, account, phone: await openPhone({ account, viewport }) };
}

async function findNearestAmbulance(account, incident) {
  const { items } = (await account.get('/units')).body;
  const getMinutes = (unit) => server.context.province.findRoute(unit.station, incident).etaMinutes;
  return items
    .filter((unit) => unit.kind === 'ambulance' && unit.availability === 'available')
    .sort((first, second) => getMinutes(first) - getMinutes(second))[0];
}

test('assigns the nearest suitable unit to a new SOS in two taps', async () => {
  const { account, phone, newSos } = await openTyphoonNight('phone');
  const expectedUnit = await findNearestAmbulance(account, newSos);

  await phone.page
    .getByRole('button', { name: /Not seen yet/ })
    .first()
    .click();
  await phone.page
    .getByRole('button', { name: /^Assign / })
    .first()
    .click();

  await expect.poll(async () => (await getIncident(account, newSos)).unitId).toBe(expectedUnit.id);
});

test('links 40 reports of one landslide into one queue row in four taps', async () => {
  const { phone } = await openTyphoonNight('tablet');

  await phone.page
    .getByRole('button', { name: /^Disaster.*Not seen yet/ })
    .first()
    .click();
  await phone.tapButton('39 possible duplicates');
  await phone.page.getByRole('checkbox', { name: 'Select all 39' }).click();
  await phone.tapButton(/^Link 39 reports/);

  await expectText(phone, /^New · 1$/);
  await phone.tapButton('Search');
  await phone.page.getByRole('textbox').fill('landslide');
  await expectText(phone, /^Waiting for a unit · 1$/);
  await expectText(phone, '40 reports');
});

test("logs a pasted SOS text on one screen, and offers the sender's later request as a duplicate", async () => {
  const { phone } = await openTyphoonNight('tablet');
  const citizen = await server.createCitizen({ fullName: 'Demo Islander' });
  const coordinates = DEMO_LOCATIONS.islandWithoutRoads;
  const message = formatSosMessage(
    { type: 'rescue', fullName: citizen.fullName, coordinates, villageName: null },
    'fil',
  );

  await phone.tapButton('Log a call');
  await phone.page.getByLabel('Where is it?').fill(message);
  await phone.tapButton('Log and find a unit');

  await expectText(phone, '11.55000, 127.53000');
  await expectText(phone, 'Sent an SMS');
  const { number } = await submitSos(citizen, coordinates);
  await expectText(phone, `#${number} is from the same caller`);
});
