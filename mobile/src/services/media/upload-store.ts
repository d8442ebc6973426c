import type { StoreApi } from 'zustand/vanilla';
import type { RequestErrorCode } from '../api/request-error';
import type { SessionManager } from '../session-manager';
import type { MediaFile, MediaFiles } from './media-device';

export interface Upload {
  /** Also the item's id on the server. */
  id: string;
  file: MediaFile;
  /** Absent while the report with `requestId` is in the outbox. */
  incidentId?: string;
  requestId?: string;
  failureCount: number;
  /** Set once the upload has failed and waits for the user's Retry. */
  errorCode: RequestErrorCode | null;
}

export interface UploadQueueState {
  uploads: Upload[];
  /** Removed uploads that the server may still hold. */
  removedIds: string[];
}

export interface UploadStore extends StoreApi<UploadQueueState> {
  updateUpload(id: string, changes: Partial<Upload>): void;
  /** Also deletes the upload's file. */
  deleteUpload(upload: Upload): void;
}

export function createUploadStore(session: SessionManager, mediaFiles: MediaFiles): UploadStore {
  const store = session.createAccountStore<UploadQueueState>('uploads', {
    uploads: [],
    removedIds: [],
  });
  return {
    ...store,
    updateUpload(id, changes) {
      store.setState(({ uploads }) => ({
        uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
      }));
    },
    deleteUpload({ id, file }) {
      store.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) }));
      mediaFiles.deleteFile(file.key);
    },
  };
}
