import type { ReviewReason } from '@dispatch/common/api/users';
import { addMilliseconds } from '@dispatch/common/domain/durations';
import type { UserRow } from '../../database/tables/account-tables';
import type { EventScope, Write } from '../../database/write';
import { recordAudit } from '../audit/audit-repository';
import { changeUser } from '../users/user-change';
import { updateUser } from '../users/user-repository';
import { PHOTO_RETENTION_MS } from './photo-storage';

export function publishReviewsChanged(write: EventScope): void {
  write.publishEvent({ roles: ['dispatcher'] }, { type: 'reviews_changed' });
}

/** Puts the locked user at the end of the review queue, which outdates a review in progress. */
export function requestReview(
  write: Write,
  userId: string,
  reviewReason: ReviewReason,
): Promise<UserRow> {
  publishReviewsChanged(write);
  return changeUser(write, userId, {
    verification: reviewReason === 'identity_changed' ? 'verified' : 'pending',
    reviewReason,
    reviewRequestedAt: write.now,
    rejectReason: null,
  });
}

/** Removes the locked `user` from the review queue, which starts the retention of their photos. */
export async function endReview(write: EventScope, user: UserRow): Promise<void> {
  publishReviewsChanged(write);
  await updateUser(write.transaction, user.id, {
    reviewReason: null,
    reviewRequestedAt: null,
    previousIdentity: null,
    photosExpireAt:
      user.reviewReason === 'photos'
        ? addMilliseconds(write.now, PHOTO_RETENTION_MS)
        : user.photosExpireAt,
  });
}

/**
 * Call before the name or birthdate of the locked `user` changes. A verified citizen stays
 * verified while the office reviews the change, so that correcting a typo never disables SOS.
 */
export async function reviewIdentityChange(write: Write, user: UserRow): Promise<void> {
  const { id, fullName, birthdate } = user;
  if (user.reviewReason) {
    await requestReview(write, id, user.reviewReason);
  } else if (user.role === 'citizen' && user.verification === 'verified') {
    await updateUser(write.transaction, id, { previousIdentity: { fullName, birthdate } });
    await requestReview(write, id, 'identity_changed');
    await recordAudit(write, id, 'user.identity_changed', id);
  }
}
