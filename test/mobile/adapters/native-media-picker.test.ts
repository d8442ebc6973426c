import { nativeMediaPicker } from '@dispatch/mobile/src/adapters/native-media-picker';
import ImagePicker from 'react-native-image-crop-picker';
import { fileSizes, Paths } from '../support/memory-file-system';
import { createCodedError } from '../support/native-errors';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('../support/memory-file-system'));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

const PICKED_PATH = '/data/user/0/org.example.app/cache/react-native-image-crop-picker/photo.jpg';
const takePhoto = () => nativeMediaPicker.pickMedia({ source: 'camera', kind: 'photo' }, 'user');

beforeEach(() => {
  fileSizes.clear();
  fileSizes.set(`file://${PICKED_PATH}`, 300);
  ImagePicker.openCamera.mockResolvedValue({ path: PICKED_PATH, mime: 'image/jpeg' });
});

test.each([PICKED_PATH, `file://${PICKED_PATH}`])('moves %s into the documents', async (path) => {
  ImagePicker.openCamera.mockResolvedValue({ path, mime: 'image/jpeg' });

  const { files } = await takePhoto();

  expect(files).toMatchObject([{ kind: 'photo', sizeBytes: 300, durationMs: null }]);
  expect([...fileSizes.keys()]).toEqual([`${Paths.document.uri}/media/${files[0].key}`]);
});

test('asks for the options that convert HEIC to JPEG', async () => {
  await takePhoto();

  const [options] = ImagePicker.openCamera.mock.lastCall;
  expect(options.forceJpg).toBe(true);
  expect(options.compressImageQuality).toBeLessThan(0.8);
});

test.each([
  ['E_PICKER_CANCELLED', undefined],
  ['E_NO_CAMERA_PERMISSION', 'camera_denied'],
  ['E_NO_LIBRARY_PERMISSION', 'library_denied'],
  ['E_CANNOT_LAUNCH_CAMERA', 'camera_unavailable'],
  ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'camera_unavailable'],
  ['E_NO_IMAGE_DATA_FOUND', 'unreadable'],
  ['E_CANNOT_PROCESS_VIDEO', 'unreadable'],
])('reports %s as the failure %s', async (code, failure) => {
  ImagePicker.openCamera.mockRejectedValue(createCodedError(code));

  expect(await takePhoto()).toEqual({ files: [], failure });
});

test('keeps the earlier files of a selection when one cannot be copied', async () => {
  ImagePicker.openPicker.mockResolvedValue([
    { path: PICKED_PATH, mime: 'image/jpeg' },
    { path: '/missing.jpg', mime: 'image/jpeg' },
  ]);

  const request = { source: 'library', kind: 'any', maxCount: 5 };
  const result = await nativeMediaPicker.pickMedia(request, 'user');

  expect(result).toMatchObject({ files: [{ sizeBytes: 300 }], failure: 'unreadable' });
});
