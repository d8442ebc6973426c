import { nativeMediaPicker } from '@dispatch/mobile/src/adapters/native-media-picker';
import { Video } from 'react-native-compressor';
import ImagePicker from 'react-native-image-crop-picker';
import { fileSizes } from '../support/memory-file-system';

jest.mock('expo-file-system', () => require('../support/memory-file-system'));
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));
jest.mock('react-native-image-crop-picker', () => ({ openCamera: jest.fn() }));

test('does not compress a video that the picker has already exported', async () => {
  const path = 'file:///tmp/video.mp4';
  fileSizes.set(path, 900);
  ImagePicker.openCamera.mockResolvedValue({ path, mime: 'video/mp4', duration: 4000 });

  const { files } = await nativeMediaPicker.pickMedia({ source: 'camera', kind: 'video' }, 'user');

  expect(files).toMatchObject([{ kind: 'video', sizeBytes: 900, durationMs: 4000 }]);
  expect(Video.compress).not.toHaveBeenCalled();
});
