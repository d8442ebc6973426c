import { useFocusEffect } from 'expo-router';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { getFixSource } from '../../services/location/best-fix';
import type { PositionState } from '../../services/location/position-watcher';

/** Watches the phone's position while the screen is focused. A fix that is too old is omitted. */
export function usePosition(): PositionState {
  const { positionWatcher, clock } = useServices();
  useFocusEffect(positionWatcher.startWatching);
  const state = useStore(positionWatcher.store);
  const isExpired = state.fix && !getFixSource(state.fix, clock.getTimeMs());
  return isExpired ? { ...state, fix: null } : state;
}
