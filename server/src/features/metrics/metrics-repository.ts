import { sql } from 'kysely';
import type { Database } from '../../database/database';

export interface QueueSummary {
  openCount: number;
  oldestUnacknowledgedAt: Date | null;
}

export function summarizeQueue(database: Database): Promise<QueueSummary> {
  return database
    .selectFrom('incidents')
    .select([
      sql<number>`count(*)::integer`.as('openCount'),
      sql<Date | null>`min(case
        when status = 'submitted' then created_at
        when attention_reason is not null then attention_at
      end)`.as('oldestUnacknowledgedAt'),
    ])
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
}
