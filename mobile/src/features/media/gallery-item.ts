import type { MediaKind } from '@dispatch/common/api/media';
import type { MediaFile, MediaFiles } from '../../services/media/media-device';

export interface MediaSource {
  uri: string;
  /** For ID photos, which are not cached even in memory. */
  isConfidential?: boolean;
  headers?: Record<string, string>;
}

export interface VideoPlayerProps {
  source: MediaSource;
  onError: () => void;
}

export interface GalleryItem {
  id: string;
  kind: MediaKind;
  durationMs: number | null;
  /** `waiting`, `uploading` and `failed` are uploads on this phone; `arriving` is another's. */
  state: 'ready' | 'waiting' | 'uploading' | 'failed' | 'arriving';
  percent?: number;
  /** Absent while the item is `arriving`. */
  source?: MediaSource;
  /** Absent for a video. */
  thumbnail?: MediaSource;
}

export function createLocalItem(mediaFiles: MediaFiles, file: MediaFile): GalleryItem {
  const { key, kind, durationMs } = file;
  const source = { uri: mediaFiles.getUri(key) };
  const thumbnail = kind === 'photo' ? source : undefined;
  return { id: key, kind, durationMs, state: 'ready', source, thumbnail };
}
