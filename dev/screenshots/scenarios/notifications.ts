import { randomUUID } from 'node:crypto';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const INBOX_REQUEST = /\/me\/notifications/;
const path = '/notifications';

export const scenarios: Scenarios = {
  async inbox({
    createAccount,
    createUnit,
    submitIncident,
    assignUnit,
    reportStatus,
    openPhone,
    capture,
  }) {
    const account = await createAccount('citizen');
    const phone = await openPhone({ account, path });
    await phone.waitForText('No notifications yet');
    await capture(phone, 'notifications-empty');

    const unit = await createUnit();
    const incident = await submitIncident(account);
    const assignment = await assignUnit(await createAccount('dispatcher'), incident, unit);
    await phone.waitForText('A unit is getting ready');
    await phone.tapButton('Back');
    await phone.page.getByRole('tab', { name: 'History' }).click();
    await phone.page.waitForURL(/history/);
    await reportStatus(unit, assignment, 'en_route');
    await phone.waitForText('Open your request for details.');
    await capture(phone, 'notifications-toast');

    await reportStatus(unit, assignment, 'on_scene');
    await phone.page.getByRole('tab', { name: 'Home' }).click();
    await phone.tapButton(/^Notifications/);
    await phone.waitForText('Earlier');
    await capture(phone, 'notifications-full');

    await phone.setState({ isAirplaneMode: true });
    await phone.page.reload();
    await phone.waitForText('No connection');
    await capture(phone, 'notifications-offline');

    const crewPhone = await openPhone({ account: unit.crew, path });
    await crewPhone.waitForText('New assignment');
    await capture(crewPhone, 'notifications-responder');
  },

  async unavailableInbox({ createAccount, openPhone, capture }) {
    const account = await createAccount('citizen');
    const phone = await openPhone({ account, path, preparePage: stallRequests(INBOX_REQUEST) });
    await phone.waitForText('Notifications');
    await capture(phone, 'notifications-loading');

    await failRequests(INBOX_REQUEST)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'notifications-error');
  },

  async failures({ createAccount, openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount('citizen') });
    await phone.waitForText('Medical');
    await phone.page.evaluate((incidentId) => {
      const text =
        'We have moved to the roof of the chapel. There are five of us, and my grandmother cannot walk.';
      window.previewPhone.services.outbox.enqueue({ kind: 'note', incidentId, text });
    }, randomUUID());
    await phone.waitForText('Your note was not sent');
    await capture(phone, 'write-rejected');

    // The bell cannot render an inbox without items.
    await phone.page.evaluate(() =>
      window.previewPhone.services.inbox.store.setState({ items: undefined }),
    );
    await phone.waitForText('The app ran into a problem');
    await capture(phone, 'app-crashed');
    phone.errors.length = 0;
  },
};
