import { randomUUID } from 'node:crypto';
import { seedHotlines } from '../../server/seed-alerts-and-hotlines';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

export const scenarios: Scenarios = {
  async citizen(context) {
    const { createAccount, openPhone, capture } = context;
    await seedHotlines(context, await createAccount('dispatcher'));
    const phone = await openPhone({ account: await createAccount('citizen'), path: '/hotlines' });
    await phone.waitForText('Coast Guard');
    await capture(phone, 'hotlines-full');
  },

  async firstLaunch({ openPhone, capture }) {
    const phone = await openPhone({
      path: '/hotline-directory',
      preparePage: stallRequests(/\/hotlines$/),
    });
    await phone.waitForText('Red Cross');
    await capture(phone, 'hotline-directory-loading');
    await failRequests(/\/hotlines$/)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'hotline-directory-error');
    const offlinePhone = await openPhone({
      path: '/hotline-directory',
      state: { isAirplaneMode: true },
    });
    await offlinePhone.waitForText('No connection');
    await capture(offlinePhone, 'hotline-directory-offline');
  },

  async editor(context) {
    const { createAccount, openPhone, capture, callApi } = context;
    const account = await createAccount('dispatcher');
    const phone = await openPhone({ account, path: '/admin' });
    await phone.tapButton(/^Hotlines/);
    await phone.waitForText('No hotlines yet');
    await capture(phone, 'managed-hotlines-empty');

    await seedHotlines(context, account);
    await callApi(account, 'PUT', `/hotlines/${randomUUID()}`, {
      category: 'rescue',
      label: 'Provincial Disaster Risk Reduction and Management Office, island operations center',
      number: '0917 000 0008',
    });
    await phone.waitForText(/island operations/);
    await capture(phone, 'managed-hotlines-long-text');
    await phone.tapButton('Reorder');
    await phone.tapButton('Move Coast Guard down');
    await capture(phone, 'managed-hotlines-ordering');
    await phone.tapButton('Done');
    await phone.tapButton(/^Coast Guard/);
    await capture(phone, 'hotline-form-full');
    await phone.tapButton('Delete hotline');
    await capture(phone, 'hotline-form-deleting');
    await phone.tapButton('Delete hotline');
    await phone.waitForText('Hotline deleted');
    await phone.page.getByText('Hotline deleted').waitFor({ state: 'hidden' });
    await phone.tapButton('Add a hotline');
    await phone.tapButton('Save');
    await phone.waitForText(/Enter a name/);
    await capture(phone, 'hotline-form-invalid');

    await phone.tapButton('Back');
    await phone.tapButton('Back');
    await phone.tapButton(/^Office numbers/);
    await capture(phone, 'office-numbers-full');
    await phone.page.getByLabel('Number for SOS texts').fill('0917');
    await phone.tapButton('Save');
    await capture(phone, 'office-numbers-invalid');
  },

  async unavailable({ createAccount, openPhone, capture }) {
    const phone = await openPhone({
      account: await createAccount('dispatcher'),
      path: '/admin',
      preparePage: failRequests(/\/hotlines$/),
    });
    await phone.tapButton(/^Hotlines/);
    await phone.waitForText('This did not load');
    await capture(phone, 'managed-hotlines-error');
    await phone.tapButton('Back');
    await phone.tapButton(/^Office numbers/);
    await phone.waitForText('This did not load');
    await capture(phone, 'office-numbers-error');
  },
};
