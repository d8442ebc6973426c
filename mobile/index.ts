import { registerRootComponent, reloadAppAsync } from 'expo';
import { SplashScreen } from 'expo-router';
import { createElement } from 'react';
import { createNativeDevice } from './src/adapters/native-device';
import { nativeLauncher } from './src/adapters/native-launcher';
import { NativeMapView } from './src/adapters/native-map-view';
import { openPublicStorage } from './src/adapters/native-storage';
import { NativeVideoPlayer } from './src/adapters/native-video-player';
import { StartupFailureScreen } from './src/features/shell/startup-failure-screen';
import { startApp } from './src/start-app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

try {
  startApp({
    apiUrl,
    device: createNativeDevice(),
    views: { MapView: NativeMapView, VideoPlayer: NativeVideoPlayer },
  });
  // The root layout hides it once the fonts have loaded. Until then it renders nothing.
  void SplashScreen.preventAutoHideAsync();
} catch (error) {
  // A failing keystore throws here. The user still needs the hotline.
  console.error('startApp failed', error);
  const props = {
    launcher: nativeLauncher,
    publicStorage: openPublicStorage(),
    onRetry: reloadAppAsync,
  };
  registerRootComponent(() => createElement(StartupFailureScreen, props));
}
