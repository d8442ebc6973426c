jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  LocationManager: { addListener: jest.fn(), removeListener: jest.fn() },
}));

export const Location = require('expo-location');
export const TaskManager = require('expo-task-manager');
export const { LocationManager } = require('@maplibre/maplibre-react-native');
export const provider =
  require('../../../mobile/src/adapters/native-location').nativeLocationProvider;

export const NOTIFICATION = { title: 'Title', body: 'Body' };

export function createNativeLocation(coords = {}, ageMs = 0) {
  return {
    coords: { latitude: 9.78, longitude: 125.49, accuracy: 8, heading: 90, speed: 10, ...coords },
    timestamp: Date.now() - ageMs,
  };
}
