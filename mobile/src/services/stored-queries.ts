import type { QueryKey } from '@tanstack/query-core';
import type { Device, KeyValueStorage } from './device';
import { getAccountKey } from './session-manager';
import { readStoredValue, writeStoredValue } from './stored-value';

/** Of the results whose keys start with the same resource name, such as incident details. */
export const MAX_STORED_RESULTS_PER_RESOURCE = 30;

interface StoredResult<Data> {
  data?: Data;
  updatedAtMs?: number;
}

/** The last results of queries, for a start without network. */
interface StoredQueries {
  readResult<Data>(queryKey: QueryKey): StoredResult<Data>;
  writeResult(queryKey: QueryKey, data: unknown): void;
  deleteResults(): void;
}

function createStoredQueries(storage: KeyValueStorage, prefix: string): StoredQueries {
  const getStorageKey = (queryKey: QueryKey): string => `${prefix}query/${queryKey.join('/')}`;
  const readKey = <Data>(key: string): StoredResult<Data> => readStoredValue(storage, key, {});
  const listKeys = (keyPrefix: QueryKey): string[] =>
    storage.getAllKeys().filter((key) => key.startsWith(getStorageKey(keyPrefix)));

  function evictOldestResults(resourceName: unknown): void {
    const keys = listKeys([resourceName, '']);
    if (keys.length <= MAX_STORED_RESULTS_PER_RESOURCE) return;
    const oldestResults = keys
      .map((key) => ({ key, updatedAtMs: readKey(key).updatedAtMs ?? 0 }))
      .sort((first, second) => first.updatedAtMs - second.updatedAtMs)
      .slice(0, -MAX_STORED_RESULTS_PER_RESOURCE);
    for (const { key } of oldestResults) storage.remove(key);
  }

  return {
    readResult: (queryKey) => readKey(getStorageKey(queryKey)),
    writeResult(queryKey, data) {
      writeStoredValue(storage, getStorageKey(queryKey), { data, updatedAtMs: Date.now() });
      evictOldestResults(queryKey[0]);
    },
    deleteResults: () => listKeys([]).forEach((key) => storage.remove(key)),
  };
}

export function openPublicQueries({ publicStorage }: Pick<Device, 'publicStorage'>): StoredQueries {
  return createStoredQueries(publicStorage, '');
}

/** Encrypted, and deleted at sign-out. */
export function openAccountQueries({ privateStorage }: Device, userId: string): StoredQueries {
  return createStoredQueries(privateStorage, getAccountKey(userId, ''));
}
