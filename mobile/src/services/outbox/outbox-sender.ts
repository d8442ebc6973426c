import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { hasErrorCode, isPermanentError } from '../api/request-error';
import type { Unsubscribe } from '../device';
import type { Scheduler } from '../scheduler';
import type { ServerClock } from '../server-clock';
import { findNextEntry, getPriority } from './outbox-entries';
import { appendOutcome, type OutboxOutcome, type OutboxState } from './outbox-state';
import { type OutboxEntry, sendEntry } from './outbox-writes';

/** From the start of one attempt to the start of the next. */
export const RETRY_INTERVAL_MS = 15 * SECOND_MS;

export interface SenderDependencies {
  api: ApiClient;
  clock: ServerClock;
  scheduler: Scheduler;
}

/** Sends one entry at a time. Every write is idempotent, so an attempt can be aborted at any time. */
export interface OutboxSender {
  /** Tries every entry now. An attempt in flight is aborted only for a higher priority. */
  flushEntries(): Promise<void>;
  /** Like `flushEntries`, for when the attempt in flight cannot succeed any more. */
  restartAttempt(): Promise<void>;
  /** Resolves when no attempt is in flight. */
  waitUntilIdle(): Promise<void>;
}

interface Attempt {
  entry: OutboxEntry;
  controller: AbortController;
  completion: Promise<void>;
}

export function createOutboxSender(
  store: StoreApi<OutboxState>,
  { api, clock, scheduler }: SenderDependencies,
): OutboxSender {
  /** The entries that wait for the next flush after a status 500. */
  const skippedRequestIds = new Set<string>();
  let activeAttempt: Attempt | undefined;
  let isFlushPending = false;
  let cancelRetry: Unsubscribe | undefined;

  function scheduleRetry(nextAttemptAtMs: number): void {
    if (cancelRetry) return;
    const delayMs = Math.min(RETRY_INTERVAL_MS, nextAttemptAtMs - clock.getTimeMs());
    cancelRetry = scheduler.startTimer(flushEntries, Math.max(0, delayMs));
    store.setState({ nextAttemptAtMs });
  }

  function isQueued({ requestId }: OutboxEntry): boolean {
    return store.getState().entries.some((entry) => entry.requestId === requestId);
  }

  function recordOutcome(outcome: OutboxOutcome): void {
    const { entries, outcomes, nextAttemptAtMs } = store.getState();
    // The entry is gone if it was cancelled or superseded during the attempt.
    if (!isQueued(outcome.entry)) return;
    store.setState({
      entries: entries.filter((entry) => entry.requestId !== outcome.entry.requestId),
      outcomes: appendOutcome(outcomes, outcome),
      nextAttemptAtMs: cancelRetry ? nextAttemptAtMs : null,
    });
  }

  /** Resolves to false when the failure would also meet every other entry. */
  async function attemptEntry(entry: OutboxEntry, signal: AbortSignal): Promise<boolean> {
    const startedAtMs = clock.getTimeMs();
    const abortableApi: ApiClient = {
      ...api,
      request: (method, path, options) => api.request(method, path, { ...options, signal }),
    };
    try {
      recordOutcome({ entry, ...(await sendEntry(abortableApi, entry)) });
    } catch (error) {
      if (signal.aborted) return false;
      if (isPermanentError(error)) {
        recordOutcome({ entry, errorCode: error.code });
        return true;
      }
      scheduleRetry(startedAtMs + RETRY_INTERVAL_MS);
      if (!hasErrorCode(error, 'internal_error')) return false;
      skippedRequestIds.add(entry.requestId);
    }
    return true;
  }

  function startNextAttempt(): void {
    activeAttempt?.controller.abort();
    activeAttempt = undefined;
    isFlushPending = false;
    const entry = findNextEntry(
      store.getState().entries.filter(({ requestId }) => !skippedRequestIds.has(requestId)),
    );
    if (!entry) return;
    const controller = new AbortController();
    const completion = attemptEntry(entry, controller.signal).then((canContinue) => {
      if (controller.signal.aborted) return;
      activeAttempt = undefined;
      if (canContinue || isFlushPending) startNextAttempt();
    });
    activeAttempt = { entry, controller, completion };
  }

  async function waitUntilIdle(): Promise<void> {
    while (activeAttempt) await activeAttempt.completion;
  }

  function clearRetry(): void {
    cancelRetry?.();
    cancelRetry = undefined;
    skippedRequestIds.clear();
  }

  function restartAttempt(): Promise<void> {
    clearRetry();
    startNextAttempt();
    return waitUntilIdle();
  }

  function hasHighestPriority(entry: OutboxEntry): boolean {
    const { entries } = store.getState();
    return isQueued(entry) && entries.every((other) => getPriority(other) <= getPriority(entry));
  }

  function flushEntries(): Promise<void> {
    if (!activeAttempt || !hasHighestPriority(activeAttempt.entry)) return restartAttempt();
    clearRetry();
    isFlushPending = true;
    return waitUntilIdle();
  }

  return { flushEntries, restartAttempt, waitUntilIdle };
}
