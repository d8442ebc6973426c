import type { KeyValueStorage } from '@dispatch/mobile/src/services/device';

/** Stores under `prefix` in `records`: a plain object, or the browser's sessionStorage. */
export function createFakeStorage(
  records: Record<string, string>,
  prefix: string,
  isFull: () => boolean = () => false,
): KeyValueStorage {
  return {
    getString: (key) => records[prefix + key],
    set(key, value) {
      if (isFull()) throw new Error(`Failed to set value for key "${key}"!`);
      records[prefix + key] = value;
    },
    remove: (key) => Reflect.deleteProperty(records, prefix + key),
    getAllKeys: () =>
      Object.keys(records)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
