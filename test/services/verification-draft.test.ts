import { PHOTO_KINDS } from '@dispatch/common/api/verification';
import { expect, test } from 'vitest';
import { getCurrentUser, postDecision } from '../support/account-fixtures';
import { listMediaFiles, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function takePhoto(phone, citizen, kind) {
  const { files } = await phone.device.mediaPicker.pickMedia(
    { source: 'camera', kind: 'photo' },
    citizen.id,
  );
  phone.services.account.verificationDraft.setPhoto(kind, files[0]);
}

async function startPhoneWithDraft() {
  const citizen = await server.createCitizen({ verification: 'unverified' });
  const phone = startTestPhone(server, citizen);
  for (const kind of PHOTO_KINDS) await takePhoto(phone, citizen, kind);
  return { citizen, phone };
}

test('submits photos that were taken before the app was terminated', async () => {
  const { citizen, phone } = await startPhoneWithDraft();
  phone.restart();

  await phone.services.account.verificationDraft.submitPhotos();

  expect((await getCurrentUser(citizen)).verification).toBe('pending');
});

test('deletes submitted photos from the phone', async () => {
  const { phone } = await startPhoneWithDraft();

  await phone.services.account.verificationDraft.submitPhotos();

  expect(listMediaFiles(phone)).toHaveLength(0);
});

test('keeps the photos when the submission fails', async () => {
  const { phone } = await startPhoneWithDraft();
  phone.setState({ isAirplaneMode: true });

  await expect(phone.services.account.verificationDraft.submitPhotos()).rejects.toThrow();

  expect(listMediaFiles(phone)).toHaveLength(2);
});

test('deletes the file of a retaken photo', async () => {
  const { citizen, phone } = await startPhoneWithDraft();

  await takePhoto(phone, citizen, 'selfie');

  expect(listMediaFiles(phone)).toHaveLength(2);
});

test('deletes unsent photos when the citizen is verified in person', async () => {
  const { citizen, phone } = await startPhoneWithDraft();
  await postDecision(await server.createDispatcher(), citizen);

  phone.services.session.updateUser(await getCurrentUser(citizen));

  expect(listMediaFiles(phone)).toHaveLength(0);
});
