import '../support/native-device-mocks';
import { createNativeDevice } from '../../../mobile/src/adapters/native-device';
import { Directory, EXTERNAL_APP_URI, fileSizes } from '../support/memory-file-system';
import { waitForWarning } from '../support/native-errors';

const ABANDONED_PHOTO_URI = `${EXTERNAL_APP_URI}/files/Pictures/image-1.jpg`;

beforeEach(() => fileSizes.set(ABANDONED_PHOTO_URI, 4000));

test('deletes the photo that was taken while the app was terminated behind the camera', () => {
  createNativeDevice();

  expect(fileSizes.has(ABANDONED_PHOTO_URI)).toBe(false);
});

test('starts when that photo cannot be deleted', async () => {
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Unable to delete file or directory');
  });
  const warning = waitForWarning();

  expect(createNativeDevice).not.toThrow();
  await warning;
});
