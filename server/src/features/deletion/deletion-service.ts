import type { DeletionResult } from '@dispatch/common/api/users';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { UserRow } from '../../database/tables/account-tables';
import { runWrite } from '../../database/write';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import { deleteCodesByPhone } from '../auth/code-repository';
import type { Caller } from '../auth/session-repository';
import { deleteMediaByUploader } from '../media/media-repository';
import { applyRoleChange } from '../staff/role-change';
import { lockRoles } from '../staff/staff-repository';
import { changeUser } from '../users/user-change';
import { lockUser } from '../users/user-repository';
import { deletePhotoFiles } from '../verification/photo-storage';
import { publishReviewsChanged } from '../verification/review-requests';
import {
  anonymizeIncidents,
  deleteUserRows,
  listDueDeletions,
  listOwnIncidents,
  lockUserToDelete,
} from './deletion-repository';

/** Carries out a requested deletion, unless the user has an open incident. */
function completeDeletion(context: ServerContext, userId: string): Promise<DeletionResult> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const user = await lockUserToDelete(transaction, userId);
    if (!user) return { isDeleted: true };
    // A closed incident never reopens, and locking open ones could deadlock with a bulk link.
    const incidents = await listOwnIncidents(transaction, user);
    if (incidents.some((incident) => !incident.closedAt)) return { isDeleted: false };

    await anonymizeIncidents(
      transaction,
      incidents.map((incident) => incident.id),
    );
    const mediaKeys = await deleteMediaByUploader(transaction, userId);
    await deleteCodesByPhone(transaction, user.phone);
    await deleteUserRows(transaction, user);
    await recordAudit(write, null, 'user.deleted', userId);
    write.closeSockets({ userId });
    if (user.reviewReason) publishReviewsChanged(write);
    // Files go before the commit: after a failure the request remains, and the task retries it.
    await context.mediaStorage.deleteFiles(mediaKeys);
    await deletePhotoFiles(context, userId);
    return { isDeleted: true };
  });
}

export async function requestDeletion(
  context: ServerContext,
  caller: Caller,
): Promise<DeletionResult> {
  await runWrite(context, async (write) => {
    await lockRoles(write.transaction);
    await applyRoleChange(
      write,
      caller.id,
      await lockUser(write.transaction, caller.id),
      'citizen',
    );
    await changeUser(write, caller.id, { deletionRequestedAt: write.now });
  });
  return completeDeletion(context, caller.id);
}

export function cancelDeletion(context: ServerContext, caller: Caller): Promise<UserRow> {
  return runWrite(context, (write) => changeUser(write, caller.id, { deletionRequestedAt: null }));
}

export const completeDeletionsTask: PeriodicTask = {
  name: 'complete_deletions',
  intervalMs: 2 * SECOND_MS,
  async run(context) {
    for (const { id } of await listDueDeletions(context.database)) {
      // One account whose files cannot be deleted must not block the others.
      await completeDeletion(context, id).catch((error: Error) =>
        context.logger.error(error, 'Account deletion failed'),
      );
    }
  },
};
