import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();

test('reopens the report after the app is terminated behind the camera', async () => {
  const citizen = await openPhone({ account: await server.createCitizen(), path: '/report/fire' });
  const { page } = citizen;
  const description = page.getByRole('textbox', { name: 'What is happening?' });
  await description.fill('Sunog sa Santo Niño 🔥');
  await citizen.tapButton('Camera');
  await citizen.waitForText('1 of 5');
  await citizen.setState({ isCameraLeftOpen: true });
  await citizen.tapButton('Camera');

  await page.goto(new URL('/', page.url()).href);

  await expectText(citizen, '1 of 5');
  expect(await description.inputValue()).toBe('Sunog sa Santo Niño 🔥');
});
