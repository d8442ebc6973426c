import { RECEIPT_TIMEOUT_MS } from '@dispatch/common/api/assignments';
import { escalateUnconfirmedAssignmentsTask } from '@dispatch/server/features/assignments/receipt-service';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  createDispatchedIncident,
  getIncident,
  postCrewStatus,
} from '../../support/incident-fixtures';
import { addCrewMember } from '../../support/location-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

function runTaskAfter(durationMs) {
  server.clock.advance(durationMs);
  return escalateUnconfirmedAssignmentsTask.run(server.context);
}

async function getReceipt(user, incident) {
  return (await getIncident(user, incident)).assignments[0].receipt;
}

async function countSmsJobs(user) {
  const query = sql`select id from pgboss.job where name = 'send_sms' and data->>'userId' = ${user.id}`;
  return (await query.execute(server.database)).rows.length;
}

function expectSms(user) {
  return expect.poll(
    () => server.smsGateway.messages.find(({ phone }) => phone === user.phone)?.text,
    { timeout: 10_000 },
  );
}

test('stays pending for the first 30 s', async () => {
  const { dispatcher, incident } = await createDispatchedIncident(server);

  await runTaskAfter(RECEIPT_TIMEOUT_MS / 2);

  expect(await getReceipt(dispatcher, incident)).toBe('pending');
});

test('flags an assignment without a receipt after 30 s', async () => {
  const { dispatcher, incident } = await createDispatchedIncident(server);

  await runTaskAfter(RECEIPT_TIMEOUT_MS);

  expect(await getReceipt(dispatcher, incident)).toBe('overdue');
});

test('texts each crew member in their language with the local time', async () => {
  server.clock.setTime(new Date('2027-03-01T15:58:00Z'));
  const { incident, unit } = await createDispatchedIncident(server);
  const cebuanoSpeaker = await addCrewMember(server, unit, { language: 'ceb' });

  await runTaskAfter(RECEIPT_TIMEOUT_MS);

  await expectSms(unit.crew).toMatch(
    new RegExp(`respond to #${incident.number}, SOS, .+ 11:58 PM`),
  );
  await expectSms(cebuanoSpeaker).toContain('Gi-assign 11:58 PM');
});

test('queues one SMS when two processes run the task', async () => {
  const { unit } = await createDispatchedIncident(server);

  await Promise.all([runTaskAfter(RECEIPT_TIMEOUT_MS), runTaskAfter(0)]);

  expect(await countSmsJobs(unit.crew)).toBe(1);
});

test('queues no SMS after a receipt', async () => {
  const { unit, assignment } = await createDispatchedIncident(server);
  await unit.crew.post(`/assignments/${assignment.id}/receipt`);

  await runTaskAfter(RECEIPT_TIMEOUT_MS);

  expect(await countSmsJobs(unit.crew)).toBe(0);
});

test('clears the flag when a dispatcher relays a status from the radio', async () => {
  const { dispatcher, incident, assignment } = await createDispatchedIncident(server);
  await runTaskAfter(RECEIPT_TIMEOUT_MS);

  await postCrewStatus(dispatcher, assignment, 'en_route');

  expect(await getReceipt(dispatcher, incident)).toBe('received');
});

test('hides the receipt from the reporter', async () => {
  const { citizen, incident } = await createDispatchedIncident(server);

  expect(await getReceipt(citizen, incident)).toBeUndefined();
});
