import { failRequests, type Scenarios, stallRequests } from '../scenario';

export const scenarios: Scenarios = {
  async citizen({ server, createAccount, submitIncident, openPhone, capture }) {
    const account = await createAccount('citizen', { phone: '+639170000001' });
    await submitIncident(account);
    // An unread notification would show as a toast over the header.
    await server.context.database.deleteFrom('notifications').execute();
    const phone = await openPhone({
      account,
      path: '/settings',
      state: { notificationPermission: 'blocked' },
    });
    await phone.page.getByRole('switch', { name: /Community alerts/ }).click();
    await capture(phone, 'settings-citizen');
    await phone.tapButton(/^Language/);
    await capture(phone, 'settings-language');
    await phone.tapButton('Close');
    await phone.tapButton(/Edit/);
    await phone.page.getByLabel('Full name').fill('Demo Citizen Peña');
    await capture(phone, 'profile-changed');
    await phone.tapButton('Back');
    await capture(phone, 'profile-discard');
    await phone.tapButton('Discard');
    await phone.page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
    await capture(phone, 'settings-denied');

    await phone.tapButton('Delete account');
    await phone.waitForText('What is deleted');
    await capture(phone, 'delete-account-full');
    await phone.tapButton('Delete account');
    await phone.tapButton('Delete my account');
    await phone.waitForText('Keep my account');
    await capture(phone, 'delete-account-scheduled');
    await phone.tapButton('Keep my account');
    await phone.waitForText('Phone permissions');

    await phone.setState({ isAirplaneMode: true });
    await phone.page.evaluate(() =>
      window.previewPhone.services.outbox.enqueue({
        kind: 'incident',
        body: { type: 'unspecified' },
      }),
    );
    await phone.tapButton('Sign out');
    await capture(phone, 'settings-sign-out-unsent');
    await phone.tapButton('Discard and sign out');
    await phone.waitForText('Hotlines');
  },

  async responder({ createUnit, openPhone, capture }) {
    const { crew } = await createUnit();
    const phone = await openPhone({ account: crew, path: '/settings' });
    await phone.waitForText('Allowed');
    await capture(phone, 'settings-responder');
  },

  async staff({ createAccount, createUnit, openPhone, capture }) {
    const account = await createAccount('dispatcher', { phone: '+639170000010' });
    await createUnit({}, { fullName: 'Demo Responder 1', phone: '+639170000011' });
    const phone = await openPhone({ account, path: '/staff' });
    await phone.tapButton('Add staff member');
    await phone.page
      .getByLabel('Full name')
      .fill('Demo Responder With A Very Long Name De La Peña');
    await phone.tapButton('Continue');
    await capture(phone, 'staff-new-invalid');
    await phone.page.getByLabel('Mobile number').fill('9170000012');
    await phone.tapButton('Continue');
    await capture(phone, 'staff-new-confirm');
    await phone.tapButton('Add staff member');
    await phone.waitForText('No unit yet');
    await phone.page.reload();
    await phone.waitForText('No unit yet');
    await capture(phone, 'staff-full');
    await phone.tapButton(/Demo Dispatcher/);
    await capture(phone, 'staff-member');
    await phone.tapButton('Remove from staff');
    await phone.waitForText('Remove from staff?');
    await phone.tapButton('Remove from staff');
    await phone.waitForText('at least one dispatcher');
    await capture(phone, 'staff-last-dispatcher');

    await stallRequests(/\/staff$/)(phone.page);
    await phone.page.reload();
    await phone.page.getByRole('progressbar').waitFor();
    await capture(phone, 'staff-loading');
    await failRequests(/\/staff$/)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'staff-error');
  },
};
