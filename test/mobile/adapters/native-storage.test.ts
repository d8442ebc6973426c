import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import {
  nativeTokenStorage,
  openPrivateStorage,
} from '../../../mobile/src/adapters/native-storage';
import { createCodedError } from '../support/native-errors';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(255) }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItem: jest.fn(() => null),
  setItem: jest.fn(),
}));

const READ_ERROR_CODE = Platform.OS === 'android' ? 'ERR_DECRYPT' : 'ERR_KEY_CHAIN';

function failNextRead() {
  SecureStore.getItem.mockImplementationOnce(() => {
    throw createCodedError(READ_ERROR_CODE);
  });
}

test('creates and stores a 32-byte key on the first launch', () => {
  openPrivateStorage();

  const [[, encryptionKey]] = SecureStore.setItem.mock.calls;
  expect(Buffer.byteLength(encryptionKey)).toBe(32);
  expect(createMMKV.mock.lastCall).toMatchObject([{ encryptionKey, encryptionType: 'AES-256' }]);
});

test('has MMKV recover a damaged file instead of discarding it', () => {
  openPrivateStorage();

  expect(createMMKV.mock.lastCall).toMatchObject([{ recoveryStrategy: 'recover-on-error' }]);
});

test('reuses the stored key', () => {
  SecureStore.getItem.mockReturnValueOnce('stored-key');

  openPrivateStorage();

  expect(createMMKV.mock.calls[0][0].encryptionKey).toBe('stored-key');
});

test('does not replace a key that it failed to read', () => {
  failNextRead();

  expect(openPrivateStorage).toThrow(READ_ERROR_CODE);
  expect(SecureStore.setItem).not.toHaveBeenCalled();
});

test('does not report a token that it failed to read as absent', () => {
  failNextRead();

  expect(nativeTokenStorage.readToken).toThrow(READ_ERROR_CODE);
});

test('stores the token so that a locked phone can read it', () => {
  nativeTokenStorage.writeToken('token');

  expect(SecureStore.setItem).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
