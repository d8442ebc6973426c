import type { Hotline, OfficeNumbers } from '@dispatch/common/api/hotlines';
import { sql } from 'kysely';
import { type Database, matchAnyId } from '../../database/database';

/** Serializes writers until the transaction ends. Readers are not blocked. */
export async function lockHotlines(transaction: Database): Promise<void> {
  await sql`lock table hotlines in share row exclusive mode`.execute(transaction);
}

export function listHotlines(database: Database): Promise<Hotline[]> {
  return database
    .selectFrom('hotlines')
    .select(['id', 'category', 'label', 'number', 'sortOrder'])
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}

export async function upsertHotline(database: Database, hotline: Hotline): Promise<void> {
  await database
    .insertInto('hotlines')
    .values(hotline)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(hotline))
    .execute();
}

export async function deleteHotline(database: Database, id: string): Promise<void> {
  await database.deleteFrom('hotlines').where('id', '=', id).execute();
}

export async function updateHotlineOrder(database: Database, ids: string[]): Promise<void> {
  await database
    .updateTable('hotlines')
    .set({ sortOrder: sql`array_position(${ids}::uuid[], id)` })
    .where('id', '=', matchAnyId(ids))
    .execute();
}

export async function getOfficeNumbers(database: Database): Promise<OfficeNumbers> {
  const numbers = await database
    .selectFrom('officeNumbers')
    .select(['dispatchNumber', 'smsNumber'])
    .executeTakeFirst();
  return numbers ?? { dispatchNumber: null, smsNumber: null };
}

export async function upsertOfficeNumbers(
  database: Database,
  numbers: OfficeNumbers,
): Promise<void> {
  await database
    .insertInto('officeNumbers')
    .values(numbers)
    .onConflict((conflict) => conflict.column('isOnlyRow').doUpdateSet(numbers))
    .execute();
}
