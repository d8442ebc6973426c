import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useServices } from '../app-context';

/** False while another screen or app covers this screen, which stays mounted meanwhile. */
export function useIsVisible(): boolean {
  const { lifecycle } = useServices().device;
  const isForeground = useSyncExternalStore(lifecycle.onForegroundChange, lifecycle.isForeground);
  return useIsFocused() && isForeground;
}
