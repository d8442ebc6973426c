import type { Updateable } from 'kysely';
import type { Tables } from '../../database/database';
import type { UserRow } from '../../database/tables/account-tables';
import type { WriteScope } from '../../database/write';
import { updateUser } from './user-repository';

/** Updates the user and makes their phones refetch it. */
export function changeUser(
  write: WriteScope,
  userId: string,
  values: Updateable<Tables['users']>,
): Promise<UserRow> {
  write.publishEvent({ userIds: [userId] }, { type: 'user_changed' });
  return updateUser(write.transaction, userId, values);
}
