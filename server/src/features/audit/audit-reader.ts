import type { AuditEntry, AuditQuery } from '@dispatch/common/api/audit';
import type { List } from '@dispatch/common/api/fields';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

const PAGE_SIZE = 50;

export async function readAuditLog(
  database: Database,
  { scope, cursor }: AuditQuery,
): Promise<List<AuditEntry>> {
  let query = database
    .selectFrom('auditEntries')
    .select(['id', 'action', 'details', 'createdAt'])
    .select([
      sql<string | null>`(select full_name from users where id = actor_id)`.as('actorName'),
      sql<string | null>`coalesce(
        (select '#' || number from incidents where id = subject_id),
        (select full_name from users where id = subject_id),
        (select name from units where id = subject_id),
        (select name from stations where id = subject_id),
        (select title from alerts where id = subject_id),
        (select label from hotlines where id = subject_id),
        details ->> 'roadName'
      )`.as('subjectName'),
    ])
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE);
  // The literal must equal the predicate of the index audit_entries_administration.
  if (scope === 'administration') {
    query = query.where(sql<boolean>`action !~ '^(incident|assignment)'`);
  }
  if (cursor) query = query.where('id', '<', cursor);

  const rows = await query.execute();
  return {
    items: rows.map(({ id, action, actorName, subjectName, details, createdAt }) => ({
      id,
      action,
      actorName,
      subjectName,
      details,
      createdAt: createdAt.toISOString(),
    })),
    nextCursor: rows[PAGE_SIZE - 1]?.id,
  };
}
