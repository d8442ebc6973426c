import { nativeMediaPicker } from '@dispatch/mobile/src/adapters/native-media-picker';
import { getVideoMetaData, Video } from 'react-native-compressor';
import ImagePicker from 'react-native-image-crop-picker';
import { EXTERNAL_APP_URI, fileSizes, Paths } from '../support/memory-file-system';
import { waitForWarning } from '../support/native-errors';

jest.mock('expo-file-system', () => require('../support/memory-file-system'));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn() },
  getVideoMetaData: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

const APP_PICTURES_URI = `${EXTERNAL_APP_URI}/files/Pictures`;
const GALLERY_URI = 'file:///storage/emulated/0/DCIM/Camera/video.mp4';
const COMPRESSED_URI = 'file:///data/user/0/org.example.app/cache/compressed.mp4';
const ORIGINAL_SIZE_BYTES = 80_000_000;
const COMPRESSED_SIZE_BYTES = 10_000_000;

beforeEach(() => {
  fileSizes.clear();
  getVideoMetaData.mockResolvedValue({ duration: 40 });
  Video.compress.mockImplementation(async () => {
    fileSizes.set(COMPRESSED_URI, COMPRESSED_SIZE_BYTES);
    return COMPRESSED_URI;
  });
});

async function pickGalleryVideo(duration = 40_000) {
  fileSizes.set(GALLERY_URI, ORIGINAL_SIZE_BYTES);
  ImagePicker.openPicker.mockResolvedValue({ path: GALLERY_URI, mime: 'video/mp4', duration });
  return (await nativeMediaPicker.pickMedia({ source: 'library', kind: 'any' }, 'user')).files[0];
}

test('reports the size of a video after compression', async () => {
  expect((await pickGalleryVideo()).sizeBytes).toBe(COMPRESSED_SIZE_BYTES);
});

test("leaves the user's own video in the gallery", async () => {
  await pickGalleryVideo();

  expect(fileSizes.has(GALLERY_URI)).toBe(true);
});

test("deletes the compressor's cached output", async () => {
  await pickGalleryVideo();

  expect(fileSizes.has(COMPRESSED_URI)).toBe(false);
});

test('uses the original when the encoder fails', async () => {
  Video.compress.mockRejectedValue(new Error('Failed to initialize the encoder'));

  const [, file] = await Promise.all([waitForWarning(), pickGalleryVideo()]);

  expect(file.sizeBytes).toBe(ORIGINAL_SIZE_BYTES);
});

test('uses the original when the compressed video is cut short', async () => {
  getVideoMetaData.mockResolvedValue({ duration: 3 });

  expect((await pickGalleryVideo()).sizeBytes).toBe(ORIGINAL_SIZE_BYTES);
});

test('does not compress an overlong video', async () => {
  await pickGalleryVideo(90_000);

  expect(Video.compress).not.toHaveBeenCalled();
});

test('reports the duration -1 as unknown', async () => {
  expect((await pickGalleryVideo(-1)).durationMs).toBeNull();
});

test("deletes the camera's full-size original with the resized photo", async () => {
  const path = `${APP_PICTURES_URI}/resized.jpg`;
  fileSizes.set(path, 300).set(`${APP_PICTURES_URI}/image-1.jpg`, 4000);
  ImagePicker.openCamera.mockResolvedValue({ path, mime: 'image/jpeg' });

  await nativeMediaPicker.pickMedia({ source: 'camera', kind: 'photo' }, 'user');

  expect([...fileSizes.keys()]).toEqual([expect.stringContaining('/media/user/')]);
});

test("deletes the picker's full-size copy of a library photo", async () => {
  const path = `${APP_PICTURES_URI}/resized.jpg`;
  fileSizes.set(path, 300).set(`${EXTERNAL_APP_URI}/cache/temp/1.jpg`, 4000);
  ImagePicker.openPicker.mockResolvedValue({ path, mime: 'image/jpeg' });

  await nativeMediaPicker.pickMedia({ source: 'library', kind: 'photo' }, 'user');

  expect([...fileSizes.keys()]).toEqual([expect.stringContaining('/media/user/')]);
});

test("deletes the camera's video, of which the picker returns a copy", async () => {
  const path = `${Paths.cache.uri}/react-native-image-crop-picker/video-1.mp4`;
  fileSizes.set(path, ORIGINAL_SIZE_BYTES);
  fileSizes.set(`${APP_PICTURES_URI}/video-1.mp4`, ORIGINAL_SIZE_BYTES);
  ImagePicker.openCamera.mockResolvedValue({ path, mime: 'video/mp4', duration: 40_000 });

  await nativeMediaPicker.pickMedia({ source: 'camera', kind: 'video' }, 'user');

  expect([...fileSizes.keys()]).toEqual([expect.stringContaining('/media/user/')]);
});
