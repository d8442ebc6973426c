import type { BrowserPhone } from '../../browser/browser-phone';
import { type Scenarios, stallRequests } from '../scenario';

/** Stops the page's timers one second into the countdown that `buttonName` starts. */
async function pauseInCountdown(
  { page, tapButton }: BrowserPhone,
  buttonName: string,
): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await tapButton(buttonName);
  await page.getByRole('button', { name: 'Cancel', exact: true }).waitFor();
  await page.clock.runFor(1100);
  await page.getByText('2', { exact: true }).waitFor();
  await page.clock.runFor(100);
}

export const scenarios: Scenarios = {
  async home(context) {
    const { createAccount, openPhone, capture, submitIncident, locations } = context;
    const account = await createAccount('citizen');
    const phone = await openPhone({ account, state: { position: null } });
    await phone.waitForText('Finding your location');
    await capture(phone, 'home-locating');
    await phone.setState({ position: locations.townCenter, accuracyM: 450 });
    await phone.waitForText('Low accuracy');
    await capture(phone, 'home-low-accuracy');
    await phone.setState({ position: locations.townCenter, accuracyM: 8 });
    await phone.waitForText('within 8 m');
    const incident = await submitIncident(account);
    await phone.waitForText('Tap to follow');
    await capture(phone, 'home-active-request');
    const unit = await context.createUnit();
    const assignment = await context.assignUnit(await createAccount('dispatcher'), incident, unit);
    await context.reportStatus(unit, assignment, 'en_route');
    await phone.waitForText('Help is on the way');
    await capture(phone, 'home-help-on-the-way');
    await phone.setState({ isAirplaneMode: true });
    await phone.page.reload();
    await phone.waitForText('may have changed');
    await capture(phone, 'home-offline');
  },

  async unverifiedHome({ createAccount, openPhone, capture }) {
    const account = await createAccount('citizen', { verification: 'pending' });
    const phone = await openPhone({ account, state: { locationPermission: 'blocked' } });
    await phone.waitForText('Location is off');
    await capture(phone, 'home-unverified-location-denied');
  },

  async sending({ createAccount, callApi, openPhone, capture }) {
    await callApi(await createAccount('dispatcher'), 'PUT', '/office-numbers', {
      smsNumber: '+639170000098',
    });
    const phone = await openPhone({
      account: await createAccount('citizen'),
      preparePage: (page) =>
        Promise.all([page.clock.install(), stallRequests(/\/incidents$/)(page)]),
    });
    await phone.waitForText('within 8 m');
    await pauseInCountdown(phone, 'Send SOS');
    await capture(phone, 'countdown-running');
    await phone.page.clock.runFor(2500);
    await phone.waitForText('Sending now');
    await capture(phone, 'sending-slow');
    await phone.setState({ isAirplaneMode: true });
    await phone.page.clock.runFor(16_000);
    await phone.page.clock.resume();
    await phone.waitForText('Your SOS is queued');
    await capture(phone, 'sending-queued');
    await phone.tapButton('Back');
    await capture(phone, 'home-queued');
    await phone.tapButton(/Tap to call or text/);
    await phone.tapButton('Cancel request');
    await capture(phone, 'sending-cancel-confirmation');
    await phone.tapButton('Yes, cancel it');
    await phone.waitForText('Cancellation not sent yet');
    await capture(phone, 'home-cancellation-queued');
  },

  async refusedSos({ server, createAccount, openPhone, capture }) {
    const account = await createAccount('citizen');
    const phone = await openPhone({
      account,
      state: { position: null },
      preparePage: (page) => page.clock.install(),
    });
    await phone.waitForText('Finding your location');
    await pauseInCountdown(phone, 'Send SOS');
    await capture(phone, 'countdown-without-location');
    await server.context.database.updateTable('users').set({ verification: 'pending' }).execute();
    await phone.page.clock.resume();
    await phone.waitForText('No dispatcher has your request');
    await capture(phone, 'sending-refused');
  },

  async practice({ createAccount, openPhone, capture }) {
    const phone = await openPhone({
      account: await createAccount('citizen'),
      path: '/practice',
      preparePage: (page) => page.clock.install(),
    });
    await phone.waitForText('Try SOS safely');
    await capture(phone, 'practice-start');
    await pauseInCountdown(phone, 'Start the practice countdown');
    await capture(phone, 'practice-countdown');
    await phone.page.clock.resume();
    await phone.waitForText('Practice: Sent');
    for (let count = 0; count < 3; count++) await phone.tapButton('Show the next step');
    await capture(phone, 'practice-tracking');
    for (let count = 0; count < 2; count++) await phone.tapButton('Show the next step');
    await capture(phone, 'practice-summary');
  },
};
