import { expect, test } from 'vitest';
import { setUpAcceptanceTest } from '../support/acceptance';
import { getIncident } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

function countLoadedPhotos({ page }) {
  return page
    .getByRole('button', { name: /^Photo \d$/ })
    .locator('img')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
}

test('shows a dispatcher both photos of a fire report', async () => {
  const reporter = await server.createCitizen();
  const citizen = await openPhone({ account: reporter });

  await citizen.tapButton(/Fire/);
  await citizen.tapButton('Camera');
  await citizen.tapButton('Library');
  await citizen.waitForText('2 of 5');
  await citizen.tapButton('Send report');

  await citizen.waitForText('Waiting for a dispatcher');
  const [incident] = (await reporter.get('/incidents')).body.items;
  await expect
    .poll(() => getIncident(reporter, incident))
    .toMatchObject({ type: 'fire', media: [{ uploadState: 'done' }, { uploadState: 'done' }] });
  const dispatcher = await openPhone({
    account: await server.createDispatcher(),
    path: `/incidents/${incident.id}`,
  });
  await expect.poll(() => countLoadedPhotos(dispatcher), { timeout: 20_000 }).toBe(2);
});
