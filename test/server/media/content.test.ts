import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createImage, createVideo, VIDEO_LOCATION_TAG } from '../../support/generated-media';
import { createSubmittedIncident } from '../../support/incident-fixtures';
import { listStoredKeys, storeMedia, uploadMedia } from '../../support/media-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
let citizen, incident;

beforeEach(async () => {
  ({ citizen, incident } = await createSubmittedIncident(server));
});

async function storeAndDownload(content, kind?) {
  const media = await storeMedia(server, citizen, incident, content, kind);
  return (await citizen.get(`/media/${media.id}`)).body;
}

/** A small JPEG whose frame header declares 30,000 pixels a side. */
async function createPixelBomb() {
  const photo = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = photo.indexOf('ffc0', 'hex');
  photo.writeUInt16BE(30_000, frameHeaderOffset + 5);
  photo.writeUInt16BE(30_000, frameHeaderOffset + 7);
  return photo;
}

/** A small video whose sample tables declare four billion frames. */
async function createFrameBomb() {
  const video = await createVideo();
  const frameCount = 4_000_000_000;
  video.writeUInt32BE(frameCount, video.lastIndexOf('stts') + 12);
  video.writeUInt32BE(frameCount, video.lastIndexOf('stsz') + 12);
  return video;
}

function truncateContent(content) {
  return content.subarray(0, content.length * 0.7);
}

test('stores a sideways photo upright', async () => {
  const photo = await createImage(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const metadata = await sharp(await storeAndDownload(photo)).metadata();

  expect([metadata.width, metadata.height, metadata.orientation]).toEqual([200, 400, undefined]);
});

test('stores a photo without its location tags', async () => {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '9/1 47/1 4/1' };
  const photo = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

  expect((await sharp(await storeAndDownload(photo)).metadata()).exif).toBeUndefined();
});

test.each(['png', 'webp'])('stores a %s image as a JPEG', async (format) => {
  const image = await createImage().toFormat(format).toBuffer();

  expect((await sharp(await storeAndDownload(image)).metadata()).format).toBe('jpeg');
});

test('stores a video without its location tag', async () => {
  const video = await createVideo();

  const storedVideo = await storeAndDownload(video, 'video');

  expect(video.includes(VIDEO_LOCATION_TAG)).toBe(true);
  expect(storedVideo.includes(VIDEO_LOCATION_TAG)).toBe(false);
});

test('stores a QuickTime video of exactly 60 s under an .mp4 key', async () => {
  const video = await createVideo({ durationSeconds: 60 });

  const media = await storeMedia(server, citizen, incident, video, 'video');

  expect(media.durationMs).toBe(60_000);
  expect(await listStoredKeys(server)).toEqual([`incidents/${incident.id}/${media.id}.mp4`]);
});

test.each([
  ['renamed text', 'photo', 'not_a_photo', () => Buffer.from('a text file')],
  ['an SVG image', 'photo', 'not_a_photo', () => Buffer.from('<svg width="9" height="9"/>')],
  ['HEIC', 'photo', 'heic_not_supported', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0')],
  ['a decompression bomb', 'photo', 'too_many_pixels', createPixelBomb],
  [
    'a truncated JPEG',
    'photo',
    'media_damaged',
    async () => truncateContent(await createImage(800, 800).jpeg().toBuffer()),
  ],
  ['renamed text', 'video', 'not_a_video', () => Buffer.from('a text file of some length')],
  ['61 seconds', 'video', 'video_too_long', () => createVideo({ durationSeconds: 61 })],
  ['a frame count bomb', 'video', 'media_damaged', createFrameBomb],
  ['a missing index', 'video', 'media_damaged', async () => truncateContent(await createVideo())],
  [
    'missing frames',
    'video',
    'media_damaged',
    async () => truncateContent(await createVideo({ fastStart: 'in-memory' })),
  ],
])('refuses %s as a %s with %s and keeps no file', async (_name, kind, code, createContent) => {
  const response = await uploadMedia(server, citizen, incident, await createContent(), kind);

  expect(response.body.code).toBe(code);
  expect(await listStoredKeys(server)).toEqual([]);
});
