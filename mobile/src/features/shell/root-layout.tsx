import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useHotlineDirectory } from '../../queries/hotline-queries';
import { useLiveUpdates } from '../../queries/use-live-updates';
import { useUserRefresh } from '../../queries/user-queries';
import { AppToaster } from '../../ui/toast';
import { useTheme } from '../../ui/use-theme';
import { useUploadFailureToasts } from '../media/use-upload-failure-toasts';
import { DispatcherAlarm } from '../dispatch/dispatcher-alarm';
import { NotificationTapRouter } from '../notifications/notification-tap-router';
import { NotificationToasts } from '../notifications/notification-toasts';
import { RejectedWriteSheet } from './rejected-write-sheet';
import { RootNavigator } from './root-navigator';

export function RootLayout(): ReactNode {
  const { scheme, colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  useLiveUpdates();
  useUploadFailureToasts();
  useUserRefresh();
  useHotlineDirectory();
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  const navigationTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider
          value={{
            ...navigationTheme,
            colors: { ...navigationTheme.colors, background: colors.background },
          }}
        >
          <StatusBar style="auto" />
          <RootNavigator />
          <DispatcherAlarm />
          <NotificationTapRouter />
          <NotificationToasts />
          <RejectedWriteSheet />
          <AppToaster />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
