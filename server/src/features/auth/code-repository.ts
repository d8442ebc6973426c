import { type Insertable, sql, type Updateable } from 'kysely';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Database, Tables } from '../../database/database';
import type { SignInCodeRow } from '../../database/tables/account-tables';

/** Serializes requests and attempts for a number, which may have no row to lock. */
export async function lockPhone(transaction: Database, phone: string): Promise<void> {
  await acquireAdvisoryLock(transaction, phone);
}

/** Newest first. */
export function listCodesSince(
  database: Database,
  phone: string,
  since: Date,
): Promise<SignInCodeRow[]> {
  return database
    .selectFrom('signInCodes')
    .selectAll()
    .where('phone', '=', phone)
    .where('createdAt', '>', since)
    .orderBy('id', 'desc')
    .execute();
}

export async function countSentCodesSince(database: Database, since: Date): Promise<number> {
  const { codeCount } = await database
    .selectFrom('signInCodes')
    .select(sql<number>`count(*)::integer`.as('codeCount'))
    .where('isSent', '=', true)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return codeCount;
}

export function insertCode(
  database: Database,
  values: Insertable<Tables['signInCodes']>,
): Promise<SignInCodeRow> {
  return database.insertInto('signInCodes').values(values).returningAll().executeTakeFirstOrThrow();
}

export async function updateCode(
  database: Database,
  id: string,
  values: Updateable<Tables['signInCodes']>,
): Promise<void> {
  await database.updateTable('signInCodes').set(values).where('id', '=', id).execute();
}

export async function deleteCode(database: Database, id: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('id', '=', id).execute();
}

export async function deleteCodesBefore(database: Database, before: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('createdAt', '<', before).execute();
}

export async function deleteCodesByPhone(database: Database, phone: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('phone', '=', phone).execute();
}
