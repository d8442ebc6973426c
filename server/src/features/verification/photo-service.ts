import type { PhotoKind } from '@dispatch/common/api/verification';
import { addMilliseconds, MINUTE_MS } from '@dispatch/common/domain/durations';
import type { UserRow } from '../../database/tables/account-tables';
import { runWrite } from '../../database/write';
import { ApiError, createNotFoundError } from '../../http/api-error';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import { getUser, lockUser, updateUser } from '../users/user-repository';
import {
  deletePhotoFiles,
  PHOTO_COLUMNS,
  PHOTO_RETENTION_MS,
  readEncryptedPhoto,
  writeEncryptedPhoto,
} from './photo-storage';
import { lockUsersWithExpiredPhotos } from './review-repository';
import { requestReview } from './review-requests';

const EXPIRY_BATCH_SIZE = 200;

export interface PhotoView {
  viewerId: string;
  userId: string;
  kind: PhotoKind;
}

function assertNotVerified(user: UserRow): void {
  if (user.verification === 'verified') {
    throw new ApiError('already_verified', `User ${user.id} is already verified`);
  }
}

export function savePhoto(
  context: ServerContext,
  userId: string,
  kind: PhotoKind,
  photo: Buffer,
): Promise<void> {
  return runWrite(context, async (write) => {
    // Writing under the user's lock keeps a concurrent deletion from missing the file.
    const user = await lockUser(write.transaction, userId);
    assertNotVerified(user);
    const isInReview = user.reviewReason === 'photos';
    if (isInReview) await requestReview(write, userId, 'photos');
    await updateUser(write.transaction, userId, {
      [PHOTO_COLUMNS[kind]]: await writeEncryptedPhoto(context, userId, kind, photo),
      photosExpireAt: isInReview ? null : addMilliseconds(write.now, PHOTO_RETENTION_MS),
    });
  });
}

/** Idempotent: a repeated request keeps the user's position in the review queue. */
export function submitPhotos(context: ServerContext, userId: string): Promise<UserRow> {
  return runWrite(context, async (write) => {
    const user = await lockUser(write.transaction, userId);
    assertNotVerified(user);
    if (user.reviewReason === 'photos') return user;
    if (!user.villageCode) {
      throw new ApiError('profile_incomplete', `User ${userId} has not saved a profile`);
    }
    if (!user.idPhotoKey || !user.selfieKey) {
      throw new ApiError('photos_missing', 'Upload both id_photo and selfie first');
    }
    await updateUser(write.transaction, userId, { photosExpireAt: null });
    return requestReview(write, userId, 'photos');
  });
}

/** Returns the JPEG only once the view's audit entry has committed. */
export function viewPhoto(
  context: ServerContext,
  { viewerId, userId, kind }: PhotoView,
): Promise<Buffer> {
  return runWrite(context, async (write) => {
    const viewer = await getUser(write.transaction, viewerId);
    if (viewer.role !== 'dispatcher') {
      throw new ApiError('forbidden', `User ${viewerId} is no longer a dispatcher`);
    }
    const storageKey = (await getUser(write.transaction, userId))[PHOTO_COLUMNS[kind]];
    if (!storageKey) throw createNotFoundError('Photo', kind);
    await recordAudit(write, viewerId, 'user.photo_viewed', userId, { kind });
    return readEncryptedPhoto(context, storageKey);
  });
}

export const deleteExpiredPhotosTask: PeriodicTask = {
  name: 'delete_expired_verification_photos',
  intervalMs: MINUTE_MS,
  run: (context) =>
    runWrite(context, async ({ transaction, now }) => {
      for (const { id } of await lockUsersWithExpiredPhotos(transaction, now, EXPIRY_BATCH_SIZE)) {
        await deletePhotoFiles(context, id);
        await updateUser(transaction, id, {
          idPhotoKey: null,
          selfieKey: null,
          photosExpireAt: null,
        });
      }
    }),
};
