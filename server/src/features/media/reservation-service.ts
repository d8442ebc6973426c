import type { MediaReservationRequest } from '@dispatch/common/api/media';
import { MAX_MEDIA_COUNT } from '@dispatch/common/domain/media-limits';
import type { Database } from '../../database/database';
import type { MediaRow } from '../../database/tables/media-tables';
import { runWrite } from '../../database/write';
import { ApiError, createInvalidFieldError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { lockVisibleIncident } from '../incidents/incident-access';
import { assertIncidentOpen, changeIncident } from '../incidents/incident-change';
import { createStorageKey } from './media-keys';
import { findMedia, insertMedia, listMedia, updateMedia } from './media-repository';
import { assertAllowedSize } from './upload-receiver';

/** The incident must be locked. */
export async function assertFreeSlot(transaction: Database, incidentId: string): Promise<void> {
  if ((await listMedia(transaction, incidentId)).length >= MAX_MEDIA_COUNT) {
    throw new ApiError(
      'media_limit_reached',
      `Incident ${incidentId} has reached the limit of MAX_MEDIA_COUNT ${MAX_MEDIA_COUNT} items`,
    );
  }
}

/** Takes one of the incident's slots. A replay returns the item, and renews it if it had failed. */
export function reserveMedia(
  context: ServerContext,
  caller: Caller,
  incidentId: string,
  { id, kind, sizeBytes }: MediaReservationRequest,
): Promise<MediaRow> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const incident = await lockVisibleIncident(transaction, caller, incidentId);
    assertAllowedSize(kind, sizeBytes);
    const existingMedia = await findMedia(transaction, id);
    const isReplay = existingMedia?.incidentId === incidentId && existingMedia.kind === kind;
    if (isReplay && existingMedia.uploadState !== 'failed') return existingMedia;
    if (!isReplay) assertIncidentOpen(incident);
    await assertFreeSlot(transaction, incidentId);

    const reservation = { sizeBytes, uploadState: 'queued', reservedAt: now } as const;
    return changeIncident(write, incident, async () => {
      if (isReplay) return updateMedia(transaction, id, reservation);
      const media = await insertMedia(transaction, {
        ...reservation,
        id,
        incidentId,
        kind,
        uploaderId: caller.id,
        storageKey: createStorageKey({ id, incidentId, kind }),
        durationMs: null,
        createdAt: now,
      });
      if (!media) throw createInvalidFieldError('id', 'belongs to another item');
      return media;
    });
  });
}
