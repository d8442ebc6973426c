import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../create-services';
import type { Unsubscribe } from '../device';
import { hasQueuedRequest } from '../outbox/outbox-entries';
import { getRequestState } from '../outbox/outbox-state';
import type { MediaFile } from './media-device';
import { createUploadSender, type UploadSender } from './upload-sender';
import { createUploadStore, type UploadQueueState } from './upload-store';

export const UPLOAD_BACKOFF_MS = 10 * SECOND_MS;

/** An incident, or a report that may still be in the outbox. */
type UploadTarget = { incidentId: string } | { requestId: string };

/** Stores each upload before sending it, and sends one at a time, apart from the outbox. */
export interface UploadQueue extends Pick<UploadSender, 'progressStore'> {
  store: StoreApi<UploadQueueState>;
  /** The queue then owns the files. */
  enqueue(target: UploadTarget, files: MediaFile[]): void;
  retryUpload(id: string): void;
  removeUpload(id: string): void;
}

export function createUploadQueue(
  services: Pick<Services, 'api' | 'session' | 'device' | 'scheduler' | 'outbox'>,
): UploadQueue {
  const { session, device, scheduler, outbox } = services;
  const store = createUploadStore(session, device.mediaFiles);
  const sender = createUploadSender(services, store);
  let activeRequest: AbortController | undefined;
  let cancelBackoff: Unsubscribe | undefined;

  /** Uploads take no bandwidth from a queued SOS or report. */
  function isPaused(): boolean {
    return hasQueuedRequest(outbox.store.getState());
  }

  async function sendUploads(): Promise<void> {
    while (!activeRequest && !cancelBackoff && !isPaused() && sender.hasWork()) {
      activeRequest = new AbortController();
      try {
        await sender.sendNext(activeRequest.signal);
      } catch {
        cancelBackoff = scheduler.startTimer(resumeUploads, UPLOAD_BACKOFF_MS);
      }
      activeRequest = undefined;
    }
  }

  function resumeUploads(): void {
    cancelBackoff?.();
    cancelBackoff = undefined;
    void sendUploads();
  }

  function applyOutboxState(): void {
    for (const upload of store.getState().uploads) {
      if (upload.incidentId || !upload.requestId) continue;
      const report = getRequestState(outbox.store.getState(), upload.requestId);
      if (report.status === 'sent')
        store.updateUpload(upload.id, { incidentId: report.incidentId });
      else if (report.status !== 'queued') store.deleteUpload(upload);
    }
    if (isPaused()) activeRequest?.abort();
    void sendUploads();
  }

  // Deferred: on a change of account, the outbox's store is reloaded before this one.
  outbox.store.subscribe(() => void Promise.resolve().then(applyOutboxState));
  device.network.onConnectionChange((isConnected) => isConnected && resumeUploads());
  device.lifecycle.onForegroundChange((isForeground) => isForeground && resumeUploads());
  session.onTokenChange(() => {
    activeRequest?.abort();
    resumeUploads();
  });
  applyOutboxState();

  return {
    store,
    progressStore: sender.progressStore,
    enqueue(target, files) {
      const newUploads = files.map((file) => ({
        ...target,
        id: device.createId(),
        file,
        failureCount: 0,
        errorCode: null,
      }));
      store.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
      applyOutboxState();
    },
    retryUpload(id) {
      store.updateUpload(id, { failureCount: 0, errorCode: null });
      resumeUploads();
    },
    removeUpload(id) {
      const { uploads, removedIds } = store.getState();
      store.setState({ removedIds: [...removedIds, id] });
      if (sender.progressStore.getState()?.id === id) activeRequest?.abort();
      uploads.filter((upload) => upload.id === id).forEach(store.deleteUpload);
      resumeUploads();
    },
  };
}
