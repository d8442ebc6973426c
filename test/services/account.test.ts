import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { requestAccountDeletion } from '@dispatch/mobile/src/services/account/account-deletion';
import { expect, test } from 'vitest';
import { getCurrentUser, signInByCode } from '../support/account-fixtures';
import { createDispatchedIncident } from '../support/incident-fixtures';
import { startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

const getStatus = async (user) => (await user.get('/me')).status;
const listIncidents = () => server.database.selectFrom('incidents').selectAll().execute();
const revokeSessions = () => server.database.deleteFrom('sessions').execute();

function enqueueSos({ services }) {
  const body = {
    type: 'unspecified',
    ...DEMO_LOCATIONS.townCenter,
    requestedAt: new Date().toISOString(),
  };
  services.outbox.enqueue({ kind: 'incident', body });
}

async function startExpiredPhone(citizen) {
  const phone = startTestPhone(server, citizen, { isAirplaneMode: true });
  enqueueSos(phone);
  await revokeSessions();
  phone.setState({ isAirplaneMode: false });
  await expect.poll(() => phone.services.session.store.getState()).toBeNull();
  return phone;
}

async function signIn(phone, phoneNumber) {
  const account = await signInByCode(server, phoneNumber);
  phone.services.session.startSession({
    token: account.token,
    user: await getCurrentUser(account),
  });
}

test('revokes the token of an offline sign-out after a restart and a reconnection', async () => {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen, { isAirplaneMode: true });
  await phone.services.account.signOut();

  phone.restart();
  phone.setState({ isAirplaneMode: false });

  await expect.poll(() => getStatus(citizen)).toBe(401);
});

test("keeps the next user signed in while the last user's token is revoked", async () => {
  const [citizen, nextCitizen] = [await server.createCitizen(), await server.createCitizen()];
  const phone = startTestPhone(server, citizen, { isAirplaneMode: true });
  await phone.services.account.signOut();
  await signIn(phone, nextCitizen.phone);

  phone.setState({ isAirplaneMode: false });

  await expect.poll(() => getStatus(citizen)).toBe(401);
  expect((await phone.services.api.request('GET', '/me')).id).toBe(nextCitizen.id);
});

test('leaves nothing of the user on the phone after sign-out', async () => {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen, { isAirplaneMode: true });
  enqueueSos(phone);
  await phone.device.mediaPicker.pickMedia({ source: 'camera', kind: 'photo' }, citizen.id);

  await phone.services.account.signOut();

  const disk = JSON.stringify(phone.records);
  const personalData = [citizen.id, citizen.phone, citizen.fullName, DEMO_LOCATIONS.townCenter.lat];
  expect(personalData.filter((value) => disk.includes(value))).toEqual([]);
});

test('stops background location at sign-out', async () => {
  const { citizen } = await createDispatchedIncident(server);
  const phone = startTestPhone(server, citizen);
  enqueueSos(phone);
  await expect.poll(() => phone.getState().isBackgroundLocationRunning).toBe(true);

  await phone.services.account.signOut();

  await expect.poll(() => phone.getState().isBackgroundLocationRunning).toBe(false);
});

test("deletes a dispatcher's stored data when they lose the role", async () => {
  const phone = startTestPhone(server, await server.createDispatcher(), { isAirplaneMode: true });
  const { session } = phone.services;
  session.createAccountStore('queue', {}).setState({ callerName: 'Demo Caller' });

  session.updateUser({ ...session.store.getState().user, role: 'citizen' });

  expect(JSON.stringify(phone.records)).not.toContain('Demo Caller');
});

test('reports the unsent SOS of an expired session after a restart', async () => {
  const citizen = await server.createCitizen();
  const phone = await startExpiredPhone(citizen);

  phone.restart();

  expect(phone.services.account.getExpiredSession()).toEqual({
    phone: citizen.phone,
    hasUnsentRequest: true,
  });
});

test('sends the SOS of an expired session when its number signs in again', async () => {
  const citizen = await server.createCitizen();
  const phone = await startExpiredPhone(citizen);

  await signIn(phone, citizen.phone);

  await expect.poll(listIncidents).toMatchObject([{ reporterId: citizen.id }]);
});

test('deletes the stored data when a session ends through a scheduled deletion', async () => {
  const citizen = await server.createCitizen({ deletionRequestedAt: new Date() });
  const phone = startTestPhone(server, citizen, { isAirplaneMode: true });
  phone.services.session.createAccountStore('history', {}).setState({ description: 'Fire' });

  await phone.services.session.expireSession();

  expect(JSON.stringify(phone.records)).not.toContain(citizen.id);
});

test('deletes the stored data when the response to a deletion is lost', async () => {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen);
  phone.interceptRequest = ({ method, forwardRequest }) =>
    method === 'DELETE'
      ? forwardRequest().then(() => Promise.reject(new Error('Connection reset')))
      : forwardRequest();

  await expect(requestAccountDeletion(phone.services)).rejects.toThrow();
  await expect(phone.services.api.request('GET', '/me')).rejects.toThrow();

  expect(JSON.stringify(phone.records)).not.toContain(citizen.id);
});

test('sends a language that was chosen offline after a restart and a reconnection', async () => {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen, { isAirplaneMode: true });
  phone.services.account.updatePreferences({ language: 'ceb' });

  phone.restart();
  phone.setState({ isAirplaneMode: false });

  await expect.poll(() => getCurrentUser(citizen)).toMatchObject({ language: 'ceb' });
});
