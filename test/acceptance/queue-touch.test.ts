import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { createDispatchedIncident, submitSos } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('inserts a new SOS above a touched row only after the touch ends', async () => {
  const { dispatcher: account, incident } = await createDispatchedIncident(server);
  const dispatcher = await openPhone({ account });
  const row = dispatcher.page.getByRole('button', { name: `#${incident.number}` });
  const touch = { identifier: 0, clientX: 100, clientY: 200 };
  await row.dispatchEvent('touchstart', { touches: [touch], changedTouches: [touch] });

  await submitSos(await server.createCitizen());

  await expect.poll(dispatcher.getState).toMatchObject({ activeAlarmCount: 1 });
  expect(await dispatcher.hasText('Not seen yet')).toBe(false);
  await row.dispatchEvent('touchcancel', { touches: [], changedTouches: [touch] });
  await expectText(dispatcher, 'Not seen yet');
});
