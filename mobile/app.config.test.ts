import { text } from 'node:stream/consumers';
import { MOBILE_DIRECTORY, spawnExpo } from '@dispatch/dev/browser/expo-cli';
import { describe, expect, test, vi } from 'vitest';
import permissionTexts from './permission-texts.json';

const introspection = spawnExpo(MOBILE_DIRECTORY, ['config', '--type', 'introspect', '--json'], {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://dispatch.example',
});
const { android, ios } = JSON.parse(await text(introspection.stdout))._internal.modResults;

test('refuses a production build with an API address that is not HTTPS', async () => {
  vi.stubEnv('APP_VARIANT', 'production');
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'http://dispatch.example');

  await expect(import('./app.config')).rejects.toThrow('EXPO_PUBLIC_API_URL must be an https://');
});

describe('Android manifest', () => {
  const { manifest } = android.manifest;
  const application = manifest.application[0].$;

  test('requests only the permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('can see the apps that record video', () => {
    const actions = manifest.queries[0].intent.map(({ action }) => action[0].$['android:name']);

    expect(actions).toContain('android.media.action.VIDEO_CAPTURE');
  });

  test.each(['android:allowBackup', 'android:usesCleartextTraffic'])('sets %s to false', (name) => {
    expect(application[name]).toBe('false');
  });

  test("overrides a library's allowBackup, which would fail the manifest merge", () => {
    expect(application['tools:replace']).toBe('android:allowBackup');
  });
});

describe('Info.plist', () => {
  const { infoPlist, entitlements } = ios;

  test('explains exactly the permissions that the app uses', () => {
    // expo-dev-launcher adds the local network text, and a build phase removes it from releases.
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    );

    expect(Object.fromEntries(descriptions)).toEqual(permissionTexts.en);
  });

  test('has only the background modes of location tasks', () => {
    expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location']);
  });

  test('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('declares a scene', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  test('comes with the entitlement for time-sensitive notifications', () => {
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });
});
