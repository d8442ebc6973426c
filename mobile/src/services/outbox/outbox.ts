import type { CreateIncidentRequest } from '@dispatch/common/api/incident-requests';
import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../device';
import type { SessionManager } from '../session-manager';
import { addEntry, cancelEntry } from './outbox-entries';
import { createOutboxSender, type OutboxSender, type SenderDependencies } from './outbox-sender';
import type { OutboxState } from './outbox-state';
import type { OutboxWrite } from './outbox-writes';

/** Stores each write before sending it, and retries until the server answers. */
export interface Outbox extends Pick<OutboxSender, 'flushEntries' | 'waitUntilIdle'> {
  store: StoreApi<OutboxState>;
  /** Returns the write's `requestId`. */
  enqueue(write: OutboxWrite): string;
  /** Changes the fields that later attempts of a queued SOS or report carry. */
  amendIncidentRequest(requestId: string, fields: Partial<CreateIncidentRequest>): void;
  /** The request may be in flight, so its cancellation is also sent. */
  cancelIncidentRequest(requestId: string): void;
  /** Records that the user has seen the refusal of a write. */
  acknowledgeRejection(requestId: string): void;
}

export function createOutbox({
  session,
  device,
  ...senderDependencies
}: SenderDependencies & { session: SessionManager; device: Device }): Outbox {
  const store = session.createAccountStore<OutboxState>('outbox', {
    entries: [],
    outcomes: [],
    nextAttemptAtMs: null,
  });
  const { flushEntries, restartAttempt, waitUntilIdle } = createOutboxSender(
    store,
    senderDependencies,
  );

  device.network.onConnectionChange((isConnected) => isConnected && restartAttempt());
  device.lifecycle.onForegroundChange((isForeground) => isForeground && flushEntries());
  session.onTokenChange(restartAttempt);
  void flushEntries();

  return {
    store,
    flushEntries,
    waitUntilIdle,
    enqueue(write) {
      const requestId = device.createId();
      store.setState(({ entries }) => ({ entries: addEntry(entries, { ...write, requestId }) }));
      void flushEntries();
      return requestId;
    },
    amendIncidentRequest(requestId, fields) {
      store.setState(({ entries }) => ({
        entries: entries.map((entry) =>
          entry.kind === 'incident' && entry.requestId === requestId
            ? { ...entry, body: { ...entry.body, ...fields } }
            : entry,
        ),
      }));
    },
    cancelIncidentRequest(requestId) {
      store.setState(({ entries }) => ({
        entries: cancelEntry(entries, requestId, device.createId),
      }));
      void flushEntries();
    },
    acknowledgeRejection(requestId) {
      store.setState(({ outcomes }) => ({
        outcomes: outcomes.map((outcome) =>
          outcome.entry.requestId === requestId ? { ...outcome, isAcknowledged: true } : outcome,
        ),
      }));
    },
  };
}
