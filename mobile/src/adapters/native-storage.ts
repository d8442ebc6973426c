import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, TokenStorage } from '../services/device';

const TOKEN_KEY = 'session-token';
const ENCRYPTION_KEY_NAME = 'storage-encryption-key';
/** As base64, 24 bytes are the 32 characters that MMKV allows for AES-256. */
const ENCRYPTION_KEY_SIZE_BYTES = 24;

/** With the default accessibility, a background task's read throws on a locked iPhone. */
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** A failed read throws. Creating a key instead would make the stored outbox unreadable. */
function getEncryptionKey(): string {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, SECURE_STORE_OPTIONS);
  if (storedKey) return storedKey;
  const key = btoa(
    String.fromCharCode(...getRandomValues(new Uint8Array(ENCRYPTION_KEY_SIZE_BYTES))),
  );
  SecureStore.setItem(ENCRYPTION_KEY_NAME, key, SECURE_STORE_OPTIONS);
  return key;
}

export function openPrivateStorage(): KeyValueStorage {
  return createMMKV({
    id: 'private',
    encryptionKey: getEncryptionKey(),
    encryptionType: 'AES-256',
    // By default, a loss of power during a write can discard the session and the whole outbox.
    recoveryStrategy: 'recover-on-error',
  });
}

export function openPublicStorage(): KeyValueStorage {
  return createMMKV({ id: 'public' });
}

export const nativeTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItem(TOKEN_KEY, SECURE_STORE_OPTIONS),
  writeToken: (token) => SecureStore.setItem(TOKEN_KEY, token, SECURE_STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, SECURE_STORE_OPTIONS),
};
