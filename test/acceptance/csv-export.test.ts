import { seedPastMonth } from '@dispatch/dev/server/past-incidents';
import { expect, test } from 'vitest';
import { setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();

async function readSharedFile({ page }) {
  const url = await page.waitForFunction(() => window.previewPhone.store.getState().openedUrls[0]);
  return url.evaluate(async (blobUrl) => (await fetch(blobUrl)).text());
}

test('shares a CSV file with one row for each incident that Reports counts', async () => {
  await seedPastMonth(server.context);
  const phone = await openPhone({ account: await server.createDispatcher(), path: '/reports' });
  const countText = await phone.page.getByText(/^\d+ incidents$/).textContent();

  await phone.tapButton('Export as CSV');

  const rows = (await readSharedFile(phone)).trim().split('\n').slice(1);
  expect(`${rows.length} incidents`).toBe(countText);
});
