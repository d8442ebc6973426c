import { mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import type { MediaStorage } from '../features/media/media-storage';

const TEMPORARY_DIRECTORY_PREFIX = 'temporary-';
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

/** A rename survives a power cut only after its directory is flushed. Windows cannot flush one. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const rootDirectory = resolve(mediaDirectory);
  mkdirSync(rootDirectory, DIRECTORY_OPTIONS);

  function getPath(key: string): string {
    const path = resolve(rootDirectory, key);
    if (!path.startsWith(rootDirectory + sep)) {
      throw new Error(`key ${key} is outside MEDIA_DIRECTORY`);
    }
    return path;
  }

  async function moveFile(temporaryPath: string, key: string): Promise<void> {
    const path = getPath(key);
    await fs.mkdir(dirname(path), DIRECTORY_OPTIONS);
    await fs.rename(temporaryPath, path);
    await flushDirectory(dirname(path));
  }

  // Temporary files share the volume with stored ones, so that a move is an atomic rename.
  async function withTemporaryDirectory<Result>(
    run: (directory: string) => Promise<Result>,
  ): Promise<Result> {
    const directory = await fs.mkdtemp(getPath(TEMPORARY_DIRECTORY_PREFIX));
    return run(directory).finally(() => fs.rm(directory, { recursive: true, force: true }));
  }

  async function deleteFiles(keys: string[]): Promise<void> {
    for (const key of keys) await fs.rm(getPath(key), { recursive: true, force: true });
  }

  return {
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    writeFile: (key, content) =>
      withTemporaryDirectory(async (directory) => {
        const temporaryPath = join(directory, 'content');
        await fs.writeFile(temporaryPath, content, { flush: true });
        await moveFile(temporaryPath, key);
      }),
    moveFile,
    readFile: async (key) => fs.readFile(getPath(key)),
    openReadStream: async (key, range) => (await fs.open(getPath(key))).createReadStream(range),
    deleteFiles,
    withTemporaryDirectory,
    async deleteTemporaryDirectories(modifiedBefore) {
      for (const name of await fs.readdir(rootDirectory)) {
        if (!name.startsWith(TEMPORARY_DIRECTORY_PREFIX)) continue;
        // A finished upload can delete its directory after the listing.
        const stats = await fs.stat(getPath(name)).catch(() => null);
        if (stats && stats.mtime < modifiedBefore) await deleteFiles([name]);
      }
    },
  };
}
