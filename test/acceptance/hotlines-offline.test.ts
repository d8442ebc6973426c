import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();

test('calls a hotline after an offline restart, though the tab was never opened online', async () => {
  const dispatcher = await server.createDispatcher();
  await dispatcher.put(`/hotlines/${randomUUID()}`, {
    category: 'rescue',
    label: 'Coast Guard',
    number: '(086) 000 0002',
  });
  const citizen = await openPhone({ account: await server.createCitizen() });
  await citizen.page.waitForFunction(() => JSON.stringify(sessionStorage).includes('Coast Guard'));
  await citizen.setState({ isAirplaneMode: true });
  await citizen.page.reload();

  await citizen.page.getByRole('tab', { name: 'Hotlines' }).click();
  await citizen.tapButton('Call Coast Guard, (086) 000 0002');

  expect(await citizen.getState()).toMatchObject({
    isAirplaneMode: true,
    openedUrls: ['tel:+63860000002'],
  });
});

test('calls 911 and 143 on a first launch without network', async () => {
  const phone = await openPhone({ path: '/hotline-directory', state: { isAirplaneMode: true } });

  await phone.tapButton('Call National emergency, 911');
  await phone.tapButton('Call Red Cross, 143');

  expect((await phone.getState()).openedUrls).toEqual(['tel:911', 'tel:143']);
});
