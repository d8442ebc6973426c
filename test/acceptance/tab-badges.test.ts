import { expect, test } from 'vitest';
import { setUpAcceptanceTest } from '../support/acceptance';
import { saveAlert } from '../support/alert-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('counts a new draft on the Alerts tab while the queue is open', async () => {
  const account = await server.createDispatcher();
  const { page } = await openPhone({ account, path: '/queue' });
  const alertsTab = page.getByRole('tab', { name: 'Alerts' });
  await alertsTab.waitFor();

  await saveAlert(account, { isDraft: true });

  await expect
    .poll(() => alertsTab.getAttribute('aria-label'), { timeout: 20_000 })
    .toBe('Alerts, 1 draft');
});

test("counts an active alert on the citizen's Alerts tab while Home is open", async () => {
  await saveAlert(await server.createDispatcher());

  const { page } = await openPhone({ account: await server.createCitizen() });

  const alertsTab = page.getByRole('tab', { name: 'Alerts' });
  await expect
    .poll(() => alertsTab.getAttribute('aria-label'), { timeout: 20_000 })
    .toBe('Alerts, 1 active');
});
