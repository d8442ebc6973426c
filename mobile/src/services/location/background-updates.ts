import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationDependencies } from './sharing-dependencies';

type SharingPurpose = 'crew' | 'citizen';

/** Keeps the system's background location service running while a purpose requires it. */
export interface BackgroundUpdates {
  store: StoreApi<{ hasStartFailed: boolean }>;
  setRequired(purpose: SharingPurpose, isRequired: boolean): void;
  /** Starts the service again if it is required, and otherwise stops it. */
  restartService(): Promise<void>;
  /** For a service that the system restored after its purpose had ended. */
  stopUnlessRequired(): Promise<void>;
}

export function createBackgroundUpdates({
  device: { location, lifecycle },
  i18n,
  positionWatcher,
}: LocationDependencies): BackgroundUpdates {
  const store = createStore(() => ({ hasStartFailed: false }));
  const purposes = new Set<SharingPurpose>();
  let lastUpdate = Promise.resolve();

  async function updateService(): Promise<void> {
    const [purpose] = purposes;
    if (!purpose) return location.stopBackgroundUpdates();
    if (!lifecycle.isForeground()) return;
    await location.startBackgroundUpdates({
      title: i18n.t(`sharing.${purpose}.notificationTitle`),
      body: i18n.t(`sharing.${purpose}.notificationBody`),
    });
  }

  function restartService(): Promise<void> {
    // Chained, so that a stop cannot overtake the start before it.
    lastUpdate = lastUpdate.then(updateService).then(
      () => store.setState({ hasStartFailed: false }),
      () => store.setState({ hasStartFailed: purposes.size > 0 }),
    );
    return lastUpdate;
  }

  // The system can end the service, or restore it without its options, and report neither.
  lifecycle.onForegroundChange((isForeground) => isForeground && restartService());
  // Android never requests fixes for a service that was started while the location switch was off.
  positionWatcher.store.subscribe(({ isServiceEnabled }, previous) => {
    if (isServiceEnabled && !previous.isServiceEnabled) void restartService();
  });

  return {
    store,
    setRequired(purpose, isRequired) {
      if (purposes.has(purpose) === isRequired) return;
      if (isRequired) purposes.add(purpose);
      else purposes.delete(purpose);
      void restartService();
    },
    restartService,
    async stopUnlessRequired() {
      if (purposes.size === 0) await restartService();
    },
  };
}
