import { findSignInCode } from '@dispatch/dev/server/sms-gateway';
import { submitVerificationPhotos } from '@dispatch/dev/server/verification-fixtures';
import { createHttpClient, readSuccessBody } from './http-client';
import { postStatus, submitSos } from './incident-fixtures';

export function getCurrentUser(user) {
  return readSuccessBody(user.get('/me'));
}

/** Resolves to the user, with an HTTP client that is signed in as them. */
export async function signInByCode(server, phone, language?) {
  await readSuccessBody(server.anonymous.post('/auth/otp', { phone }));
  const code = findSignInCode(server.smsGateway, phone);
  const { user, token } = await readSuccessBody(
    server.anonymous.post('/auth/verify', { phone, code, language }),
  );
  return { ...user, token, ...createHttpClient(server.url, token) };
}

export async function signInPhone(server, phone, phoneNumber) {
  const account = await signInByCode(server, phoneNumber);
  const user = await getCurrentUser(account);
  phone.services.session.startSession({ token: account.token, user });
}

/** Without `overrides`, the profile equals that of `server.createCitizen()`. */
export function putProfile(server, user, overrides?) {
  return user.put('/me/profile', {
    fullName: 'Demo Citizen',
    birthdate: '1985-06-15',
    villageCode: server.context.province.villages[0].code,
    emergencyContactPhone: '+639170000099',
    ...overrides,
  });
}

export function postDecision(dispatcher, user, overrides?) {
  return dispatcher.post(`/users/${user.id}/verification-decision`, {
    decision: 'verified',
    method: 'in_person',
    ...overrides,
  });
}

export async function createPendingCitizen(server, overrides?) {
  const citizen = await server.createCitizen({ verification: 'unverified', ...overrides });
  await submitVerificationPhotos(server.url, citizen);
  return citizen;
}

export async function raiseFalseAlarms(dispatcher, citizen, falseAlarmCount) {
  for (let index = 0; index < falseAlarmCount; index++) {
    await readSuccessBody(postStatus(dispatcher, await submitSos(citizen), 'false_alarm'));
  }
}
