import { seedAlert, seedAlertsAndHotlines } from '../../server/seed-alerts-and-hotlines';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const ALERT_AND_MAP_REQUESTS = /\/(alerts|map\/incidents)$/;

/** The camera's padding puts a focused marker this far below the map's center. */
const FOCUS_OFFSET_PX = 30;

const NEARBY_INCIDENTS = [
  { type: 'fire', latOffset: -0.004, lngOffset: 0.016 },
  { type: 'rescue', latOffset: 0.002, lngOffset: -0.026 },
  { type: 'disaster', latOffset: -0.024, lngOffset: -0.02 },
  { type: 'medical', latOffset: -0.024, lngOffset: -0.02 },
  { type: 'unspecified', latOffset: -0.025, lngOffset: -0.021 },
] as const;

export const scenarios: Scenarios = {
  async full(context) {
    const { createAccount, submitIncident, openPhone, capture, locations } = context;
    const dispatcher = await createAccount('dispatcher');
    await seedAlertsAndHotlines(context, dispatcher);
    const { lat, lng } = locations.townCenter;
    for (const { type, latOffset, lngOffset } of NEARBY_INCIDENTS) {
      await submitIncident(await createAccount('citizen'), {
        type,
        lat: lat + latOffset,
        lng: lng + lngOffset,
      });
    }
    const account = await createAccount('citizen');
    const phone = await openPhone({ account, path: '/map' });
    await phone.waitForText('You are inside this area');
    await capture(phone, 'map-full');
    await phone.tapButton('Hospitals');
    await capture(phone, 'map-hospitals');
    await submitIncident(account, { type: 'medical', lat: lat - 0.012, lng: lng + 0.004 });
    await phone.tapButton('Incidents');
    await phone.waitForText('Your request');
    await capture(phone, 'map-incidents');

    await phone.page.getByRole('tab', { name: 'Alerts' }).click();
    await capture(phone, 'alerts-full');
    await phone.tapButton(/Move to higher ground/);
    await capture(phone, 'alert-full');
    await phone.tapButton('Back');
    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton(/Landslide/);
    await phone.waitForText(/No connection/);
    await capture(phone, 'alert-offline');
    await phone.tapButton('Back');
    await capture(phone, 'alerts-offline');
    await phone.page.getByRole('tab', { name: 'Map' }).click();
    await phone.tapButton('All');
    await capture(phone, 'map-offline');
  },

  async selection({ createAccount, submitIncident, openPhone, capture }) {
    await submitIncident(await createAccount('citizen'), { type: 'fire' });
    const phone = await openPhone({ account: await createAccount('citizen'), path: '/map' });
    await phone.tapButton(/Fire/);
    const map = phone.page.getByTestId('map');
    await phone.page.waitForLoadState('networkidle');
    await phone.page.locator('[data-map-state=idle]').waitFor();
    const { width, height } = await map.evaluate((element) => element.getBoundingClientRect());
    await map.click({ position: { x: width / 2, y: height / 2 + FOCUS_OFFSET_PX } });
    await phone.waitForText('Show the whole list');
    await capture(phone, 'map-selection');
  },

  async longText(context) {
    const { createAccount, openPhone, capture, callApi } = context;
    const dispatcher = await createAccount('dispatcher');
    const alert = await seedAlert(context, dispatcher, {
      title:
        'Forced evacuation of all coastal and low-lying barangays before the storm surge arrives late this evening',
      body: 'Waves of up to three meters are expected along the whole coast. Bring water, medicine and your papers.\n\n'.repeat(
        4,
      ),
      severity: 'critical',
    });
    const phone = await openPhone({
      account: await createAccount('citizen'),
      path: '/map',
      state: { locationPermission: 'blocked' },
    });
    await phone.waitForText(/Forced evacuation/);
    await capture(phone, 'map-denied');
    await phone.tapButton(/Forced evacuation/);
    await capture(phone, 'alert-long-text');
    await callApi(dispatcher, 'POST', `/alerts/${alert.id}/withdrawal`);
    await phone.waitForText('This alert has ended');
    await capture(phone, 'alert-ended');
    await phone.tapButton('Go back');
    await capture(phone, 'map-empty');
    await phone.page.getByRole('tab', { name: 'Alerts' }).click();
    await capture(phone, 'alerts-empty');
  },

  async unavailable({ createAccount, openPhone, capture }) {
    const phone = await openPhone({
      account: await createAccount('citizen'),
      path: '/map',
      preparePage: stallRequests(ALERT_AND_MAP_REQUESTS),
    });
    await phone.waitForText('Hospitals');
    await capture(phone, 'map-loading');
    await phone.page.getByRole('tab', { name: 'Alerts' }).click();
    await capture(phone, 'alerts-loading');
    await failRequests(ALERT_AND_MAP_REQUESTS)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'alerts-error');
    await phone.page.getByRole('tab', { name: 'Map' }).click();
    await phone.waitForText('This map is incomplete');
    await capture(phone, 'map-error');
  },
};
