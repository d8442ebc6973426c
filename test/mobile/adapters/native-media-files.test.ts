import { createNativeMediaFiles } from '@dispatch/mobile/src/adapters/native-media-files';
import { createUploadTask, fileSizes } from '../support/memory-file-system';

jest.mock('expo-file-system', () => require('../support/memory-file-system'));

const mediaFiles = createNativeMediaFiles();
const request = { url: 'https://office.example/media/1', headers: { Authorization: 'Bearer t' } };

beforeEach(() => {
  fileSizes.clear();
  createUploadTask.mockReturnValue({ uploadAsync: async () => ({ status: 507, body: '{}' }) });
});

test('streams the file with PUT', async () => {
  await mediaFiles.uploadFile('user/a.jpg', request);

  expect(createUploadTask).toHaveBeenCalledWith(
    mediaFiles.getUri('user/a.jpg'),
    request.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      headers: request.headers,
    }),
  );
});

test.each([
  [true, 'background'],
  [undefined, 'foreground'],
])('for isBackground %s uses a %s session', async (isBackground, sessionType) => {
  await mediaFiles.uploadFile('user/a.jpg', { ...request, isBackground });

  expect(createUploadTask.mock.lastCall[2]).toMatchObject({ sessionType });
});

test('resolves with the status of an HTTP error', async () => {
  expect((await mediaFiles.uploadFile('user/a.jpg', request)).status).toBe(507);
});

test.each([
  [200, 0.25],
  [-1, 0],
])('reports 50 bytes of totalBytes %d as the fraction %d', async (totalBytes, fraction) => {
  const onProgress = jest.fn();
  await mediaFiles.uploadFile('user/a.jpg', { ...request, onProgress });

  createUploadTask.mock.lastCall[2].onProgress({ bytesSent: 50, totalBytes });

  expect(onProgress).toHaveBeenCalledWith(fraction);
});

test('ignores the deletion of a missing file', () => {
  expect(() => mediaFiles.deleteFile('user/missing.jpg')).not.toThrow();
});

test("deletes only one account's directory", () => {
  const keys = ['first/a.jpg', 'second/b.jpg'];
  for (const key of keys) fileSizes.set(mediaFiles.getUri(key), 1);

  mediaFiles.deleteDirectory('first');

  expect(keys.filter(mediaFiles.hasFile)).toEqual(['second/b.jpg']);
});
