import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../app-context';

/** While the screen has focus, Android's Back calls `listener`, if given, instead of navigating. */
export function useBackPress(listener: (() => void) | undefined): void {
  const { lifecycle } = useServices().device;
  useFocusEffect(
    useCallback(() => listener && lifecycle.interceptBackPress(listener), [lifecycle, listener]),
  );
}
