import type { Media } from '@dispatch/common/api/media';
import type { MediaRow } from '../../database/tables/media-tables';

export function serializeMedia(media: MediaRow): Media {
  return {
    id: media.id,
    incidentId: media.incidentId,
    kind: media.kind,
    sizeBytes: media.sizeBytes,
    durationMs: media.durationMs,
    uploadState: media.uploadState,
    createdAt: media.createdAt.toISOString(),
  };
}
