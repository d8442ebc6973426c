import type { BrowserPhone } from '../../browser/browser-phone';
import { seedTyphoonNight } from '../../server/typhoon-night';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const LIST_PATTERN = /\/incidents\?/;

function tapChoice(
  { page }: BrowserPhone,
  role: 'radio' | 'checkbox',
  name: string,
): Promise<void> {
  return page.getByRole(role, { name }).first().click();
}

export const scenarios: Scenarios = {
  async queueStates({ createAccount, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    const phone = await openPhone({ account, preparePage: stallRequests(LIST_PATTERN) });
    await phone.waitForText('Log a call');
    await capture(phone, 'queue-loading');
    await failRequests(LIST_PATTERN)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'queue-error');
    await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
    await phone.page.reload();
    await phone.waitForText('No open requests');
    await capture(phone, 'queue-empty');
  },

  async typhoonNight(context) {
    const { server, createAccount, openPhone, capture } = context;
    const account = await createAccount('dispatcher');
    const { newSos } = await seedTyphoonNight(server.context, context, account);
    const phone = await openPhone({ account });
    await phone.waitForText('Open · 200');
    await capture(phone, 'queue-typhoon');

    await phone.page.goto(`${phone.page.url()}?incidentId=${newSos.id}`);
    await phone.waitForText('From its station');
    await capture(phone, 'queue-selected');
    await phone.page
      .getByRole('button', { name: /^Assign / })
      .first()
      .click();
    await phone.tapButton(/^Next new/);
    await phone.waitForText('39 possible duplicates');
    await capture(phone, 'incident-duplicates');
    await phone.tapButton('39 possible duplicates');
    await tapChoice(phone, 'checkbox', 'Select all');
    await capture(phone, 'incident-link');
    await phone.tapButton(/^Link 39/);
    await phone.page
      .getByRole('button', { name: /^Assign / })
      .first()
      .click();
    await phone.waitForText('Add a unit');
    await capture(phone, 'incident-linked');

    await phone.tapButton('More');
    await phone.tapButton('Resolve');
    await tapChoice(phone, 'radio', 'Help was given');
    await capture(phone, 'incident-resolve');
    await phone.tapButton('Resolve and close');
    await phone.tapButton('Confirm 39 linked reports');
    await tapChoice(phone, 'checkbox', 'Select all');
    await capture(phone, 'incident-confirm-linked');
    await phone.tapButton('Close');
    await phone.tapButton('Close the details');
    await phone.waitForText('Linked reports to confirm');
    await capture(phone, 'queue-backlog');

    await phone.tapButton(/^Waiting for a unit/);
    await capture(phone, 'queue-in-progress');
    await phone.tapButton('Search');
    await phone.page.getByRole('textbox').fill('oxygen');
    await capture(phone, 'queue-search');
    await phone.page.getByRole('textbox').fill('volcano');
    await capture(phone, 'queue-no-matches');
    await phone.tapButton('Show all open requests');
    await phone.tapButton(/^Open ·/);
    await capture(phone, 'queue-filter');
    await tapChoice(phone, 'radio', 'All closed');
    await phone.waitForText('Help was given');
    await capture(phone, 'queue-closed');
    await phone.page.getByRole('tab', { name: 'Units' }).click();
    await phone.waitForText('All · 12');
    await capture(phone, 'units-typhoon');
  },
};
