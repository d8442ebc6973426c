import { test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { createSubmittedIncident } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('says under the headline that a note written offline has not been sent', async () => {
  const { citizen: account, incident } = await createSubmittedIncident(server);
  const citizen = await openPhone({ account, path: `/tracking/${incident.id}` });
  await citizen.tapButton('Add note');
  await citizen.page.getByRole('textbox').fill('We moved to the roof.');
  await citizen.setState({ isAirplaneMode: true });

  await citizen.tapButton('Send note');

  await expectText(citizen, 'Your note has not been sent yet');
});
