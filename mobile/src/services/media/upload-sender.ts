import type { Media } from '@dispatch/common/api/media';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getIncident } from '../api/incident-endpoints';
import { getMediaPath, removeMedia, reserveMedia } from '../api/media-endpoints';
import { hasErrorCode, isPermanentError, RequestError } from '../api/request-error';
import { uploadFile } from '../api/upload-file';
import type { Services } from '../create-services';
import type { Upload, UploadStore } from './upload-store';

const MAX_ATTEMPT_COUNT = 2;

type SendableUpload = Upload & { incidentId: string };

interface UploadProgress {
  id: string;
  percent: number;
}

export interface UploadSender {
  /** Null while no file is being sent. */
  progressStore: StoreApi<UploadProgress | null>;
  hasWork(): boolean;
  /** Makes one request. Rejects when the caller must wait before the next. */
  sendNext(signal: AbortSignal): Promise<void>;
}

function isSendable(upload: Upload): upload is SendableUpload {
  return upload.incidentId !== undefined && upload.errorCode === null;
}

export function createUploadSender(
  services: Pick<Services, 'api' | 'session' | 'device'>,
  store: UploadStore,
): UploadSender {
  const { api, device } = services;
  const progressStore = createStore<UploadProgress | null>(() => null);
  // Not stored: reserving again after a restart reveals an upload that iOS finished meanwhile.
  const reservedIds = new Set<string>();

  async function sendRemoval(id: string): Promise<void> {
    await removeMedia(api, id).catch((error) => {
      if (!isPermanentError(error)) throw error;
    });
    store.setState(({ removedIds }) => ({
      removedIds: removedIds.filter((other) => other !== id),
    }));
  }

  async function sendReservation(upload: SendableUpload): Promise<void> {
    const { id, incidentId, file } = upload;
    const { kind, sizeBytes } = file;
    const media = await reserveMedia(api, incidentId, { id, kind, sizeBytes });
    if (media.uploadState === 'done') store.deleteUpload(upload);
    else reservedIds.add(id);
  }

  async function sendFile(upload: SendableUpload, signal: AbortSignal): Promise<void> {
    const { id, file } = upload;
    if (!device.mediaFiles.hasFile(file.key)) {
      throw new RequestError('media_damaged', `File ${file.key} does not exist`);
    }
    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== progressStore.getState()?.percent) progressStore.setState({ id, percent });
    }
    onProgress(0);
    const options = { signal, onProgress, isBackground: true };
    await uploadFile<Media>(services, getMediaPath(id), file, options).finally(() =>
      progressStore.setState(null),
    );
    store.deleteUpload(upload);
  }

  /** Rethrows `error` when the upload has another attempt. */
  function recordFailure(upload: Upload, error: RequestError): void {
    const failureCount = upload.failureCount + 1;
    const isRefused = isPermanentError(error) && !hasErrorCode(error, 'upload_incomplete');
    const hasFailed = isRefused || failureCount >= MAX_ATTEMPT_COUNT;
    store.updateUpload(upload.id, { failureCount, errorCode: hasFailed ? error.code : null });
    if (!hasFailed) throw error;
  }

  async function advanceUpload(upload: SendableUpload, signal: AbortSignal): Promise<void> {
    const isReserved = reservedIds.delete(upload.id);
    try {
      await (isReserved ? sendFile(upload, signal) : sendReservation(upload));
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof RequestError)) throw error;
      if (error.code === 'unreachable') {
        if (!isReserved) throw error;
        // This rejects while the phone is offline, so that the interruption uses no attempt.
        const { media } = await getIncident(api, upload.incidentId);
        const isStored = media.some((item) => item.id === upload.id && item.uploadState === 'done');
        if (isStored) return store.deleteUpload(upload);
      }
      recordFailure(upload, error);
    }
  }

  /** Every slot is reserved before any file is sent. Then the smallest file goes first. */
  function findNextUpload(): SendableUpload | undefined {
    const uploads = store.getState().uploads.filter(isSendable);
    return (
      uploads.find(({ id }) => !reservedIds.has(id)) ??
      uploads.sort((first, second) => first.file.sizeBytes - second.file.sizeBytes)[0]
    );
  }

  return {
    progressStore,
    hasWork: () => store.getState().removedIds.length > 0 || findNextUpload() !== undefined,
    async sendNext(signal) {
      // A removal goes first, because it frees a slot.
      const [removedId] = store.getState().removedIds;
      if (removedId) return sendRemoval(removedId);
      const upload = findNextUpload();
      if (upload) return advanceUpload(upload, signal);
    },
  };
}
