import { AppState, BackHandler } from 'react-native';
import type { AppLifecycle } from '../services/device';

export const nativeLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is inactive under a system prompt or Control Center, where the app keeps running.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  interceptBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener?.();
      return true;
    });
    return () => subscription.remove();
  },
};
