import { DAY_MS } from '@dispatch/common/domain/durations';
import { deleteExpiredFalseAlarmsTask } from '@dispatch/server/features/verification/false-alarms';
import { beforeEach, expect, test } from 'vitest';
import {
  getCurrentUser,
  postDecision,
  putProfile,
  raiseFalseAlarms,
  signInByCode,
} from '../../support/account-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
let citizen;
let dispatcher;
beforeEach(async () => {
  [citizen, dispatcher] = [await server.createCitizen(), await server.createDispatcher()];
});

const getVerification = async (user) => (await getCurrentUser(user)).verification;

async function recreateAccount() {
  await citizen.delete('/me');
  const newAccount = await signInByCode(server, citizen.phone);
  await putProfile(server, newAccount);
  await postDecision(dispatcher, newAccount);
  return newAccount;
}

test.each([
  [2, 'verified'],
  [3, 'pending'],
])('after %i false alarms the account is %s', async (falseAlarmCount, expectedVerification) => {
  await raiseFalseAlarms(dispatcher, citizen, falseAlarmCount);

  expect(await getVerification(citizen)).toBe(expectedVerification);
});

test('lists a suspended account in the review queue', async () => {
  await raiseFalseAlarms(dispatcher, citizen, 3);

  const { body } = await dispatcher.get('/verification-requests');

  expect(body.items).toMatchObject([{ id: citizen.id, reviewReason: 'false_alarms' }]);
});

test('does not count false alarms that are older than 30 days', async () => {
  await raiseFalseAlarms(dispatcher, citizen, 2);
  server.clock.advance(31 * DAY_MS);

  await raiseFalseAlarms(await server.createDispatcher(), citizen, 1);

  expect(await getVerification(citizen)).toBe('verified');
});

test('restarts the count when a suspended account is verified', async () => {
  await raiseFalseAlarms(dispatcher, citizen, 3);
  await postDecision(dispatcher, citizen);

  await raiseFalseAlarms(dispatcher, citizen, 2);

  expect(await getVerification(citizen)).toBe('verified');
});

test('keeps the count when a changed name is accepted', async () => {
  await raiseFalseAlarms(dispatcher, citizen, 2);
  await putProfile(server, citizen, { fullName: 'Demo Two' });
  await postDecision(dispatcher, citizen);

  await raiseFalseAlarms(dispatcher, citizen, 1);

  expect(await getVerification(citizen)).toBe('pending');
});

test('keeps the count when the account is deleted and its number signs up again', async () => {
  await raiseFalseAlarms(dispatcher, citizen, 2);
  const newAccount = await recreateAccount();

  await raiseFalseAlarms(dispatcher, newAccount, 1);

  expect(await getVerification(newAccount)).toBe('pending');
});

test('restarts the count when a recreated account is suspended and then verified', async () => {
  await raiseFalseAlarms(dispatcher, citizen, 2);
  const newAccount = await recreateAccount();
  await raiseFalseAlarms(dispatcher, newAccount, 1);
  await postDecision(dispatcher, newAccount);

  await raiseFalseAlarms(dispatcher, newAccount, 1);

  expect(await getVerification(newAccount)).toBe('verified');
});

test("deletes the hash of a deleted account's number after 30 days", async () => {
  await raiseFalseAlarms(dispatcher, citizen, 1);
  await citizen.delete('/me');
  server.clock.advance(30 * DAY_MS);

  await deleteExpiredFalseAlarmsTask.run(server.context);

  expect(await server.database.selectFrom('falseAlarms').selectAll().execute()).toEqual([]);
});
