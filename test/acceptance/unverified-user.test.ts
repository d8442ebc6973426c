import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { createPendingCitizen } from '../support/account-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('explains a pending verification and offers the hotline when SOS is tapped', async () => {
  const citizen = await openPhone({ account: await createPendingCitizen(server) });

  await citizen.tapButton('Send SOS');
  await expectText(citizen, /^Verification is pending$/);
  await citizen.tapButton('Call the hotline now');

  expect((await citizen.getState()).openedUrls).toEqual(['tel:911']);
});
