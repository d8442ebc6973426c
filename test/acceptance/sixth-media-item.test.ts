import { test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();

test('refuses a sixth item with a limit message', async () => {
  const citizen = await openPhone({
    account: await server.createCitizen(),
    path: '/report/fire',
    state: { librarySelection: Array(5).fill({ kind: 'photo' }) },
  });
  await citizen.tapButton('Library');
  await citizen.waitForText('5 of 5');

  await citizen.tapButton('Camera');

  await expectText(citizen, 'You can add up to 5 photos or videos.');
  await expectText(citizen, '5 of 5');
});
