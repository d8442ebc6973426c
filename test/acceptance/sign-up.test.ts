import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { signIn } from '../support/sign-in';

const { server, openPhone } = await setUpAcceptanceTest();

async function fillProfile({ page, tapButton }) {
  const [village] = server.context.province.villages;
  await page.getByLabel('Full name').fill('Demo Peña');
  await tapButton('Month');
  await tapButton('March');
  await page.getByLabel('Day', { exact: true }).fill('4');
  await page.getByLabel('Year').fill('1985');
  await tapButton('Barangay');
  await page.getByLabel('Search barangay or town').fill(village.name);
  await tapButton(`${village.name} ${village.municipality}`);
  await page.getByLabel('Emergency contact').fill('0917 000 0099');
  await page.getByRole('checkbox').click();
  await tapButton('Continue');
}

test('leads a new citizen from the first launch to a verified account', async () => {
  const citizen = await openPhone({
    state: { locationPermission: 'undetermined', notificationPermission: 'undetermined' },
  });
  const dispatcher = await openPhone({
    account: await server.createDispatcher(),
    path: '/verifications',
  });

  await signIn(citizen, server, '+639170000001');
  await fillProfile(citizen);
  await citizen.waitForText('Be ready before an emergency');
  await citizen.tapButton('Continue');
  await citizen.tapButton('Photograph your ID');
  await citizen.tapButton('Take a selfie');
  await citizen.tapButton('Send for review');
  await dispatcher.tapButton(/Demo Peña/);
  await dispatcher.waitForText('4 March 1985');
  await dispatcher.tapButton('Verify');
  await dispatcher.waitForText('Verify this person?');
  await dispatcher.tapButton('Verify');

  await expectText(citizen, 'SOS is ready');
  expect(await citizen.getState()).toMatchObject({
    locationPermission: 'granted',
    notificationPermission: 'granted',
  });
});

test('returns to the verification draft after a termination behind the camera', async () => {
  const account = await server.createCitizen({ verification: 'unverified' });
  const citizen = await openPhone({ account, path: '/verification' });
  await citizen.tapButton('Photograph your ID');
  await citizen.waitForText('Retake ID photo');
  await citizen.setState({ isCameraLeftOpen: true });
  await citizen.tapButton('Take a selfie');

  await citizen.page.goto(new URL('/', citizen.page.url()).href);

  await expectText(citizen, 'Retake ID photo');
});
