import type { VerificationDecisionRequest } from '@dispatch/common/api/users';
import type { UserRow } from '../../database/tables/account-tables';
import { runWrite } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { changeUser } from '../users/user-change';
import { lockUser } from '../users/user-repository';
import { clearFalseAlarms } from './false-alarms';
import { endReview } from './review-requests';

function assertDecisionAllowed(
  caller: Caller,
  user: UserRow,
  { decision, reviewRequestedAt }: VerificationDecisionRequest,
): void {
  if (user.id === caller.id) throw new ApiError('forbidden', 'A user cannot verify themselves');
  if (reviewRequestedAt && reviewRequestedAt !== user.reviewRequestedAt?.toISOString()) {
    throw new ApiError('review_outdated', `reviewRequestedAt ${reviewRequestedAt} is not current`);
  }
  // An SOS without coordinates is located at the reporter's village.
  if (decision === 'verified' && !user.villageCode) {
    throw new ApiError('profile_incomplete', `User ${user.id} has not saved a profile`);
  }
}

export function decideVerification(
  context: ServerContext,
  caller: Caller,
  userId: string,
  request: VerificationDecisionRequest,
): Promise<UserRow> {
  const { decision, method, rejectReason = null } = request;
  const isApproved = decision === 'verified';
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const user = await lockUser(transaction, userId);
    assertDecisionAllowed(caller, user, request);

    if (isApproved && user.verification !== 'verified') await clearFalseAlarms(transaction, userId);
    await recordAudit(write, caller.id, 'user.verification_decided', userId, { decision, method });
    await write.notifier.sendAccountNotification(
      userId,
      isApproved ? 'verification_approved' : 'verification_rejected',
    );
    await endReview(write, user);
    return changeUser(write, userId, { verification: decision, rejectReason });
  });
}
