import type { ReporterPosition } from '@dispatch/common/api/reporter-positions';
import type { Database, Tables } from '../../database/database';

export async function findReporterPosition(
  database: Database,
  incidentId: string,
): Promise<ReporterPosition | null> {
  const row = await database
    .selectFrom('reporterPositions')
    .selectAll()
    .where('incidentId', '=', incidentId)
    .executeTakeFirst();
  if (!row) return null;
  const { lat, lng, accuracyM, recordedAt } = row;
  return { lat, lng, accuracyM, recordedAt: recordedAt.toISOString() };
}

/** Returns false, and stores nothing, when the stored position is at least as new. */
export async function upsertReporterPosition(
  database: Database,
  position: Tables['reporterPositions'],
): Promise<boolean> {
  const result = await database
    .insertInto('reporterPositions')
    .values(position)
    .onConflict((conflict) =>
      conflict
        .column('incidentId')
        .doUpdateSet(position)
        .where('reporterPositions.recordedAt', '<', position.recordedAt),
    )
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function deleteReporterPosition(
  database: Database,
  incidentId: string,
): Promise<void> {
  await database.deleteFrom('reporterPositions').where('incidentId', '=', incidentId).execute();
}
