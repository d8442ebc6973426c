import type { MediaKind } from '@dispatch/common/api/media';

/** A photo or video in the app's own storage. Plain JSON, so that a draft or a queue can hold it. */
export interface MediaFile {
  /** A relative path: iOS moves the app's directories at each update. */
  key: string;
  kind: MediaKind;
  sizeBytes: number;
  /** Null for a photo, and for a video whose duration the phone cannot read. */
  durationMs: number | null;
}

export type PickRequest =
  | { source: 'camera'; kind: MediaKind; isFrontCamera?: boolean }
  | { source: 'library'; kind: MediaKind | 'any'; maxCount?: number };

export type PickFailure = 'camera_denied' | 'library_denied' | 'camera_unavailable' | 'unreadable';

interface PickResult {
  /** Empty when the user cancels. Can exceed `maxCount` and the size and duration limits. */
  files: MediaFile[];
  failure?: PickFailure;
}

export interface MediaPicker {
  /** Opens the camera or the library, and stores compressed copies in `directory`. */
  pickMedia(request: PickRequest, directory: string): Promise<PickResult>;
}

export interface UploadOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** On iOS, the upload continues while the app is suspended, and waits for days when offline. */
  isBackground?: boolean;
}

interface UploadRequest extends UploadOptions {
  url: string;
  headers: Record<string, string>;
}

export interface MediaFiles {
  getUri(key: string): string;
  hasFile(key: string): boolean;
  deleteFile(key: string): void;
  deleteDirectory(directory: string): void;
  /** Streams the file with PUT. Resolves for every HTTP status; rejects without a response. */
  uploadFile(key: string, request: UploadRequest): Promise<{ status: number; body: string }>;
}
