import type { AddStaffRequest } from '@dispatch/common/api/staff';
import type { Role } from '@dispatch/common/api/users';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/tables/account-tables';
import { runWrite } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { findOrCreateUser, getUser, lockUser, updateUser } from '../users/user-repository';
import { applyRoleChange } from './role-change';
import { lockRoles } from './staff-repository';

/** The caller may have lost their own role while waiting for the lock. */
async function lockRolesAsDispatcher(transaction: Database, caller: Caller): Promise<void> {
  await lockRoles(transaction);
  const { role } = await getUser(transaction, caller.id);
  if (role !== 'dispatcher') throw new ApiError('forbidden', `Role ${role} may not change roles`);
}

export function addStaffMember(
  context: ServerContext,
  caller: Caller,
  { phone, fullName, role }: AddStaffRequest,
): Promise<UserRow> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    await lockRolesAsDispatcher(transaction, caller);
    const user = await findOrCreateUser(transaction, phone, now);
    await applyRoleChange(write, caller.id, user, role);
    // Keeping an existing name shows the dispatcher whose account a mistyped number belongs to.
    return updateUser(transaction, user.id, { fullName: user.fullName ?? fullName });
  });
}

export function changeRole(
  context: ServerContext,
  caller: Caller,
  userId: string,
  role: Role,
): Promise<UserRow> {
  return runWrite(context, async (write) => {
    await lockRolesAsDispatcher(write.transaction, caller);
    return applyRoleChange(write, caller.id, await lockUser(write.transaction, userId), role);
  });
}
