import { MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { escalateOverdueIncidentsTask } from '@dispatch/server/features/dispatch/escalation';
import { expect, test } from 'vitest';
import { listInbox } from '../../support/dispatch-fixtures';
import {
  createDispatchedIncident,
  createSubmittedIncident,
  postStatus,
  submitSos,
} from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

function runTaskAfter(durationMs) {
  server.clock.advance(durationMs);
  return escalateOverdueIncidentsTask.run(server.context);
}

const findSmsText = ({ phone }) =>
  server.smsGateway.messages.find((sms) => sms.phone === phone)?.text;

test('notifies nobody before 60 s', async () => {
  const { dispatcher } = await createSubmittedIncident(server);

  await runTaskAfter(50 * SECOND_MS);

  expect(await listInbox(dispatcher)).toEqual([]);
});

test('notifies nobody of an acknowledged incident', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  await postStatus(dispatcher, incident, 'acknowledged');

  await runTaskAfter(MINUTE_MS);

  expect(await listInbox(dispatcher)).toEqual([]);
});

test('texts each dispatcher in their language, with the local time', async () => {
  server.clock.setTime(new Date('2027-01-08T15:58:00Z'));
  const { dispatcher, incident } = await createSubmittedIncident(server);
  const cebuanoDispatcher = await server.createDispatcher({ language: 'ceb' });

  await runTaskAfter(MINUTE_MS);

  await expect
    .poll(() => findSmsText(dispatcher))
    .toContain(`#${incident.number} has waited for a dispatcher since 11:58 PM`);
  await expect.poll(() => findSmsText(cebuanoDispatcher)).toContain('sukad 11:58 PM');
});

test('notifies once when several processes run the task at the same time', async () => {
  const { dispatcher, incident } = await createSubmittedIncident(server);
  server.clock.advance(MINUTE_MS);

  await Promise.all(Array.from({ length: 6 }, () => runTaskAfter(0)));

  expect(await listInbox(dispatcher)).toMatchObject([
    { kind: 'incident_unacknowledged', incidentId: incident.id },
  ]);
});

test.each([
  [4, 1],
  [5, 2],
])(
  'after a further %i minutes the dispatcher has %i notifications',
  async (minutes, expectedCount) => {
    const { dispatcher } = await createSubmittedIncident(server);
    await runTaskAfter(MINUTE_MS);
    await submitSos(await server.createCitizen());

    await runTaskAfter(minutes * MINUTE_MS);

    expect(await listInbox(dispatcher)).toHaveLength(expectedCount);
  },
);

test('escalates an incident that has lost its last unit', async () => {
  const { dispatcher, assignment } = await createDispatchedIncident(server);
  await dispatcher.post(`/assignments/${assignment.id}/release`);

  await runTaskAfter(MINUTE_MS);

  expect(await listInbox(dispatcher)).toMatchObject([{ kind: 'incident_unacknowledged' }]);
});

test('does not postpone the escalation for each repeated SOS', async () => {
  const { citizen, dispatcher, incident } = await createSubmittedIncident(server);
  await postStatus(dispatcher, incident, 'acknowledged');
  await submitSos(citizen);
  server.clock.advance(40 * SECOND_MS);
  await submitSos(citizen);

  await runTaskAfter(20 * SECOND_MS);

  expect(await listInbox(dispatcher)).toHaveLength(1);
});
