import {
  submitVerificationPhotos,
  uploadVerificationPhoto,
} from '@dispatch/dev/server/verification-fixtures';
import { beforeEach, expect, test } from 'vitest';
import {
  createPendingCitizen,
  getCurrentUser,
  postDecision,
  putProfile,
} from '../../support/account-fixtures';
import { readSuccessBody } from '../../support/http-client';
import { createSosBody } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const REJECTION = { decision: 'rejected', rejectReason: 'The ID is blurry.' };
const server = await setUpTestServer();
let dispatcher;
beforeEach(async () => {
  dispatcher = await server.createDispatcher();
});

async function listUserIds(path) {
  return (await readSuccessBody(dispatcher.get(path))).items.map((user) => user.id);
}
const listQueuedIds = () => listUserIds('/verification-requests');
const searchUserIds = (query) => listUserIds(`/users?query=${encodeURIComponent(query)}`);

test('refuses the SOS of a citizen whose photos wait for review', async () => {
  const citizen = await createPendingCitizen(server);

  expect((await citizen.post('/incidents', createSosBody())).body.code).toBe('not_verified');
});

test('refuses a submission without a selfie', async () => {
  const citizen = await server.createCitizen({ verification: 'unverified' });
  await uploadVerificationPhoto(server.url, citizen, 'id_photo');

  expect((await citizen.post('/me/verification')).body.code).toBe('photos_missing');
});

test('refuses a submission from a verified citizen', async () => {
  const citizen = await server.createCitizen();

  expect((await citizen.post('/me/verification')).body.code).toBe('already_verified');
});

test('keeps the position in the review queue when a submission is repeated', async () => {
  const [first, second] = [await createPendingCitizen(server), await createPendingCitizen(server)];

  await first.post('/me/verification');

  expect(await listQueuedIds()).toEqual([first.id, second.id]);
});

test('removes a decided request from the review queue', async () => {
  await postDecision(dispatcher, await createPendingCitizen(server));

  expect(await listQueuedIds()).toEqual([]);
});

test('gives a rejected citizen the reason', async () => {
  const citizen = await createPendingCitizen(server);

  await postDecision(dispatcher, citizen, REJECTION);

  expect(await getCurrentUser(citizen)).toMatchObject({
    verification: 'rejected',
    rejectReason: 'The ID is blurry.',
  });
});

test('returns 400 for a rejection without a reason', async () => {
  const response = await postDecision(dispatcher, await server.createCitizen(), {
    decision: 'rejected',
  });

  expect(response).toMatchObject({ status: 400, body: { details: { field: 'rejectReason' } } });
});

test('returns a rejected citizen to pending on resubmission', async () => {
  const citizen = await createPendingCitizen(server);
  await postDecision(dispatcher, citizen, REJECTION);

  await submitVerificationPhotos(server.url, citizen);

  expect(await getCurrentUser(citizen)).toMatchObject({
    verification: 'pending',
    rejectReason: null,
  });
});

test.each([
  ['the name changed', (citizen) => putProfile(server, citizen, { fullName: 'Demo Two' })],
  ['a photo was replaced', (citizen) => uploadVerificationPhoto(server.url, citizen, 'selfie')],
  ['another decision was made', (citizen) => postDecision(dispatcher, citizen, REJECTION)],
])('refuses a decision when %s during the review', async (_change, applyChange) => {
  const citizen = await createPendingCitizen(server);
  const { reviewRequestedAt } = await readSuccessBody(dispatcher.get(`/users/${citizen.id}`));
  await applyChange(citizen);

  const response = await postDecision(dispatcher, citizen, { reviewRequestedAt });

  expect(response.body.code).toBe('review_outdated');
});

test('returns 403 when a dispatcher verifies themselves', async () => {
  expect((await postDecision(dispatcher, dispatcher)).status).toBe(403);
});

test('refuses to verify a citizen without a profile', async () => {
  const citizen = await server.createCitizen({ verification: 'unverified', villageCode: null });

  expect((await postDecision(dispatcher, citizen)).body.code).toBe('profile_incomplete');
});

test.each(['0917 123 4567', 'PENA', 'peñ', 'niño, demo', "o'ne", 'Peña-Ni'])(
  'finds one citizen by %j',
  async (query) => {
    await server.createCitizen();
    const citizen = await server.createCitizen({
      phone: '+639171234567',
      fullName: 'Demo O’Neil Peña-Niño',
    });

    expect(await searchUserIds(query)).toEqual([citizen.id]);
  },
);

test.each(['%%', "' & !", '\\:*', 'Dispatcher'])('finds no citizen by %j', async (query) => {
  await server.createCitizen();

  expect(await searchUserIds(query)).toEqual([]);
});
