import { toCoordinates } from '@dispatch/common/domain/coordinates';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { setUpAcceptanceTest } from '../support/acceptance';
import { createSubmittedIncident } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();
const { hospital, townCenter } = DEMO_LOCATIONS;

async function assignAmbulance() {
  const accounts = await createSubmittedIncident(server);
  const unit = await server.createUnit();
  const citizen = await openPhone({ account: accounts.citizen });
  const responder = await openPhone({ account: unit.crew, state: { position: hospital } });
  const dispatcher = await openPhone({ account: accounts.dispatcher });
  await dispatcher.tapButton(/Not seen yet/);
  await dispatcher.tapButton('Assign Ambulance 2');
  return { citizen, responder, unit };
}

async function getMarkerCoordinates(phone, unit) {
  const markers = await phone.getMapFeatures('markers');
  return markers.find((marker) => marker.properties.markerId === unit.id)?.geometry.coordinates;
}

test('notifies the citizen in the background when the ambulance leaves', async () => {
  const { citizen, responder } = await assignAmbulance();
  await citizen.setState({ isForeground: false });

  await responder.tapButton('En route');

  await expect
    .poll(async () => (await citizen.getState()).shownNotifications)
    .toMatchObject([{ title: 'Help is on the way' }]);
});

test("moves the marker on the citizen's map, with an ETA, as the responder drives", async () => {
  const { citizen, responder, unit } = await assignAmbulance();
  const { coordinates } = server.context.province.findRoute(hospital, townCenter).geometry;
  await citizen.tapButton(/is getting ready/);
  await responder.tapButton('En route');

  for (const fraction of [0.3, 0.8]) {
    const lngLat = coordinates[Math.floor(coordinates.length * fraction)];
    const { etaMinutes } = server.context.province.findRoute(toCoordinates(lngLat), townCenter);
    await responder.setState({ position: toCoordinates(lngLat) });

    await expect
      .poll(() => getMarkerCoordinates(citizen, unit), { timeout: 20_000 })
      .toEqual(lngLat.map((degrees) => expect.closeTo(degrees, 4)));
    const etaLabel = citizen.page.getByLabel(`Arrives in about ${etaMinutes} min`);
    await expect.poll(() => etaLabel.isVisible()).toBe(true);
  }
});
