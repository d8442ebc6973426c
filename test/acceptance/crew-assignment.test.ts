import { toCoordinates } from '@dispatch/common/domain/coordinates';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  listTimelineStatuses,
  postAssignment,
} from '../support/incident-fixtures';
import { getCrewState, getUnitPosition } from '../support/location-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('shows, sounds and confirms an assignment that arrives while Settings is open', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const unit = await server.createUnit();
  const responder = await openPhone({ account: unit.crew });
  await responder.tapButton('Settings');

  await postAssignment(dispatcher, incident, unit);

  await expectText(responder, 'We cannot respond');
  expect((await responder.getState()).activeAlarmCount).toBe(1);
  await expect.poll(async () => (await getCrewState(unit)).assignment.receipt).toBe('received');
});

test('delivers every step that a crew tapped without signal, a double tap as one', async () => {
  const { citizen, incident, unit } = await createDispatchedIncident(server);
  const responder = await openPhone({
    account: unit.crew,
    state: { position: DEMO_LOCATIONS.hospital },
  });
  const enRouteButton = responder.page.getByRole('button', { name: 'En route' });
  await enRouteButton.click({ trial: true });
  await responder.setState({ isAirplaneMode: true });

  await enRouteButton.dblclick();
  await responder.tapButton('On scene');
  await expectText(responder, 'No signal. 2 updates will send later.');
  await responder.tapButton('Transporting');
  await responder.tapButton('Transport here');
  await responder.tapButton('Completed');
  await responder.page.getByRole('radio', { name: 'We gave help' }).click();
  await responder.tapButton('Complete assignment');
  await responder.setState({ isAirplaneMode: false });

  await expect
    .poll(async () => listTimelineStatuses(await getIncident(citizen, incident)).slice(-4))
    .toEqual(['en_route', 'on_scene', 'transporting', 'resolved']);
});

test('calls the contact at the scene when the reporter is elsewhere', async () => {
  const { unit } = await createDispatchedIncident(server, {
    type: 'medical',
    locationSource: 'manual',
    isReporterAtScene: false,
    contactPhone: '0917 000 0042',
  });
  const responder = await openPhone({ account: unit.crew });
  await responder.tapButton('En route');

  await responder.tapButton('Call scene');

  expect((await responder.getState()).openedUrls).toEqual(['tel:+639170000042']);
});

test("shortens the crew's ETA while they drive without signal", async () => {
  const { hospital, townCenter } = DEMO_LOCATIONS;
  const { coordinates } = server.context.province.findRoute(hospital, townCenter).geometry;
  const { unit } = await createDispatchedIncident(server);
  const responder = await openPhone({ account: unit.crew, state: { position: hospital } });
  await responder.tapButton('En route');
  await expect.poll(() => getUnitPosition(unit)).not.toBeNull();
  await responder.page.getByRole('button', { name: 'On scene' }).click({ trial: true });

  await responder.setState({ isAirplaneMode: true, position: toCoordinates(coordinates.at(-2)) });

  const etaLabel = responder.page.getByLabel('Arrives in about 1 min');
  await expect.poll(() => etaLabel.isVisible()).toBe(true);
});

test('keeps a typed reason for not responding when its sheet is closed by mistake', async () => {
  const { unit } = await createDispatchedIncident(server);
  const responder = await openPhone({ account: unit.crew });
  await responder.tapButton('We cannot respond');
  await responder.page.getByRole('radio', { name: 'Another reason' }).click();
  await responder.page.getByLabel('Your reason').fill('The bridge is down');

  await responder.page.keyboard.press('Escape');
  await responder.tapButton('Keep editing');

  expect(await responder.page.getByLabel('Your reason').inputValue()).toBe('The bridge is down');
});
