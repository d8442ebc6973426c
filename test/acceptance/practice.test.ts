import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();
const STEP_COUNT = 5;

test('queues, sends and shares nothing during a whole practice SOS', async () => {
  const account = await server.createCitizen();
  const citizen = await openPhone({ account });

  await citizen.tapButton('Practice SOS');
  await citizen.tapButton('Start the practice countdown');
  for (let index = 0; index < STEP_COUNT; index++) await citizen.tapButton('Show the next step');

  await expectText(citizen, 'Practice finished');
  expect(
    await citizen.page.evaluate(() => window.previewPhone.services.outbox.store.getState()),
  ).toMatchObject({ entries: [], outcomes: [] });
  expect((await account.get('/incidents')).body.items).toEqual([]);
  expect((await citizen.getState()).isBackgroundLocationRunning).toBe(false);
});
