import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { postLinks } from '../support/dispatch-fixtures';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  getIncident,
  submitSos,
} from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

async function openIncident() {
  const { citizen, incident, dispatcher: account } = await createDispatchedIncident(server);
  const dispatcher = await openPhone({ account, path: `/incidents/${incident.id}` });
  return {
    account,
    citizen,
    dispatcher,
    incident,
    readIncident: () => getIncident(account, incident),
  };
}

test('marks an incident urgent', async () => {
  const { dispatcher, readIncident } = await openIncident();

  await dispatcher.tapButton('More');
  await dispatcher.tapButton('Mark urgent');

  await expect.poll(readIncident).toMatchObject({ triage: { isUrgent: true } });
});

test('changes the type of an SOS', async () => {
  const { dispatcher, readIncident } = await openIncident();

  await dispatcher.tapButton('More');
  await dispatcher.tapButton('Change type');
  await dispatcher.page.getByText('Fire', { exact: true }).click();

  await expect.poll(readIncident).toMatchObject({ type: 'fire' });
});

test('saves a staff-only note', async () => {
  const { dispatcher, readIncident } = await openIncident();

  await dispatcher.tapButton('More');
  await dispatcher.tapButton('Staff note');
  await dispatcher.page.getByRole('textbox').fill('Dog at the gate');
  await dispatcher.tapButton('Save note');

  await expect
    .poll(async () => (await readIncident()).updates.at(-1))
    .toMatchObject({ text: 'Dog at the gate', visibility: 'staff' });
});

test('keeps a typed message when a template is added', async () => {
  const { dispatcher } = await openIncident();
  await dispatcher.tapButton('Message caller');
  const messageField = dispatcher.page.getByRole('textbox');
  await messageField.fill('Go to the chapel.');

  await dispatcher.tapButton('Higher ground');

  expect(await messageField.inputValue()).toMatch(/^Go to the chapel\. Move to higher ground/);
});

test('calls the reporter of an incident whose details cannot load', async () => {
  const { citizen, dispatcher: account } = await createSubmittedIncident(server);
  const dispatcher = await openPhone({ account });
  await dispatcher.waitForText('Not seen yet');
  await dispatcher.setState({ isAirplaneMode: true });

  await dispatcher.tapButton(/Not seen yet/);
  await dispatcher.tapButton(`Call ${citizen.fullName}`);

  expect((await dispatcher.getState()).openedUrls).toEqual([`tel:${citizen.phone}`]);
});

test('refuses a closure when a report arrives behind its sheet', async () => {
  const { citizen, dispatcher, readIncident } = await openIncident();
  await dispatcher.tapButton('More');
  await dispatcher.tapButton('False alarm');
  await submitSos(citizen, { type: 'medical', description: 'My father has collapsed.' });
  await dispatcher.waitForText('My father has collapsed.');

  await dispatcher.tapButton('Close as a false alarm');

  await expectText(dispatcher, 'asked for help again');
  expect((await readIncident()).status).toBe('dispatched');
  // Chromium logs the refusal, and an error that is left in the list fails the test.
  expect(dispatcher.errors.splice(0)).toEqual([expect.stringContaining('409')]);
});

test('replaces the assigned unit', async () => {
  await server.createUnit({ name: 'Ambulance 3', plate: 'DEMO 103' });
  const { dispatcher, readIncident } = await openIncident();

  await dispatcher.tapButton('Replace Ambulance 2');
  await dispatcher.tapButton('Assign Ambulance 3');

  await expect.poll(readIncident).toMatchObject({ assignments: [{ unitName: 'Ambulance 3' }] });
});

test('unlinks a linked report', async () => {
  const { account, dispatcher, incident, readIncident } = await openIncident();
  await postLinks(account, incident, [await submitSos(await server.createCitizen())]);

  await dispatcher.tapButton(/1 linked report/);
  await dispatcher.page.getByRole('checkbox').last().click();
  await dispatcher.tapButton('Unlink selected (1)');

  await expect.poll(readIncident).toMatchObject({ linkedReports: [] });
});
