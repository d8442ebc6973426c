import { shareAsync } from 'expo-sharing';
import { nativeLauncher } from '../../../mobile/src/adapters/native-launcher';
import { File, fileSizes, Paths } from '../support/memory-file-system';
import { createCodedError } from '../support/native-errors';

jest.mock('expo-file-system', () => require('../support/memory-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_DIRECTORY_URI = `${Paths.cache.uri}/exports`;
const csvFile = {
  url: 'https://api.invalid/incidents.csv',
  headers: { Authorization: 'Bearer token' },
  fileName: 'incidents.csv',
};

beforeEach(() => {
  fileSizes.clear();
  File.downloadFileAsync.mockImplementation(async (_url, file) => file);
});
afterEach(() => jest.useRealTimers());

test("downloads with the caller's headers", async () => {
  await nativeLauncher.shareCsv(csvFile);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    csvFile.url,
    expect.anything(),
    expect.objectContaining({ headers: csvFile.headers }),
  );
});

test('shares the downloaded file as CSV', async () => {
  await nativeLauncher.shareCsv(csvFile);

  expect(shareAsync).toHaveBeenCalledWith(`${EXPORT_DIRECTORY_URI}/incidents.csv`, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('deletes the previous export', async () => {
  fileSizes.set(`${EXPORT_DIRECTORY_URI}/previous.csv`, 100);

  await nativeLauncher.shareCsv(csvFile);

  expect(fileSizes.has(`${EXPORT_DIRECTORY_URI}/previous.csv`)).toBe(false);
});

test('shares nothing when the download fails', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(createCodedError('ERR_UNABLE_TO_DOWNLOAD'));

  await expect(nativeLauncher.shareCsv(csvFile)).rejects.toThrow('ERR_UNABLE_TO_DOWNLOAD');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('aborts a download that stalls', () => {
  jest.useFakeTimers();
  File.downloadFileAsync.mockReturnValueOnce(new Promise(() => undefined));
  void nativeLauncher.shareCsv(csvFile);

  jest.runOnlyPendingTimers();

  const [, , { signal }] = File.downloadFileAsync.mock.calls[0];
  expect(signal.aborted).toBe(true);
});
