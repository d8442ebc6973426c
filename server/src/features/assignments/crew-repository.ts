import type { Database } from '../../database/database';
import type { AssignmentRow } from '../../database/tables/incident-tables';

export async function hasAssistedOutcome(database: Database, incidentId: string): Promise<boolean> {
  const assignment = await database
    .selectFrom('assignments')
    .select('id')
    .where('incidentId', '=', incidentId)
    .where('outcome', '=', 'assisted')
    .executeTakeFirst();
  return assignment !== undefined;
}

/** Active assignments that have no receipt and are not flagged yet. */
export function listUnconfirmedAssignments(
  database: Database,
  createdBefore: Date,
): Promise<AssignmentRow[]> {
  return database
    .selectFrom('assignments')
    .selectAll()
    .where('endedAt', 'is', null)
    .where('receivedAt', 'is', null)
    .where('isReceiptOverdue', '=', false)
    .where('createdAt', '<=', createdBefore)
    .execute();
}

/** Returns each active assignment whose deadline has passed, to one caller only. */
export function clearExpiredPositionDeadlines(
  database: Database,
  now: Date,
): Promise<AssignmentRow[]> {
  const expiredIds = database
    .selectFrom('assignments')
    .select('id')
    .where('endedAt', 'is', null)
    .where('positionDueAt', '<=', now)
    .forNoKeyUpdate()
    .skipLocked();
  return database
    .updateTable('assignments')
    .set({ positionDueAt: null })
    .where('id', 'in', expiredIds)
    .returningAll()
    .execute();
}
