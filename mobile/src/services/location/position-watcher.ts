import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, PermissionState, Unsubscribe } from '../device';
import type { ServerClock } from '../server-clock';
import { MAX_LAST_KNOWN_AGE_MS, selectBestFix } from './best-fix';
import { correctFixTime } from './fix-time';
import type { Fix } from './location-provider';

export interface PositionState {
  /** Null until the system has answered. */
  permission: PermissionState | null;
  /** The phone's own location switch. */
  isServiceEnabled: boolean;
  /** False when the user has granted only an approximate location. */
  isPrecise: boolean;
  /** The best fix so far, dated by the server's clock. It may be old. */
  fix: Fix | null;
}

/** One foreground position watch, shared by everything that needs it. */
export interface PositionWatcher {
  store: StoreApi<PositionState>;
  /** The watch runs in the foreground until every caller has called the returned function. */
  startWatching(): Unsubscribe;
  /** For the background task's fixes, because the watch stops in the background. */
  addFix(fix: Fix): void;
  /** Shows the system prompt for whatever is missing, or opens Settings when there is no prompt. */
  requestPermission(): Promise<void>;
}

export function createPositionWatcher(
  { location, lifecycle, launcher }: Device,
  clock: ServerClock,
): PositionWatcher {
  const store = createStore<PositionState>(() => ({
    permission: null,
    isServiceEnabled: true,
    isPrecise: true,
    fix: null,
  }));
  let subscriberCount = 0;
  let stopWatch: Unsubscribe | undefined;

  function addFix(rawFix: Fix): void {
    const nowMs = clock.getTimeMs();
    const { fix } = store.getState();
    // After the clock is corrected backwards, the held fix would be newer than every later one.
    const heldFix = fix && Date.parse(fix.recordedAt) <= nowMs ? fix : null;
    store.setState({ fix: selectBestFix(heldFix, correctFixTime(rawFix, Date.now(), nowMs)) });
  }

  /** Android's quick settings turn the switch on without taking the app out of the foreground. */
  function addWatchedFix(fix: Fix): void {
    store.setState({ isServiceEnabled: true });
    addFix(fix);
  }

  async function restartWatch(): Promise<void> {
    const [permission, { isEnabled, isPrecise }] = await Promise.all([
      location.getPermission(),
      location.getSettings(),
    ]);
    const fix = permission === 'granted' ? store.getState().fix : null;
    store.setState({ permission, isServiceEnabled: isEnabled, isPrecise, fix });
    stopWatch?.();
    stopWatch = undefined;
    if (permission !== 'granted' || subscriberCount === 0 || !lifecycle.isForeground()) return;
    stopWatch = location.watchPosition(addWatchedFix);
    const lastKnownFix = await location.getLastKnownFix(MAX_LAST_KNOWN_AGE_MS);
    const hasNewFix = store.getState().fix !== fix;
    if (lastKnownFix && !hasNewFix) addFix(lastKnownFix);
  }

  lifecycle.onForegroundChange(restartWatch);

  return {
    store,
    startWatching() {
      if (++subscriberCount === 1) void restartWatch();
      return () => {
        if (--subscriberCount === 0) void restartWatch();
      };
    },
    addFix,
    async requestPermission() {
      if ((await location.getPermission()) === 'blocked') return launcher.openSettings();
      const isGranted = (await location.requestPermission()) === 'granted';
      if (isGranted && !(await location.getSettings()).isEnabled) await location.requestServices();
      await restartWatch();
    },
  };
}
