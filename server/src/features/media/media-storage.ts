import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by key, such as `incidents/{incidentId}/{mediaId}.jpg`. A key never holds a partial file. */
export interface MediaStorage {
  getFreeBytes(): Promise<number>;
  writeFile(key: string, content: Buffer): Promise<void>;
  /** `temporaryPath` must be a flushed file in a temporary directory of this storage. */
  moveFile(temporaryPath: string, key: string): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  openReadStream(key: string, range?: ByteRange): Promise<Readable>;
  /** A key may name a directory, or nothing. */
  deleteFiles(keys: string[]): Promise<void>;
  /** The directory is deleted when `run` settles. */
  withTemporaryDirectory<Result>(run: (directory: string) => Promise<Result>): Promise<Result>;
  /** Deletes what a crashed process left behind. */
  deleteTemporaryDirectories(modifiedBefore: Date): Promise<void>;
}

export function isDiskFullError({ code }: { code?: string }): boolean {
  return code === 'ENOSPC' || code === 'EDQUOT';
}
