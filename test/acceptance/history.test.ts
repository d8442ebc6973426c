import { CREW_STATUSES } from '@dispatch/common/domain/incident-status';
import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import {
  createDispatchedIncident,
  postCrewStatus,
  postStatus,
  submitSos,
} from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('shows a resolved incident with its full status timeline', async () => {
  const { citizen: account, unit, assignment } = await createDispatchedIncident(server);
  for (const status of CREW_STATUSES) await postCrewStatus(unit.crew, assignment, status);
  const citizen = await openPhone({ account });
  const expectedTitles = [
    'You sent an SOS',
    'A dispatcher saw it',
    'Ambulance 2 was assigned',
    'Ambulance 2 set off',
    'Ambulance 2 arrived',
    'Ambulance 2 left for the hospital',
    'Resolved',
  ];

  await citizen.page.getByRole('tab', { name: 'History' }).click();
  await citizen.tapButton(/Resolved/);

  await expect
    .poll(() => citizen.page.innerText('body'))
    .toMatch(new RegExp(expectedTitles.join('.*'), 's'));
});

test('labels an incident that ended without help as closed', async () => {
  const { citizen: account, dispatcher, incident } = await createDispatchedIncident(server);
  await postStatus(dispatcher, incident, 'resolved', 'not_found');

  const citizen = await openPhone({ account, path: '/history' });

  await expectText(citizen, /^Closed$/);
});

test('loads the next page at the end of the list', async () => {
  const account = await server.createCitizen();
  await postStatus(account, await submitSos(account, { type: 'fire' }), 'cancelled');
  while ((await account.get('/incidents')).body.items.at(-1).type === 'fire') {
    await postStatus(account, await submitSos(account), 'cancelled');
  }
  const citizen = await openPhone({ account, path: '/history' });
  await citizen.page.getByText('Cancelled', { exact: true }).nth(3).hover();

  async function scrollToOldest() {
    await citizen.page.mouse.wheel(0, 10_000);
    return citizen.hasText('Fire');
  }

  await expect.poll(scrollToOldest, { interval: 200 }).toBe(true);
});
