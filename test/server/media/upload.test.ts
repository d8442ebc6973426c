import { mkdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_MEDIA_SIZE_BYTES } from '@dispatch/common/domain/media-limits';
import {
  expireUploadsTask,
  UNFINISHED_UPLOAD_RETENTION_MS,
} from '@dispatch/server/features/media/removal-service';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import { createImage, createPhoto, createVideo } from '../../support/generated-media';
import { createSubmittedIncident, getIncident, submitSos } from '../../support/incident-fixtures';
import {
  listStoredKeys,
  openUpload,
  putContent,
  reserveMedia,
  storeMedia,
  uploadMedia,
} from '../../support/media-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { mediaStorage, settings } = server.context;
const photo = await createPhoto();
let citizen, dispatcher, incident;

beforeEach(async () => {
  ({ citizen, dispatcher, incident } = await createSubmittedIncident(server));
});
afterEach(() => vi.restoreAllMocks());

/** Resolves once the server has begun to store each upload, which lacks its last byte. */
async function startPartialUploads(media, content, uploadCount = 1) {
  const uploads = Array.from({ length: uploadCount }, () => openUpload(server, citizen, media));
  for (const { stream } of uploads) stream.write(content.subarray(0, -1));
  await expect.poll(() => listStoredKeys(server)).toHaveLength(uploadCount);
  return {
    abortUploads: () => uploads.forEach(({ stream }) => stream.destroy()),
    finishUploads() {
      for (const { stream } of uploads) stream.end(content.subarray(-1));
      return Promise.all(uploads.map(({ response }) => response));
    },
  };
}

test('keeps the first content when an upload is repeated', async () => {
  const media = await storeMedia(server, citizen, incident, photo);
  const otherPhoto = await createImage(900, 900).jpeg().toBuffer();

  const response = await putContent(server, citizen, media, otherPhoto);

  expect(response).toEqual({ status: 200, body: media });
});

test("returns 404 for an upload to another citizen's item", async () => {
  const media = await reserveMedia(citizen, incident);

  expect((await putContent(server, await server.createCitizen(), media, photo)).status).toBe(404);
});

test('adds one timeline entry for consecutive uploads', async () => {
  await storeMedia(server, citizen, incident, photo);
  await storeMedia(server, citizen, incident, photo);

  const { updates } = await getIncident(dispatcher, incident);
  expect(updates.map((update) => update.kind)).toEqual(['status', 'media_added']);
});

test('sends dispatchers an event when an upload is done', async () => {
  const media = await reserveMedia(citizen, incident);
  const socket = await connectSocket(server, dispatcher);

  await putContent(server, citizen, media, photo);

  await expect
    .poll(() => socket.events)
    .toContainEqual({ type: 'incident_changed', incidentId: incident.id });
});

test('refuses a body without a declared length once it exceeds the limit', async () => {
  const { stream, response } = openUpload(server, citizen, await reserveMedia(citizen, incident));

  stream.write(Buffer.alloc(MAX_MEDIA_SIZE_BYTES.photo + 1));

  expect(await response).toMatchObject({ status: 413, body: { code: 'photo_too_large' } });
  expect(await listStoredKeys(server)).toEqual([]);
});

test('refuses a body that is shorter than its reservation', async () => {
  const media = await reserveMedia(citizen, incident, { sizeBytes: photo.length });

  const response = await putContent(server, citizen, media, photo.subarray(0, -1));

  expect(response.body.code).toBe('upload_incomplete');
  expect(await listStoredKeys(server)).toEqual([]);
});

test('keeps neither file nor slot when the connection drops', async () => {
  const { abortUploads } = await startPartialUploads(await reserveMedia(citizen, incident), photo);

  abortUploads();

  await expect.poll(async () => (await getIncident(citizen, incident)).media).toEqual([]);
  expect(await listStoredKeys(server)).toEqual([]);
});

test('keeps no file of an item that is removed during its upload', async () => {
  const media = await reserveMedia(citizen, incident);
  const { finishUploads } = await startPartialUploads(media, photo);
  await citizen.delete(`/media/${media.id}`);

  await finishUploads();

  expect(await listStoredKeys(server)).toEqual([]);
});

test('writes a 50 MB video to disk while it is still arriving', async () => {
  const frameSizeBytes = Math.floor(MAX_MEDIA_SIZE_BYTES.video / 50) - 100;
  const video = await createVideo({ durationSeconds: 50, frameSizeBytes });
  const media = await reserveMedia(citizen, incident, { kind: 'video', sizeBytes: video.length });

  const { finishUploads } = await startPartialUploads(media, video);

  const path = join(settings.MEDIA_DIRECTORY, ...(await listStoredKeys(server)));
  await expect.poll(async () => (await stat(path)).size).toBe(video.length - 1);
  expect(await finishUploads()).toMatchObject([{ body: { uploadState: 'done' } }]);
});

test('delivers an SOS to the dispatcher during more uploads than there are connections', async () => {
  const media = await reserveMedia(citizen, incident);
  const { finishUploads } = await startPartialUploads(media, photo, 20);

  const sos = await submitSos(await server.createCitizen());

  expect((await getIncident(dispatcher, sos)).status).toBe('submitted');
  await finishUploads();
});

test('returns 507 below the free-disk floor', async () => {
  vi.spyOn(mediaStorage, 'getFreeBytes').mockResolvedValue(settings.MIN_FREE_DISK_BYTES - 1);

  expect((await uploadMedia(server, citizen, incident, photo)).status).toBe(507);
});

test('returns 507 and keeps no file when the disk fills during an upload', async () => {
  const diskFullError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(mediaStorage, 'moveFile').mockRejectedValue(diskFullError);

  expect((await uploadMedia(server, citizen, incident, photo)).status).toBe(507);
  expect(await listStoredKeys(server)).toEqual([]);
});

test('deletes the temporary file of a crashed process after the retention period', async () => {
  const directory = join(settings.MEDIA_DIRECTORY, 'temporary-crashed');
  await mkdir(directory);
  await writeFile(join(directory, 'upload'), photo);

  server.clock.advance(UNFINISHED_UPLOAD_RETENTION_MS + 1000);
  await expireUploadsTask.run(server.context);

  expect(await listStoredKeys(server)).toEqual([]);
});
