import type { SharingResponse } from '@dispatch/common/api/reporter-positions';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { getLocationSharing, putReporterPosition } from '../api/reporter-position-endpoints';
import { hasErrorCode } from '../api/request-error';
import type { Unsubscribe } from '../device';
import { hasQueuedRequest } from '../outbox/outbox-entries';
import type { OutboxEntry } from '../outbox/outbox-writes';
import { sampleFixes } from './fix-sampling';
import type { Fix } from './location-provider';
import type { SharingDependencies } from './sharing-dependencies';

/** An event triggers a check at once. This interval covers a lost event or a closed socket. */
const PHASE_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** `queued`: the server has not yet confirmed the request. */
type Phase = SharingResponse['phase'] | 'queued';

/** Follows the outbox: an SOS or a report from the scene starts it, and a cancellation ends it. */
export interface CitizenSharing {
  /**
   * For the SOS countdown, during which the app may leave the foreground. Starts the service now;
   * calling the result stops it again unless a request was queued meanwhile.
   */
  prepareSharing(): Unsubscribe;
  addFixes(fixes: Fix[]): void;
  flush(): Promise<void>;
}

export function createCitizenSharing(dependencies: SharingDependencies): CitizenSharing {
  const { api, backgroundUpdates, clock, outbox, realtime, session } = dependencies;
  const store = session.createAccountStore<Phase>('citizen-sharing', 'ended');
  let isPrepared = false;
  let lastFix: Fix | null = null;
  let lastSentFix: Fix | null = null;
  let checkedAtMs = 0;
  /** Increases whenever the server's phase may have changed. */
  let revision = 0;
  let activeFlush: Promise<void> | undefined;

  function updateRequirement(): void {
    backgroundUpdates.setRequired('citizen', isPrepared || store.getState() !== 'ended');
  }

  function invalidatePhase(): void {
    revision += 1;
    checkedAtMs = 0;
  }

  function applyNewEntry(entry: OutboxEntry): void {
    const phase = store.getState();
    if (entry.kind === 'incident' && entry.body.isReporterAtScene !== false) {
      if (phase === 'ended') store.setState('queued');
    } else if (
      entry.kind === 'withdrawal' ||
      (entry.kind === 'cancellation' && phase === 'queued')
    ) {
      store.setState('ended');
    }
    invalidatePhase();
  }

  /** Sends the newest fix, or asks for the phase when no fix may be sent and a check is due. */
  async function synchronizePhase(): Promise<void> {
    if (store.getState() === 'ended' || hasQueuedRequest(outbox.store.getState())) return;
    const fix = store.getState() === 'active' && lastFix !== lastSentFix ? lastFix : null;
    if (!fix && clock.getTimeMs() < checkedAtMs + PHASE_CHECK_INTERVAL_MS) return;

    const requestRevision = revision;
    const { phase } = await (fix ? putReporterPosition(api, fix) : getLocationSharing(api));
    if (fix) lastSentFix = fix;
    if (requestRevision === revision) {
      checkedAtMs = clock.getTimeMs();
      store.setState(phase);
    }
    await synchronizePhase();
  }

  /** After a network or server error, the next location callback tries again. */
  function flushPosition(): Promise<void> {
    activeFlush ??= synchronizePhase()
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'forbidden')) store.setState('ended');
      })
      .finally(() => (activeFlush = undefined));
    return activeFlush;
  }

  store.subscribe((phase) => {
    if (phase === 'ended') lastFix = null;
    updateRequirement();
  });
  updateRequirement();
  session.onTokenChange(invalidatePhase);
  outbox.store.subscribe(({ entries }, previous) =>
    entries.filter((entry) => !previous.entries.includes(entry)).forEach(applyNewEntry),
  );
  realtime.onEvent(({ type }) => {
    if (type !== 'incident_changed' && type !== 'ready') return;
    invalidatePhase();
    void flushPosition();
  });

  return {
    prepareSharing() {
      isPrepared = true;
      updateRequirement();
      return () => {
        isPrepared = false;
        updateRequirement();
      };
    },
    addFixes(fixes) {
      if (store.getState() === 'ended') return;
      lastFix = sampleFixes(lastFix, fixes, clock.getTimeMs()).at(-1) ?? lastFix;
    },
    flush: flushPosition,
  };
}
