import { randomUUID } from 'node:crypto';
import { toCoordinates } from '@dispatch/common/domain/coordinates';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

export const scenarios: Scenarios = {
  async waiting({ server, createAccount, submitIncident, openPhone, capture }) {
    const account = await createAccount('citizen');
    const { id } = await submitIncident(account, { lat: null, lng: null });
    const phone = await openPhone({
      account,
      path: `/tracking/${id}`,
      state: { locationPermission: 'denied' },
    });
    await phone.waitForText('Set the pin');
    await capture(phone, 'tracking-location-denied');
    await phone.tapButton(/Set the pin/);
    await phone.waitForText('Confirm this spot');
    await capture(phone, 'tracking-pin-picker');
    const createdAt = new Date(Date.now() - 2 * MINUTE_MS);
    await server.context.database.updateTable('incidents').set({ createdAt }).execute();
    await phone.page.getByTestId('map').last().click();
    await phone.tapButton('Confirm this spot');
    await phone.waitForText('No answer yet');
    await capture(phone, 'tracking-overdue');

    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton('Cancel request');
    await phone.tapButton('Yes, cancel it');
    await phone.waitForText('No connection');
    await capture(phone, 'tracking-offline-cancellation-queued');
    await phone.tapButton('Add note');
    await phone.page.getByRole('textbox').fill('Blue gate beside the chapel.');
    await capture(phone, 'tracking-note');
    await phone.tapButton('Send note');
    await phone.page.getByText('Not sent yet', { exact: true }).scrollIntoViewIfNeeded();
    await capture(phone, 'tracking-unsent-note');
  },

  async progress(context) {
    const { server, locations, createAccount, callApi, reportPosition, capture } = context;
    const account = await createAccount('citizen');
    const dispatcher = await createAccount('dispatcher');
    const unit = await context.createUnit();
    const incident = await context.submitIncident(account);
    const path = `/incidents/${incident.id}`;
    await reportPosition(unit, locations.hospital, new Date(Date.now() - 3 * MINUTE_MS));
    const assignment = await context.assignUnit(dispatcher, incident, unit);
    const phone = await context.openPhone({ account, path: `/tracking/${incident.id}` });
    await phone.waitForText('is getting ready');
    await capture(phone, 'tracking-dispatched');
    await context.reportStatus(unit, assignment, 'en_route');
    await phone.waitForText('Help is on the way');
    await capture(phone, 'tracking-stale-position');

    const route = server.context.province.findRoute(locations.hospital, incident);
    const vertex = route.geometry?.coordinates[2];
    await reportPosition(unit, vertex ? toCoordinates(vertex) : locations.hospital);
    await phone.waitForText('Live');
    await capture(phone, 'tracking-en-route');
    const text = 'The bridge is flooded, so the crew is taking the upper road. Stay indoors.';
    await callApi(dispatcher, 'POST', `${path}/messages`, { requestId: randomUUID(), text });
    await phone.waitForText(text);
    await capture(phone, 'tracking-dispatcher-message');
    await callApi(dispatcher, 'POST', `/assignments/${assignment.id}/release`, {});
    await phone.waitForText('Finding another unit');
    await capture(phone, 'tracking-finding-unit');
    await phone.tapButton('Show details');
    await phone.page.getByText('Help is no longer needed').scrollIntoViewIfNeeded();
    await capture(phone, 'tracking-details');
    await phone.tapButton('Hide details');
    await callApi(dispatcher, 'POST', `${path}/status`, {
      status: 'resolved',
      outcome: 'referred',
    });
    await phone.waitForText('This request is closed');
    await capture(phone, 'tracking-closed');
  },

  async island(context) {
    const { locations, createAccount, callApi, submitIncident, openPhone, capture } = context;
    const [account, neighbor] = [await createAccount('citizen'), await createAccount('citizen')];
    const dispatcher = await createAccount('dispatcher');
    const unit = await context.createUnit({ kind: 'boat', name: 'Provincial Sea Rescue Boat 12' });
    const report = { ...locations.islandWithoutRoads, type: 'rescue' } as const;
    const incident = await submitIncident(account, report);
    const linkedReport = await submitIncident(neighbor, report);
    const assignment = await context.assignUnit(dispatcher, incident, unit);
    await context.reportStatus(unit, assignment, 'en_route');
    await context.reportPosition(unit, locations.townCenter);
    const state = { position: locations.islandWithoutRoads };
    const phone = await openPhone({ account, state, path: `/tracking/${incident.id}` });
    await phone.waitForText('No road reaches you');
    await capture(phone, 'tracking-no-road');
    await context.reportPosition(unit, { ...incident, lat: incident.lat - 0.001 });
    await context.reportStatus(unit, assignment, 'on_scene');
    await phone.waitForText('Help has arrived');
    await capture(phone, 'tracking-on-scene');
    // Any response would correct the phone's clock again.
    await stallRequests(/\/(incidents|me|hotlines|alerts|road-closures)\b/)(phone.page);
    await phone.page.clock.setSystemTime(Date.now() + 20 * MINUTE_MS);
    await phone.page.reload();
    await phone.waitForText('Refreshing. Last updated');
    await capture(phone, 'tracking-refreshing');

    const incidentIds = [linkedReport.id];
    await callApi(dispatcher, 'POST', `/incidents/${incident.id}/links`, { incidentIds });
    const linkedPhone = await openPhone({
      account: neighbor,
      state,
      path: `/tracking/${linkedReport.id}`,
      preparePage: (page) => page.routeWebSocket(/./, (socket) => socket.close()),
    });
    await linkedPhone.waitForText('Responders are in your area');
    await linkedPhone.waitForText('No live updates');
    await capture(linkedPhone, 'tracking-linked-reconnecting');
  },

  async unavailable({ createAccount, openPhone, capture }) {
    const options = { account: await createAccount('citizen'), path: `/tracking/${randomUUID()}` };
    const loadingPhone = await openPhone({ ...options, preparePage: stallRequests(/\/incidents/) });
    await loadingPhone.waitForText('Call dispatch');
    await capture(loadingPhone, 'tracking-loading');
    const failingPhone = await openPhone({ ...options, preparePage: failRequests(/\/incidents/) });
    await failingPhone.waitForText('Try again');
    await capture(failingPhone, 'tracking-error');
  },
};
