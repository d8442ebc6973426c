import { MEDIA_FORMATS } from '@dispatch/common/api/media';
import type { MediaRow } from '../../database/tables/media-tables';

type MediaIdentity = Pick<MediaRow, 'id' | 'incidentId' | 'kind'>;

export function createStorageKey({ id, incidentId, kind }: MediaIdentity): string {
  return `incidents/${incidentId}/${id}.${MEDIA_FORMATS[kind].extension}`;
}

export function getThumbnailKey({ id, incidentId }: MediaIdentity): string {
  return `thumbnails/${incidentId}/${id}.jpg`;
}

export function getStorageKeys(media: MediaRow): string[] {
  return [media.storageKey, getThumbnailKey(media)];
}
