import type { StaffMember } from '@dispatch/common/api/staff';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Database } from '../../database/database';

/** Serializes changes of roles and crews, which share no row. Take it before any other lock. */
export async function lockRoles(transaction: Database): Promise<void> {
  await acquireAdvisoryLock(transaction, 'roles');
}

export function listStaff(database: Database): Promise<StaffMember[]> {
  return database
    .selectFrom('users')
    .leftJoin('crewMembers', 'crewMembers.userId', 'users.id')
    .leftJoin('units', 'units.id', 'crewMembers.unitId')
    .select(['users.id', 'phone', 'fullName', 'role', 'units.name as unitName'])
    .where('role', '<>', 'citizen')
    .orderBy('role')
    .orderBy('fullName')
    .execute();
}

export async function hasOtherDispatcher(database: Database, userId: string): Promise<boolean> {
  const dispatcher = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'dispatcher')
    .where('id', '<>', userId)
    .executeTakeFirst();
  return dispatcher !== undefined;
}

export async function deleteInbox(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('notifications').where('userId', '=', userId).execute();
}

/** Returns the open incidents that `userId` was handling. */
export function clearHandler(transaction: Database, userId: string): Promise<{ id: string }[]> {
  return transaction
    .updateTable('incidents')
    .set({ handlerId: null })
    .where('handlerId', '=', userId)
    .where('closedAt', 'is', null)
    .returning('id')
    .execute();
}
