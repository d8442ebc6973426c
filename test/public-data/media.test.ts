import { readFile } from 'node:fs/promises';
import { BufferSource, Input, MP4, QTFF } from 'mediabunny';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createSubmittedIncident } from '../support/incident-fixtures';
import { storeMedia, uploadMedia } from '../support/media-fixtures';
import { getPublicDataPath } from '../support/public-data';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const VIDEO_NAMES = ['iphone12-hevc-gps.mov', 'samsung-tablet-h264.mp4'];
const ISO_6709_POSITION = /[+-]\d\d\.\d{3,}[+-]\d{3}\.\d{3,}/;
let citizen, incident;

beforeEach(async () => {
  ({ citizen, incident } = await createSubmittedIncident(server));
});

function readSample(name) {
  return readFile(getPublicDataPath(`media/${name}`));
}

async function storeSample(name, kind) {
  const original = await readSample(name);
  const media = await storeMedia(server, citizen, incident, original, kind);
  return { original, stored: (await citizen.get(`/media/${media.id}`)).body };
}

async function describeTracks(content, formats) {
  const input = new Input({ source: new BufferSource(content), formats });
  const videoTrack = await input.getPrimaryVideoTrack();
  return {
    videoCodec: await videoTrack.getCodec(),
    audioCodec: await (await input.getPrimaryAudioTrack())?.getCodec(),
    rotation: await videoTrack.getRotation(),
    duration: (await videoTrack.computeDuration()).toFixed(1),
  };
}

test('stores an iPhone photo without metadata', async () => {
  const { original, stored } = await storeSample('iphone6-gps.jpg', 'photo');

  const { exif, xmp, iptc } = await sharp(stored).metadata();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  expect({ exif, xmp, iptc }).toEqual({});
});

test('stores a photo with orientation 6 rotated 90 degrees clockwise', async () => {
  const { original, stored } = await storeSample('labelled-orientation6.jpg', 'photo');

  const expectedPixels = await sharp(original).rotate(90).raw().toBuffer();
  const pixels = await sharp(stored).raw().toBuffer();
  const totalError = pixels.reduce(
    (sum, value, index) => sum + Math.abs(value - expectedPixels[index]),
    0,
  );
  expect(totalError / pixels.length).toBeLessThan(10);
});

test('refuses an iPhone HEIC photo with heic_not_supported', async () => {
  const photo = await readSample('iphone11-gps.heic');

  const response = await uploadMedia(server, citizen, incident, photo);

  expect(response).toMatchObject({ status: 415, body: { code: 'heic_not_supported' } });
});

test('stores an iPhone video without its position', async () => {
  const { original, stored } = await storeSample('iphone12-hevc-gps.mov', 'video');

  expect(ISO_6709_POSITION.test(original.toString('latin1'))).toBe(true);
  expect(ISO_6709_POSITION.test(stored.toString('latin1'))).toBe(false);
});

test.each(VIDEO_NAMES)('stores %s as an MP4 with the same tracks and rotation', async (name) => {
  const { original, stored } = await storeSample(name, 'video');

  expect(await describeTracks(stored, [MP4])).toEqual(await describeTracks(original, [MP4, QTFF]));
});

test.each(VIDEO_NAMES)('refuses a truncated copy of %s', async (name) => {
  const video = await readSample(name);
  const truncatedVideo = video.subarray(0, video.length * 0.9);

  const response = await uploadMedia(server, citizen, incident, truncatedVideo, 'video');

  expect(response.body.code).toBe('media_damaged');
});
