import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();

test('creates no incident when the countdown is cancelled', async () => {
  const account = await server.createCitizen();
  const citizen = await openPhone({ account, preparePage: (page) => page.clock.install() });

  await citizen.tapButton('Send SOS');
  await citizen.tapButton('Cancel');
  await citizen.page.clock.runFor(5000);
  await citizen.page.evaluate(() => window.previewPhone.services.outbox.flushEntries());

  await expectText(citizen, 'Need help?');
  expect((await account.get('/incidents')).body.items).toEqual([]);
});

test('sends the SOS when the app is backgrounded during the countdown', async () => {
  const account = await server.createCitizen();
  const citizen = await openPhone({ account, preparePage: (page) => page.clock.install() });
  await citizen.waitForText('Need help?');
  await citizen.page.clock.pauseAt(Date.now() + 2000);
  await citizen.tapButton('Send SOS');
  await citizen.waitForText('Sending SOS');

  await citizen.setState({ isForeground: false });

  await expect.poll(async () => (await account.get('/incidents')).body.items).toHaveLength(1);
});
