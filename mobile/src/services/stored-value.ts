import type { KeyValueStorage } from './device';

/** Written with every value, so that a later release can migrate what this one stored. */
const FORMAT_VERSION = 1;

export function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): Value {
  const json = storage.getString(key);
  return json === undefined ? defaultValue : JSON.parse(json).value;
}

export function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}
