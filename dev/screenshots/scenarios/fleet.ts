import { toCoordinates } from '@dispatch/common/domain/coordinates';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { failRequests, type ScenarioContext, type Scenarios, stallRequests } from '../scenario';
import type { Account } from '../../server/fixtures';

const LIST_SCREENS = [
  { name: 'units', pattern: /\/units$/, emptyText: 'No units yet' },
  { name: 'fleet', pattern: /\/units$/, emptyText: 'No units yet' },
  { name: 'stations', pattern: /\/stations$/, emptyText: 'No stations yet' },
];

async function createFleet(context: ScenarioContext, dispatcher: Account): Promise<void> {
  const { createUnit, callApi, locations, server } = context;
  const { hospital, townCenter, ruralVillage } = locations;
  const southStation = { name: 'Municipal Disaster Risk Reduction Station South', ...ruralVillage };
  const ambulance = await createUnit();
  const engine = await createUnit({
    name: 'Engine 1',
    kind: 'fire',
    plate: 'DEMO 201',
    station: southStation,
  });
  await context.reportPosition(engine, ruralVillage, addMilliseconds(new Date(), -4 * MINUTE_MS));
  const pier = await callApi<{ id: string }>(dispatcher, 'POST', '/stations', {
    name: 'Island Pier',
    ...locations.islandWithRoads,
  });
  await callApi(dispatcher, 'POST', '/units', {
    name: 'Sea Rescue 1',
    kind: 'boat',
    plate: 'DEMO 401',
    stationId: pier.id,
  });

  const citizen = await context.createAccount('citizen');
  await context.assignUnit(
    dispatcher,
    await context.submitIncident(citizen, { type: 'medical' }),
    ambulance,
  );
  const route = server.context.province.findRoute(hospital, townCenter).geometry?.coordinates ?? [];
  const positions = route.slice(0, route.length * 0.7).map((lngLat, index, { length }) => ({
    ...toCoordinates(lngLat),
    recordedAt: addMilliseconds(new Date(), (index - length) * 5 * SECOND_MS),
  }));
  await callApi(ambulance.crew, 'POST', `/units/${ambulance.id}/positions`, { positions });
}

export const scenarios: Scenarios = {
  async listStates({ createAccount, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    for (const { name, pattern, emptyText } of LIST_SCREENS) {
      const preparePage = stallRequests(pattern);
      const phone = await openPhone({ account, path: `/${name}`, preparePage });
      await phone.page.getByRole('progressbar').last().waitFor();
      await capture(phone, `${name}-loading`);
      await failRequests(pattern)(phone.page);
      await phone.page.reload();
      await phone.waitForText('This did not load');
      await capture(phone, `${name}-error`);
      await phone.page.unroute(pattern);
      await phone.page.reload();
      await phone.waitForText(emptyText);
      await capture(phone, `${name}-empty`);
      await phone.page.close();
    }
  },

  async invalidForms({ createAccount, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    const phone = await openPhone({ account, path: '/units' });
    await phone.tapButton('Add a unit');
    await phone.tapButton('Save');
    await phone.waitForText('Choose a station');
    await capture(phone, 'unit-editor-invalid');
    await phone.tapButton('Add a station');
    await phone.waitForText('Station name');
    await phone.tapButton('Save');
    await phone.waitForText('Choose where the station is');
    await capture(phone, 'station-editor-invalid');
  },

  async unitsTab(context) {
    const { createAccount, openPhone, capture } = context;
    const account = await createAccount('dispatcher');
    await createFleet(context, account);
    const phone = await openPhone({ account, path: '/units' });
    await phone.waitForText(/^#\d+ · /);
    await capture(phone, 'units-full');
    await phone.tapButton(/Ambulance 2/);
    await phone.waitForText('The dotted line');
    await capture(phone, 'units-trail');
    await phone.tapButton('Close');
    await phone.tapButton(/Sea Rescue 1/);
    await phone.waitForText('No movement');
    await capture(phone, 'units-radio-only');
    await phone.setState({ isAirplaneMode: true });
    await phone.page.reload();
    await phone.waitForText('No connection');
    await capture(phone, 'units-offline');
  },

  async administration(context) {
    const { createAccount, openPhone, capture } = context;
    const account = await createAccount('dispatcher');
    await createFleet(context, account);
    const phone = await openPhone({ account, path: '/admin' });
    await phone.tapButton(/Stations/);
    await phone.waitForText('Island Pier');
    await capture(phone, 'stations-full');
    await phone.tapButton(/Central Station/);
    await phone.waitForText('Delete station');
    await capture(phone, 'station-editor-full');
    await phone.tapButton('Back');
    await phone.tapButton('Back');
    await phone.tapButton(/Units and crews/);
    await phone.waitForText('Radio only');
    await capture(phone, 'fleet-full');
    await phone.tapButton(/Ambulance 2/);
    await phone.waitForText('In Engine 1');
    await capture(phone, 'unit-editor-full');
    await phone.tapButton('Retire unit');
    await phone.waitForText('Retire Ambulance 2?');
    await phone.tapButton('Retire unit');
    await phone.waitForText('is on an assignment');
    await capture(phone, 'unit-editor-refused');

    await phone.tapButton('Go back');
    await phone.tapButton('Back');
    await phone.setState({ isAirplaneMode: true });
    await phone.page.reload();
    await phone.waitForText('No connection');
    await capture(phone, 'fleet-offline');
    await phone.page.goto(new URL('/stations', phone.page.url()).href);
    await phone.waitForText('No connection');
    await capture(phone, 'stations-offline');
  },
};
