import { type Database, matchAnyId } from '../../database/database';
import type { UserRow } from '../../database/tables/account-tables';

export function listCrewMembers(database: Database, unitId: string): Promise<UserRow[]> {
  return database
    .selectFrom('crewMembers')
    .innerJoin('users', 'users.id', 'crewMembers.userId')
    .selectAll('users')
    .where('unitId', '=', unitId)
    .execute();
}

export async function areResponders(database: Database, userIds: string[]): Promise<boolean> {
  const responders = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', matchAnyId(userIds))
    .where('role', '=', 'responder')
    .execute();
  return responders.length === userIds.length;
}

export async function deleteCrewMember(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('crewMembers').where('userId', '=', userId).execute();
}

export async function replaceCrew(
  transaction: Database,
  unitId: string,
  userIds: string[],
): Promise<void> {
  await transaction.deleteFrom('crewMembers').where('unitId', '=', unitId).execute();
  if (userIds.length === 0) return;
  await transaction
    .insertInto('crewMembers')
    .values(userIds.map((userId) => ({ userId, unitId })))
    .execute();
}
