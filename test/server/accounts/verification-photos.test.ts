import { DAY_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { uploadVerificationPhoto } from '@dispatch/dev/server/verification-fixtures';
import { deleteExpiredPhotosTask } from '@dispatch/server/features/verification/photo-service';
import { readEncryptedPhoto } from '@dispatch/server/features/verification/photo-storage';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPendingCitizen, postDecision } from '../../support/account-fixtures';
import { readSuccessBody } from '../../support/http-client';
import { listStoredKeys } from '../../support/media-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();

async function createPhotoLink() {
  const [citizen, dispatcher] = [
    await createPendingCitizen(server),
    await server.createDispatcher(),
  ];
  const { url } = await readSuccessBody(
    dispatcher.get(`/users/${citizen.id}/verification-photos/id_photo/link`),
  );
  return { citizen, dispatcher, url };
}

async function runRetentionAfter(durationMs) {
  server.clock.advance(durationMs);
  await deleteExpiredPhotosTask.run(server.context);
}

test('serves a JPEG through a signed link', async () => {
  const response = await fetch((await createPhotoLink()).url);

  expect((await sharp(await response.arrayBuffer()).metadata()).format).toBe('jpeg');
});

test('forbids caching a photo', async () => {
  const response = await fetch((await createPhotoLink()).url);

  expect(response.headers.get('cache-control')).toBe('no-store');
});

test("stores none of a photo's plaintext", async () => {
  const photo = Buffer.from(await (await fetch((await createPhotoLink()).url)).arrayBuffer());

  const keys = await listStoredKeys(server);
  const files = await Promise.all(keys.map(server.context.mediaStorage.readFile));

  expect(files.map((file) => file.includes(photo.subarray(0, 16)))).toEqual([false, false]);
});

test('refuses to read a photo of an unknown format version', async () => {
  const { mediaStorage } = server.context;
  await createPendingCitizen(server);
  const [storageKey] = await listStoredKeys(server);
  const content = await mediaStorage.readFile(storageKey);
  content[0] = 2;
  await mediaStorage.writeFile(storageKey, content);

  await expect(readEncryptedPhoto(server.context, storageKey)).rejects.toThrow('format version 2');
});

test('audits each view under the dispatcher who got the link', async () => {
  const { citizen, dispatcher, url } = await createPhotoLink();

  await fetch(url);
  await fetch(url);

  const expectedEntry = {
    action: 'user.photo_viewed',
    actorId: dispatcher.id,
    subjectId: citizen.id,
  };
  expect(await server.database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
    expectedEntry,
    expectedEntry,
  ]);
});

test('returns 403 for a link after 60 seconds', async () => {
  const { url } = await createPhotoLink();
  server.clock.advance(61 * SECOND_MS);

  expect((await fetch(url)).status).toBe(403);
});

test('returns 403 for a link that was edited to name another viewer', async () => {
  const { dispatcher, url } = await createPhotoLink();
  const otherDispatcher = await server.createDispatcher();

  expect((await fetch(url.replace(dispatcher.id, otherDispatcher.id))).status).toBe(403);
});

test('returns 403 for the link of a dispatcher who has been removed', async () => {
  const { dispatcher, url } = await createPhotoLink();
  await (await server.createDispatcher()).put(`/users/${dispatcher.id}/role`, { role: 'citizen' });

  expect((await fetch(url)).status).toBe(403);
});

test('stores nothing of an upload that is not a photo', async () => {
  const citizen = await server.createCitizen({ verification: 'unverified' });

  const response = await uploadVerificationPhoto(
    server.url,
    citizen,
    'selfie',
    Buffer.from('text'),
  );

  expect(response.status).toBe(415);
  expect(await listStoredKeys(server)).toEqual([]);
});

test.each([
  [29, 2],
  [30, 0],
])('%i days after the decision, %i photos remain', async (dayCount, expectedFileCount) => {
  await postDecision(await server.createDispatcher(), await createPendingCitizen(server));

  await runRetentionAfter(dayCount * DAY_MS);

  expect(await listStoredKeys(server)).toHaveLength(expectedFileCount);
});

test('keeps photos for as long as they wait for review', async () => {
  await createPendingCitizen(server);

  await runRetentionAfter(90 * DAY_MS);

  expect(await listStoredKeys(server)).toHaveLength(2);
});

test('deletes a photo that was never submitted after 30 days', async () => {
  const citizen = await server.createCitizen({ verification: 'unverified' });
  await uploadVerificationPhoto(server.url, citizen, 'id_photo');

  await runRetentionAfter(30 * DAY_MS);

  expect(await listStoredKeys(server)).toEqual([]);
});
