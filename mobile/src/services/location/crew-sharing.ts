import type { Assignment } from '@dispatch/common/api/assignments';
import { HOUR_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../device';
import type { Fix } from './location-provider';
import { createPositionQueue } from './position-queue';
import type { SharingDependencies } from './sharing-dependencies';

export const MAX_SHARING_DURATION_MS = 3 * HOUR_MS;
const EXPIRY_WARNING_MS = 15 * MINUTE_MS;

/** Background sharing for one assignment. */
interface CrewSharingState {
  unitId: string;
  assignmentId: string;
  /** The En route tap, or the latest renewal. */
  startedAtMs: number;
  lastFixAtMs: number;
  phase: 'active' | 'expiring' | 'expired';
}

export interface CrewSharing {
  store: StoreApi<CrewSharingState | null>;
  /** Does nothing for the assignment that is already being shared. */
  startSharing(assignment: Pick<Assignment, 'id' | 'unitId'>): void;
  renewSharing(): void;
  stopSharing(): void;
  /** Reports the unit's position while the app is open, until the result is called. */
  shareInForeground(unitId: string): Unsubscribe;
  /** Stores `fixes` synchronously. */
  addFixes(fixes: Fix[]): void;
  flush(): Promise<void>;
}

export function getSharingPhase(elapsedMs: number): CrewSharingState['phase'] {
  if (elapsedMs >= MAX_SHARING_DURATION_MS) return 'expired';
  return elapsedMs >= MAX_SHARING_DURATION_MS - EXPIRY_WARNING_MS ? 'expiring' : 'active';
}

export function createCrewSharing(dependencies: SharingDependencies): CrewSharing {
  const { backgroundUpdates, clock, device, i18n, positionWatcher, session } = dependencies;
  const store = session.createAccountStore<CrewSharingState | null>('crew-sharing', null);
  const stopSharing = (): void => store.setState(null, true);

  const queue = createPositionQueue(dependencies, (activeAssignmentId, requestedAtMs) => {
    const state = store.getState();
    // A request that is older than the assignment says nothing about it.
    if (!state || requestedAtMs < state.startedAtMs) return;
    if (activeAssignmentId !== state.assignmentId) stopSharing();
  });

  function warnOfExpiry(phase: 'expiring' | 'expired'): Promise<void> {
    return device.notifications.showNotification({
      tag: 'sharing-expiry',
      channel: 'updates',
      title: i18n.t(`sharing.${phase}`, { minutes: EXPIRY_WARNING_MS / MINUTE_MS }),
      body: i18n.t('sharing.openToRenew'),
    });
  }

  /** The limit is read from timestamps on each fix, because timers pause in the background. */
  function addFixes(fixes: Fix[]): void {
    const state = store.getState();
    if (!state) return;
    const phase = getSharingPhase(clock.getTimeMs() - state.startedAtMs);
    const fixTimesMs = fixes.map((fix) => Date.parse(fix.recordedAt));
    store.setState({ phase, lastFixAtMs: Math.max(state.lastFixAtMs, ...fixTimesMs) });
    if (phase !== 'expired') queue.addFixes(state.unitId, fixes);
    if (phase !== 'active' && phase !== state.phase) void warnOfExpiry(phase);
  }

  function startPeriod(unitId: string, assignmentId: string): void {
    const nowMs = clock.getTimeMs();
    store.setState({
      unitId,
      assignmentId,
      startedAtMs: nowMs,
      lastFixAtMs: nowMs,
      phase: 'active',
    });
  }

  function updateRequirement(state: CrewSharingState | null): void {
    backgroundUpdates.setRequired('crew', state !== null && state.phase !== 'expired');
  }

  store.subscribe(updateRequirement);
  updateRequirement(store.getState());
  device.network.onConnectionChange((isConnected) => isConnected && queue.flush());

  return {
    store,
    startSharing({ id, unitId }) {
      if (store.getState()?.assignmentId !== id) startPeriod(unitId, id);
    },
    renewSharing() {
      const state = store.getState();
      if (state) startPeriod(state.unitId, state.assignmentId);
    },
    stopSharing,
    shareInForeground(unitId) {
      const unsubscribe = positionWatcher.store.subscribe(({ fix }, previous) => {
        if (!fix || fix === previous.fix || !device.lifecycle.isForeground()) return;
        if (store.getState()) addFixes([fix]);
        else queue.addFixes(unitId, [fix]);
        void queue.flush();
      });
      const stopWatching = positionWatcher.startWatching();
      return () => {
        unsubscribe();
        stopWatching();
      };
    },
    addFixes,
    flush: queue.flush,
  };
}
