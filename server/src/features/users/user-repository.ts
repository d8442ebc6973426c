import type { Language } from '@dispatch/common/domain/language';
import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { UserRow } from '../../database/tables/account-tables';
import { createNotFoundError } from '../../http/api-error';

export function getUser(database: Database, id: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('User', id));
}

export function lockUser(transaction: Database, id: string): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('User', id));
}

export type ReporterRow = Pick<UserRow, 'id' | 'verification' | 'villageCode'>;

/** `lockUser` with only the columns that an SOS needs. */
export function lockReporter(transaction: Database, id: string): Promise<ReporterRow> {
  return transaction
    .selectFrom('users')
    .select(['id', 'verification', 'villageCode'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('User', id));
}

export function findUserByPhone(database: Database, phone: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

/**
 * Also locks the row, and stores `language` if it is given. Setting `phone` would take a lock that
 * blocks foreign key checks, and deadlock with a transaction that notifies the user.
 */
export function findOrCreateUser(
  database: Database,
  phone: string,
  now: Date,
  language?: Language,
): Promise<UserRow> {
  return database
    .insertInto('users')
    .values({ phone, language, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .column('phone')
        .doUpdateSet(({ ref }) => ({ language: language ?? ref('users.language') })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateUser(
  database: Database,
  id: string,
  values: Updateable<Tables['users']>,
): Promise<UserRow> {
  return database
    .updateTable('users')
    .set(values)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('User', id));
}
