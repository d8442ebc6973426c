import type { KeyValueStorage } from './device';

/** Written with every value, so that a later release can migrate what this one stored. */
const FORMAT_VERSION = 1;

/**
 * A damaged value, or one of another version, counts as absent and stays until the next write.
 * An exception would repeat at every launch and keep the user from sending an SOS.
 */
export function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): Value {
  const json = storage.getString(key);
  if (json === undefined) return defaultValue;
  try {
    const { version, value } = JSON.parse(json);
    if (version === FORMAT_VERSION) return value;
    console.warn(`Stored value ${key} has version ${version}, not ${FORMAT_VERSION}`);
  } catch {
    console.warn(`Stored value ${key} is not a JSON object`);
  }
  return defaultValue;
}

/** Does not throw on a full disk, so that the caller still sends an SOS from memory. */
export function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): void {
  const json = JSON.stringify({ version: FORMAT_VERSION, value });
  try {
    storage.set(key, json);
  } catch (error) {
    console.warn(`Storing ${key} failed`, error);
  }
}
