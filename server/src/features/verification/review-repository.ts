import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/tables/account-tables';

/** Oldest first. */
export function listUsersInReview(database: Database, limit: number): Promise<UserRow[]> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('reviewRequestedAt', 'is not', null)
    .orderBy('reviewRequestedAt')
    .limit(limit)
    .execute();
}

export async function countUsersInReview(database: Database): Promise<number> {
  const { userCount } = await database
    .selectFrom('users')
    .select(sql<number>`count(*)::integer`.as('userCount'))
    .where('reviewRequestedAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return userCount;
}

/** Each word of `query` must start a word of the name, in any order, case and accents. */
export function searchCitizensByName(
  database: Database,
  query: string,
  limit: number,
): Promise<UserRow[]> {
  const matchesQuery = sql<boolean>`get_name_words(full_name) @@ (
    select string_agg(quote_literal(word) || ':*', ' & ')::tsquery
    from unnest(tsvector_to_array(get_name_words(${query}))) word
  )`;
  return (
    database
      // Under a plain limit the planner scans the table, which is slow for a rare name.
      .with(
        (cte) => cte('matches').materialized(),
        (creator) => creator.selectFrom('users').selectAll().where(matchesQuery),
      )
      .selectFrom('matches')
      .selectAll()
      .where('role', '=', 'citizen')
      .limit(limit)
      .execute()
  );
}

/** Skips rows that another transaction has locked. */
export function lockUsersWithExpiredPhotos(
  transaction: Database,
  now: Date,
  limit: number,
): Promise<{ id: string }[]> {
  return transaction
    .selectFrom('users')
    .select('id')
    .where('photosExpireAt', '<=', now)
    .orderBy('photosExpireAt')
    .limit(limit)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
}
