import type { Insertable } from 'kysely';
import type { Database, Insert, Tables } from '../../database/database';
import type { IncidentRequestRow } from '../../database/tables/incident-tables';

/** The requests that one user has sent for one incident. */
export interface RequestScope {
  userId: string;
  incidentId: string;
}

export function findRequest(
  database: Database,
  userId: string,
  requestId: string,
): Promise<IncidentRequestRow | undefined> {
  return database
    .selectFrom('incidentRequests')
    .selectAll()
    .where('userId', '=', userId)
    .where('requestId', '=', requestId)
    .executeTakeFirst();
}

export function buildRequestInsert(
  database: Database,
  values: Insertable<Tables['incidentRequests']>,
): Insert<'incidentRequests'> {
  return database
    .insertInto('incidentRequests')
    .values(values)
    .onConflict((conflict) => conflict.doNothing());
}

/** Returns false for a replay: the user has sent this `requestId` before. */
export async function recordRequest(
  database: Database,
  values: Insertable<Tables['incidentRequests']>,
): Promise<boolean> {
  const result = await buildRequestInsert(database, values).executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Deactivates each of `requestIds`, and makes it a replay if it arrives later. */
export async function recordSupersededRequests(
  database: Database,
  { userId, incidentId }: RequestScope,
  requestIds: string[],
): Promise<void> {
  if (requestIds.length === 0) return;
  await database
    .insertInto('incidentRequests')
    .values([...new Set(requestIds)].map((requestId) => ({ userId, requestId, incidentId })))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'requestId']).doUpdateSet({ isActive: false }),
    )
    .execute();
}

/** Deactivates `requestId`, or without it every request. Returns false when none was active. */
export async function deactivateRequests(
  database: Database,
  { userId, incidentId }: RequestScope,
  requestId?: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('incidentRequests')
    .set({ isActive: false })
    .where((where) => where.and({ userId, incidentId, requestId, isActive: true }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function hasActiveRequest(
  database: Database,
  { userId, incidentId }: RequestScope,
): Promise<boolean> {
  const request = await database
    .selectFrom('incidentRequests')
    .select('requestId')
    .where((where) => where.and({ userId, incidentId, isActive: true }))
    .executeTakeFirst();
  return request !== undefined;
}
