import type { MediaKind, UploadState } from '@dispatch/common/api/media';
import type { Selectable } from 'kysely';

export interface MediaTables {
  media: {
    id: string;
    incidentId: string;
    uploaderId: string | null;
    kind: MediaKind;
    storageKey: string;
    sizeBytes: number;
    durationMs: number | null;
    uploadState: UploadState;
    /** The latest reservation or start of an upload. */
    reservedAt: Date;
    createdAt: Date;
  };
}

export type MediaRow = Selectable<MediaTables['media']>;
