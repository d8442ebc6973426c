import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { createSubmittedIncident } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('cancels a submitted incident from Live Tracking', async () => {
  const { citizen: account, incident } = await createSubmittedIncident(server);
  const citizen = await openPhone({ account, path: `/tracking/${incident.id}` });

  await citizen.tapButton('Cancel request');
  await citizen.tapButton('Yes, cancel it');

  await expectText(citizen, 'You cancelled this request');
});

test('removes the cancel button when a dispatcher acknowledges', async () => {
  const { incident, ...accounts } = await createSubmittedIncident(server);
  const citizen = await openPhone({ account: accounts.citizen, path: `/tracking/${incident.id}` });
  const dispatcher = await openPhone({
    account: accounts.dispatcher,
    path: `/incidents/${incident.id}`,
  });
  await citizen.waitForText('Cancel request');

  await dispatcher.tapButton('Acknowledge');

  await expectText(citizen, 'A dispatcher has seen your request');
  await expect.poll(() => citizen.hasText('Cancel request')).toBe(false);
});
