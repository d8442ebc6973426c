import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { requestAccountDeletion } from '@dispatch/mobile/src/services/account/account-deletion';
import { sendSos } from '@dispatch/mobile/src/services/sos-request';
import { expect, test } from 'vitest';
import { getCurrentUser, signInPhone } from '../support/account-fixtures';
import { createDispatchedIncident } from '../support/incident-fixtures';
import { createFix, waitForLocationService } from '../support/location-fixtures';
import { dropResponse } from '../support/network-faults';
import { startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

const getStatus = async (user) => (await user.get('/me')).status;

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
  await signInPhone(server, phone, nextCitizen.phone);

  phone.setState({ isAirplaneMode: false });

  await expect.poll(() => getStatus(citizen)).toBe(401);
  expect((await phone.services.api.request('GET', '/me')).id).toBe(nextCitizen.id);
});

test('leaves nothing of the user on the phone after sign-out', async () => {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen, { isAirplaneMode: true });
  phone.services.positionWatcher.addFix(createFix(DEMO_LOCATIONS.townCenter));
  sendSos(phone.services);
  await phone.device.mediaPicker.pickMedia({ source: 'camera', kind: 'photo' }, citizen.id);

  await phone.services.account.signOut();

  const disk = JSON.stringify(phone.records);
  const personalData = [citizen.id, citizen.phone, citizen.fullName, DEMO_LOCATIONS.townCenter.lat];
  expect(personalData.filter((value) => disk.includes(value))).toEqual([]);
});

test('stops background location at sign-out', async () => {
  const { citizen } = await createDispatchedIncident(server);
  const phone = startTestPhone(server, citizen);
  sendSos(phone.services);
  await waitForLocationService(phone, true);

  await phone.services.account.signOut();

  await waitForLocationService(phone, false);
});

test("deletes a dispatcher's stored data when they lose the role", async () => {
  const phone = startTestPhone(server, await server.createDispatcher(), { isAirplaneMode: true });
  const { session } = phone.services;
  session.createAccountStore('queue', {}).setState({ callerName: 'Demo Caller' });

  session.updateUser({ ...session.store.getState().user, role: 'citizen' });

  expect(JSON.stringify(phone.records)).not.toContain('Demo Caller');
});

test('deletes the stored data when the response to a deletion is lost', async () => {
  const citizen = await server.createCitizen();
  const phone = startTestPhone(server, citizen);
  phone.interceptRequest = (request) =>
    request.method === 'DELETE' ? dropResponse(request) : request.forwardRequest();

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
