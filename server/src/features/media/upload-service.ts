import { readFile, stat, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import type { MediaRow } from '../../database/tables/media-tables';
import { runWrite } from '../../database/write';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { changeIncident } from '../incidents/incident-change';
import { appendUpdate, listUpdates } from '../incidents/timeline-repository';
import { lockOwnMedia } from './media-access';
import { getThumbnailKey } from './media-keys';
import { updateMedia } from './media-repository';
import { createThumbnail, sanitizePhoto } from './photo-sanitizer';
import { assertFreeSlot } from './reservation-service';
import { receiveUpload } from './upload-receiver';
import { sanitizeVideo } from './video-sanitizer';

interface SanitizedUpload {
  path: string;
  thumbnailPath?: string;
  durationMs?: number;
}

async function sanitizeUpload(
  context: ServerContext,
  { kind }: MediaRow,
  uploadPath: string,
): Promise<SanitizedUpload> {
  const path = `${uploadPath}.sanitized`;
  if (kind === 'video') return { path, durationMs: await sanitizeVideo(context, uploadPath, path) };
  const photo = await sanitizePhoto(await readFile(uploadPath));
  const thumbnailPath = `${uploadPath}.thumbnail`;
  await writeFile(path, photo, { flush: true });
  await writeFile(thumbnailPath, await createThumbnail(photo), { flush: true });
  return { path, thumbnailPath };
}

function startUpload(context: ServerContext, caller: Caller, id: string): Promise<MediaRow> {
  return runWrite(context, async ({ transaction, now }) => {
    const { media } = await lockOwnMedia(transaction, caller, id);
    if (media.uploadState === 'done') return media;
    if (media.uploadState === 'failed') await assertFreeSlot(transaction, media.incidentId);
    return updateMedia(transaction, id, { uploadState: 'uploading', reservedAt: now });
  });
}

function completeUpload(
  context: ServerContext,
  caller: Caller,
  id: string,
  { path, thumbnailPath, durationMs }: SanitizedUpload,
): Promise<MediaRow> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    // During the upload, the item can be removed, expire, or be completed by a parallel request.
    const { incident, media } = await lockOwnMedia(transaction, caller, id);
    if (media.uploadState === 'done') return media;
    if (media.uploadState === 'failed') await assertFreeSlot(transaction, incident.id);

    const { size: sizeBytes } = await stat(path);
    const storedMedia = await changeIncident(write, incident, async () => {
      // Consecutive items share one timeline entry.
      if ((await listUpdates(transaction, incident.id)).at(-1)?.kind !== 'media_added') {
        await appendUpdate(write, caller, incident.id, { kind: 'media_added' });
      }
      return updateMedia(transaction, id, { uploadState: 'done', sizeBytes, durationMs });
    });
    // The update has locked the row, so an account's deletion cannot miss these files.
    if (thumbnailPath) await context.mediaStorage.moveFile(thumbnailPath, getThumbnailKey(media));
    await context.mediaStorage.moveFile(path, media.storageKey);
    return storedMedia;
  });
}

function failUpload(context: ServerContext, caller: Caller, id: string): Promise<void> {
  return runWrite(context, async (write) => {
    const { incident, media } = await lockOwnMedia(write.transaction, caller, id);
    if (media.uploadState !== 'uploading') return;
    await changeIncident(write, incident, () =>
      updateMedia(write.transaction, id, { uploadState: 'failed' }),
    );
  });
}

/**
 * Stores the body as the content of a reserved item; an item that is done stays as it is. No
 * database connection is held while the body is received and sanitized.
 */
export async function uploadMedia(
  context: ServerContext,
  caller: Caller,
  id: string,
  request: IncomingMessage,
): Promise<MediaRow> {
  const media = await startUpload(context, caller, id);
  if (media.uploadState === 'done') return media;
  try {
    return await receiveUpload(context, request, media, async (path) => {
      const upload = await context.limitMediaProcessing(() => sanitizeUpload(context, media, path));
      return completeUpload(context, caller, id, upload);
    });
  } catch (error) {
    await failUpload(context, caller, id);
    throw error;
  }
}
