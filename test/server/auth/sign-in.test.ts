import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { createFictionalPhone } from '@dispatch/dev/server/fixtures';
import { findSignInCode } from '@dispatch/dev/server/sms-gateway';
import { expect, test } from 'vitest';
import { createHttpClient, readSuccessBody } from '../../support/http-client';
import { setUpTestServer } from '../../support/test-server';

const PHONE = '+639171234567';
const server = await setUpTestServer({ environment: { MAX_CODES_PER_MINUTE: '4' } });

const postOtp = (phone = PHONE) => server.anonymous.post('/auth/otp', { phone });
const postCode = (code, phone = PHONE) => server.anonymous.post('/auth/verify', { phone, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode() {
  await readSuccessBody(postOtp());
  return findSignInCode(server.smsGateway, PHONE);
}

function postWrongCodes(code, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => postCode(getWrongCode(code))));
}

async function exhaustUnknownNumberShare() {
  for (let index = 0; index < 3; index++) await postOtp(createFictionalPhone());
}

test('creates an unverified citizen from the code sent through SMTP', async () => {
  const { body } = await postCode(await requestCode());

  const response = await createHttpClient(server.url, body.token).get('/me');
  expect(response.body).toMatchObject({
    phone: PHONE,
    role: 'citizen',
    verification: 'unverified',
  });
});

test.each(['0917 123 4567', '+63 917-123-4567', '9171234567'])(
  'signs %j in to the existing account',
  async (phone) => {
    const citizen = await server.createCitizen({ phone: PHONE });
    await postOtp(phone);

    const { body } = await postCode(findSignInCode(server.smsGateway, PHONE), phone);

    expect(body.user.id).toBe(citizen.id);
  },
);

test('evaluates five of 200 parallel guesses', async () => {
  const responses = await postWrongCodes(await requestCode(), 200);

  const errorCodes = responses.map((response) => response.body.code).sort();
  expect(errorCodes).toEqual([
    ...Array(5).fill('invalid_code'),
    ...Array(195).fill('too_many_attempts'),
  ]);
});

test('rejects the correct code after five wrong attempts', async () => {
  const code = await requestCode();
  await postWrongCodes(code, 5);

  expect((await postCode(code)).body.code).toBe('too_many_attempts');
});

test('rejects a code that was already used', async () => {
  const code = await requestCode();
  await postCode(code);

  expect((await postCode(code)).body.code).toBe('code_expired');
});

test('rejects a code after five minutes', async () => {
  const code = await requestCode();
  server.clock.advance(5 * MINUTE_MS);

  expect((await postCode(code)).body.code).toBe('code_expired');
});

test('returns 429 for a resend within 60 seconds', async () => {
  await requestCode();

  expect((await postOtp()).status).toBe(429);
});

test('returns 429 for a sixth code within an hour', async () => {
  for (let index = 0; index < 5; index++) {
    await requestCode();
    server.clock.advance(2 * MINUTE_MS);
  }

  expect((await postOtp()).status).toBe(429);
});

test('returns 429 for a new code after 20 failed attempts in a day', async () => {
  for (let index = 0; index < 4; index++) {
    await postWrongCodes(await requestCode(), 5);
    server.clock.advance(61 * MINUTE_MS);
  }

  expect((await postOtp()).status).toBe(429);
});

test('sends a code to a known number after unknown numbers have used their share', async () => {
  await server.createCitizen({ phone: PHONE });
  await exhaustUnknownNumberShare();

  expect(await requestCode()).toMatch(/^\d{6}$/);
});

test('returns 200 without an SMS for an unknown number beyond that share', async () => {
  await exhaustUnknownNumberShare();

  expect(await requestCode()).toBeUndefined();
});

test('returns 503 when the SMS gateway refuses the code', async () => {
  server.smsGateway.isAvailable = false;

  expect(await postOtp()).toMatchObject({ status: 503, body: { code: 'sms_unavailable' } });
});

test('allows an immediate retry after a gateway failure', async () => {
  server.smsGateway.isAvailable = false;
  await postOtp();
  server.smsGateway.isAvailable = true;

  expect((await postOtp()).status).toBe(200);
});

test('returns 400 naming phone for a number that is not a mobile number', async () => {
  expect(await postOtp('911')).toMatchObject({
    status: 400,
    body: { details: { field: 'phone' } },
  });
});
