import type { Role } from '@dispatch/common/api/users';
import type { UserRow } from '../../database/tables/account-tables';
import type { EventScope } from '../../database/write';
import { ApiError } from '../../http/api-error';
import { recordAudit } from '../audit/audit-repository';
import { deleteExpiredSessions } from '../auth/session-service';
import { acquireLinkLock } from '../dispatch/link-repository';
import { lockOpenIncident } from '../incidents/incident-repository';
import { leaveCrew } from '../units/crew-change';
import { updateUser } from '../users/user-repository';
import { endReview } from '../verification/review-requests';
import { clearHandler, deleteInbox, hasOtherDispatcher } from './staff-repository';

/** Also keeps a later deletion of the user from locking open incidents through its foreign key. */
async function releaseHandledIncidents(write: EventScope, userId: string): Promise<void> {
  await acquireLinkLock(write.transaction);
  for (const { id: incidentId } of await clearHandler(write.transaction, userId)) {
    write.publishEvent({ roles: ['dispatcher'] }, { type: 'incident_changed', incidentId });
  }
}

async function leaveCurrentRole(write: EventScope, user: UserRow): Promise<void> {
  const { transaction, now } = write;
  if (user.role === 'citizen') {
    // Staff have no Live Tracking, and a requested deletion would later remove the staff account.
    if (user.deletionRequestedAt || (await lockOpenIncident(transaction, user.id))) {
      throw new ApiError('user_has_open_incident', `User ${user.id} has an open incident`);
    }
    return endReview(write, user);
  }
  if (user.role === 'dispatcher' && !(await hasOtherDispatcher(transaction, user.id))) {
    throw new ApiError('last_dispatcher', `User ${user.id} is the only dispatcher`);
  }
  await releaseHandledIncidents(write, user.id);
  await leaveCrew(write, user.id);
  // As a citizen's, the user's expired tokens would be valid again.
  await deleteExpiredSessions(transaction, now);
}

/** The caller holds `lockRoles` and the lock of `user`. */
export async function applyRoleChange(
  write: EventScope,
  actorId: string | null,
  user: UserRow,
  role: Role,
): Promise<UserRow> {
  if (user.role === role) return user;
  await leaveCurrentRole(write, user);
  // Its entries open screens of the previous role.
  await deleteInbox(write.transaction, user.id);
  await recordAudit(write, actorId, 'user.role_changed', user.id, { role });
  write.closeSockets({ userId: user.id });
  write.publishEvent({ roles: ['dispatcher'] }, { type: 'staff_changed' });
  // `verified` needs a village, which staff may lack, and `pending` needs a review.
  const keepsVerification = user.villageCode !== null && user.verification !== 'pending';
  const verification = keepsVerification ? user.verification : 'unverified';
  return updateUser(write.transaction, user.id, { role, verification });
}
