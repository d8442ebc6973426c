import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { createDispatchedIncident, postCrewStatus } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('stops telling the citizen that help is on the way when the only unit is released', async () => {
  const { incident, unit, assignment, ...accounts } = await createDispatchedIncident(server);
  await postCrewStatus(unit.crew, assignment, 'en_route');
  const citizen = await openPhone({ account: accounts.citizen, path: `/tracking/${incident.id}` });
  const dispatcher = await openPhone({
    account: accounts.dispatcher,
    path: `/incidents/${incident.id}`,
  });
  await citizen.waitForText('Help is on the way');

  await dispatcher.tapButton('Release Ambulance 2');
  await dispatcher.tapButton('Release');

  await expectText(citizen, 'Finding another unit');
  await expect.poll(() => citizen.hasText('Help is on the way')).toBe(false);
});

test('sounds the alarm outside the queue from the loss of the last unit until its acknowledgement', async () => {
  const { incident, assignment, dispatcher: account } = await createDispatchedIncident(server);
  const dispatcher = await openPhone({ account, path: '/settings' });

  await account.post(`/assignments/${assignment.id}/release`);
  await expect.poll(dispatcher.getState).toMatchObject({ activeAlarmCount: 1, keepAwakeCount: 1 });

  await account.patch(`/incidents/${incident.id}`, { clearedAttentionReason: 'unit_lost' });
  await expect.poll(dispatcher.getState).toMatchObject({ activeAlarmCount: 0, keepAwakeCount: 1 });
});
