import { test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { createSubmittedIncident } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

async function addStation(dispatcher) {
  await dispatcher.tapButton('Add a station');
  await dispatcher.page.getByLabel('Station name').fill('Central Station');
  await dispatcher.tapButton('Location');
  await dispatcher.tapButton('Use my location');
  await dispatcher.tapButton('Confirm this spot');
  await dispatcher.tapButton('Save');
}

async function addUnit(dispatcher) {
  const { page } = dispatcher;
  await page.getByRole('tab', { name: 'Units' }).click();
  await dispatcher.tapButton('Add a unit');
  await page.getByLabel('Unit name').fill('Ambulance 1');
  await page.getByLabel('Plate or hull number').fill('DEMO 101');
  await addStation(dispatcher);
  await page.getByRole('radio', { name: 'Central Station' }).click();
  await page.getByRole('checkbox', { name: 'Demo Responder' }).click();
  await dispatcher.tapButton('Save');
}

test('takes an office without stations or units to its first dispatch', async () => {
  const accounts = await createSubmittedIncident(server);
  const responder = await openPhone({ account: await server.createUser('responder') });
  const dispatcher = await openPhone({ account: accounts.dispatcher });

  await addUnit(dispatcher);
  await responder.tapButton('Go on duty');
  await responder.tapButton('Start duty');
  await dispatcher.page.getByRole('tab', { name: 'Queue' }).click();
  await dispatcher.tapButton(/Not seen yet/);
  await dispatcher.tapButton('Assign Ambulance 1');

  await expectText(responder, 'En route');
});
