import type { ClosureReason } from '@dispatch/common/api/road-closures';
import { type Coordinates, toCoordinates } from '@dispatch/common/domain/coordinates';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import { failRequests, type ScenarioContext, type Scenarios, stallRequests } from '../scenario';

const PATH = '/road-closures';

async function closeRoad(
  { callApi, createAccount }: ScenarioContext,
  location: Coordinates,
  reason: ClosureReason,
  durationHours: number,
): Promise<void> {
  const closedUntil = new Date(Date.now() + durationHours * HOUR_MS);
  await callApi(await createAccount('dispatcher'), 'POST', PATH, {
    ...location,
    reason,
    closedUntil,
  });
}

export const scenarios: Scenarios = {
  async closeAndReopen({ createAccount, openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount('dispatcher'), path: PATH });
    await phone.waitForText('No road is closed');
    await capture(phone, 'road-closures-empty');
    const map = phone.page.getByTestId('map');
    await map.click({ position: { x: 120, y: 130 } });
    await phone.waitForText('No road there');
    await capture(phone, 'road-closures-no-road');

    await phone.tapButton('Find a place');
    await phone.page.getByRole('dialog').locator('input').fill('San Roque');
    await phone.waitForText('Barangay in');
    await capture(phone, 'road-closures-search');
    await phone.tapButton(/^San Roque/);
    await capture(phone, 'road-closures-searched');
    await map.click({ position: { x: 195, y: 370 } });
    await phone.waitForText('Close this road');
    await capture(phone, 'road-closures-selected');
    await phone.tapButton('Close this road');
    await phone.tapButton('Landslide');
    await capture(phone, 'road-closures-form');
    await phone.tapButton('Close road');
    await phone.waitForText('Reopen');
    await capture(phone, 'road-closures-closed');
    await phone.tapButton('Reopen');
    await phone.waitForText('Reopen this road?');
    await capture(phone, 'road-closures-reopen');
    await phone.tapButton('Reopen');
    await phone.waitForText('Close this road');
  },

  async severalClosures(context) {
    const { server, locations, createAccount, openPhone, capture } = context;
    const { geometry } = server.context.province.findRoute(
      locations.hospital,
      locations.townCenter,
    );
    const midpoint = geometry?.coordinates.at(geometry.coordinates.length / 2);
    if (!midpoint) throw new Error('No road connects locations.hospital to locations.townCenter');
    const reporter = await createAccount('citizen');
    const dispatcher = await createAccount('dispatcher');
    const unit = await context.createUnit();
    const incident = await context.submitIncident(reporter);
    const assignment = await context.assignUnit(dispatcher, incident, unit);
    await context.reportStatus(unit, assignment, 'en_route');
    await context.reportPosition(unit, locations.hospital);
    const citizenPhone = await openPhone({ account: reporter, path: `/tracking/${incident.id}` });
    await citizenPhone.waitForText('Help is on the way');

    await closeRoad(context, toCoordinates(midpoint), 'flood', 3);
    await closeRoad(context, locations.ruralVillage, 'landslide', 72);
    await closeRoad(context, locations.islandWithRoads, 'debris', 6);
    const phone = await openPhone({ account: dispatcher, path: PATH });
    await phone.waitForText('3 roads are closed');
    await capture(citizenPhone, 'tracking-detour');
    await capture(phone, 'road-closures-full');
    await phone.tapButton(/3 roads are closed/);
    await capture(phone, 'road-closures-list');
    await phone.tapButton(/Flood/);
    await phone.setState({ isAirplaneMode: true });
    await phone.waitForText('No connection');
    await capture(phone, 'road-closures-offline');
    await phone.tapButton('Change');
    await phone.tapButton('Save');
    await phone.page.getByRole('alert').last().waitFor();
    await capture(phone, 'road-closures-save-failed');
  },

  async loading({ createAccount, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    const phone = await openPhone({
      account,
      path: PATH,
      preparePage: stallRequests(/road-closures/),
    });
    await phone.waitForText('Road closures');
    await capture(phone, 'road-closures-loading');
  },

  async error({ createAccount, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    const phone = await openPhone({
      account,
      path: PATH,
      preparePage: failRequests(/road-closures/),
    });
    await phone.waitForText('This did not load');
    await capture(phone, 'road-closures-error');
  },
};
