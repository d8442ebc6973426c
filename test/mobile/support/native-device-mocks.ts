// The native modules that createNativeDevice loads or calls.
import './location-mocks';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes }));
jest.mock('expo-file-system', () => require('./memory-file-system'));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({}));
