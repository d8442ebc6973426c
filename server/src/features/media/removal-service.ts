import { addMilliseconds, DAY_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import { runWrite } from '../../database/write';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { assertIncidentOpen, changeIncident } from '../incidents/incident-change';
import { appendUpdate } from '../incidents/timeline-repository';
import { lockOwnMedia } from './media-access';
import { getStorageKeys } from './media-keys';
import { deleteMedia, deleteUnfinishedMedia, failReservations } from './media-repository';

export const RESERVATION_TIMEOUT_MS = 30 * MINUTE_MS;
export const UNFINISHED_UPLOAD_RETENTION_MS = DAY_MS;

/** The stored media of a closed incident is part of its record, and cannot be removed. */
export async function removeMedia(
  context: ServerContext,
  caller: Caller,
  id: string,
): Promise<void> {
  const storageKeys = await runWrite(context, async (write) => {
    const { incident, media } = await lockOwnMedia(write.transaction, caller, id);
    const isStored = media.uploadState === 'done';
    if (isStored) assertIncidentOpen(incident);
    await changeIncident(write, incident, async () => {
      await deleteMedia(write.transaction, id);
      if (isStored) await appendUpdate(write, caller, incident.id, { kind: 'media_removed' });
    });
    return getStorageKeys(media);
  });
  await context.mediaStorage.deleteFiles(storageKeys);
}

/** Frees the slots of abandoned reservations, and later deletes all that they left. */
export const expireUploadsTask: PeriodicTask = {
  name: 'expire_uploads',
  intervalMs: MINUTE_MS,
  async run({ database, clock, mediaStorage }) {
    const now = clock.now();
    await failReservations(database, addMilliseconds(now, -RESERVATION_TIMEOUT_MS));
    const retentionCutoff = addMilliseconds(now, -UNFINISHED_UPLOAD_RETENTION_MS);
    const deletedMedia = await deleteUnfinishedMedia(database, retentionCutoff);
    // An unfinished item has files if its transaction rolled back after they were moved.
    await mediaStorage.deleteFiles(deletedMedia.flatMap(getStorageKeys));
    await mediaStorage.deleteTemporaryDirectories(retentionCutoff);
  },
};
