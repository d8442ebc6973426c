import type { ExpoConfig } from 'expo/config';
import permissionTexts from './permission-texts.json';

const BRAND_COLOR = '#D3261B';
const NOTIFICATION_ICON = './assets/app/notification-icon.png';

const {
  APP_IDENTIFIER = 'org.emergencydispatch.app',
  APP_NAME = 'Emergency Dispatch',
  APP_VARIANT,
  EAS_PROJECT_ID,
  EXPO_PUBLIC_API_URL,
  GOOGLE_SERVICES_JSON,
} = process.env;

if (APP_VARIANT === 'production' && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL when APP_VARIANT is production');
}

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'emergency-dispatch',
  scheme: 'emergency-dispatch',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  locales: { fil: { ios: permissionTexts.fil }, ceb: { ios: permissionTexts.ceb } },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  android: {
    package: APP_IDENTIFIER,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules a persisted job, which crashes without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // Expo's template and libraries request these. The system's picker needs no read permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      ...permissionTexts.en,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: APP_VARIANT === 'development',
      },
    },
  },
  plugins: [
    'expo-router',
    '@maplibre/maplibre-react-native',
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-build-properties',
      // Android's debug manifest allows cleartext again. iOS 27 terminates an app without scenes.
      { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-location',
      {
        // Sharing starts in the foreground, so neither platform needs the "always" permission.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: BRAND_COLOR, sounds: ['./assets/sounds/alarm.wav'] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/app/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    './plugins/with-android-backup-override.cjs',
    './plugins/with-ios-backup-exclusion.cjs',
    './plugins/with-video-capture-query.cjs',
  ],
};

export default config;
