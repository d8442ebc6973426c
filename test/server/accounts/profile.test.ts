import { expect, test } from 'vitest';
import {
  getCurrentUser,
  postDecision,
  putProfile,
  signInByCode,
} from '../../support/account-fixtures';
import { createSosBody } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const PHONE = '+639171234567';
const server = await setUpTestServer();

test('accepts an SOS after sign-in, a profile and a verification in person', async () => {
  const citizen = await signInByCode(server, PHONE);
  await putProfile(server, citizen);
  await postDecision(await server.createDispatcher(), citizen);

  expect((await citizen.post('/incidents', createSosBody())).status).toBe(200);
});

test.each([
  ['Demo Peña-Niño', 'Demo Peña-Niño'],
  ['Demo Pen\u0303a', 'Demo Peña'],
  ['\uFEFF Demo\u0000Peña\r\n\tJr. ', 'Demo Peña Jr.'],
])('stores the name %j as %j', async (fullName, expectedName) => {
  const citizen = await server.createCitizen();

  await putProfile(server, citizen, { fullName });

  expect((await getCurrentUser(citizen)).fullName).toBe(expectedName);
});

test.each([
  ['fullName', '\u0000\t'],
  ['fullName', '...'],
  ['fullName', 'ñ'.repeat(101)],
  ['birthdate', '03/04/1985'],
  ['birthdate', '85-06-15'],
  ['birthdate', '1985-02-30'],
  ['birthdate', '2999-01-01'],
  ['villageCode', 'unknown'],
  ['emergencyContactPhone', '0917'],
])('returns 400 naming %s for %j', async (field, value) => {
  const response = await putProfile(server, await server.createCitizen(), { [field]: value });

  expect(response).toMatchObject({ status: 400, body: { details: { field } } });
});

test('keeps a citizen verified while a changed name waits for review', async () => {
  const { body } = await putProfile(server, await server.createCitizen(), { fullName: 'Demo Two' });

  expect(body).toMatchObject({ verification: 'verified', reviewReason: 'identity_changed' });
});

test('shows the reviewer the verified name after two changes', async () => {
  const [citizen, dispatcher] = [await server.createCitizen(), await server.createDispatcher()];
  await putProfile(server, citizen, { fullName: 'Demo Two' });
  await putProfile(server, citizen, { fullName: 'Demo Three' });

  const { body } = await dispatcher.get(`/users/${citizen.id}`);

  expect(body.previousIdentity).toEqual({ fullName: 'Demo Citizen', birthdate: '1985-06-15' });
});

test('requests no review for another village and emergency contact', async () => {
  const { body } = await putProfile(server, await server.createCitizen(), {
    villageCode: server.context.province.villages[1].code,
    emergencyContactPhone: '0917 765 4321',
  });

  expect(body.reviewReason).toBeNull();
});

test('records the version and time of consent', async () => {
  const citizen = await signInByCode(server, PHONE);

  await citizen.put('/me/consent', { version: 1 });

  expect(await server.database.selectFrom('users').selectAll().execute()).toMatchObject([
    { consentVersion: 1, consentedAt: expect.any(Date) },
  ]);
});

test('changes only the preferences in the request', async () => {
  const citizen = await server.createCitizen({ language: 'ceb' });

  const { body } = await citizen.patch('/me/preferences', { isAlertPushEnabled: false });

  expect(body).toMatchObject({
    language: 'ceb',
    isIncidentPushEnabled: true,
    isAlertPushEnabled: false,
  });
});

test('stores the language of the sign-in on an existing account', async () => {
  await server.createCitizen({ phone: PHONE });

  expect((await signInByCode(server, PHONE, 'fil')).language).toBe('fil');
});

test('words the sign-in SMS in the requested language', async () => {
  await server.anonymous.post('/auth/otp', { phone: PHONE, language: 'fil' });

  expect(server.smsGateway.messages[0].text).toContain('Huwag itong ibigay');
});

test("words the sign-in SMS in the account's language when none is requested", async () => {
  await server.createCitizen({ phone: PHONE, language: 'ceb' });

  await server.anonymous.post('/auth/otp', { phone: PHONE });

  expect(server.smsGateway.messages[0].text).toContain('Ayaw kini ihatag');
});
