import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportPhoneBundles } from '@dispatch/dev/browser/expo-cli';
import { afterAll, describe, expect, test } from 'vitest';

const MAX_BYTECODE_SIZE_BYTES = 7_000_000;

const outputDirectory = await mkdtemp(join(tmpdir(), 'dispatch-bundles-'));
afterAll(() => rm(outputDirectory, { recursive: true }));
await exportPhoneBundles(['android', 'ios'], outputDirectory);

const readJson = async (path) => JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));
const { fileMetadata } = await readJson('metadata.json');

describe.each(['android', 'ios'])('the %s bundle', async (platform) => {
  const { sources } = await readJson(`${fileMetadata[platform].bundle}.map`);
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));

  test('contains the native adapters', () => {
    expect(ownSources).toContainEqual(expect.stringContaining('src/adapters/native-device.ts'));
  });

  test('contains no file from dev, test or server', () => {
    expect(
      ownSources.filter((source) => /(^|\/)(dev|test|server)\/|\.test\./.test(source)),
    ).toEqual([]);
  });

  test('contains no browser library', () => {
    expect(
      sources.filter((source) => /node_modules\/(react-native-web|maplibre-gl)\//.test(source)),
    ).toEqual([]);
  });
});

test('keeps the Android bundle under 7 MB', async () => {
  const { size } = await stat(join(outputDirectory, fileMetadata.android.bundle));

  expect(size).toBeLessThan(MAX_BYTECODE_SIZE_BYTES);
});
