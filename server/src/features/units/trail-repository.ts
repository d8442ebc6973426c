import type { PositionReport } from '@dispatch/common/api/units';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { clampToNow } from '../../clock';
import type { Database } from '../../database/database';

export interface TrailPoint extends Coordinates {
  recordedAt: Date;
}

/** Returns those of `reports` that the trail did not already hold. */
export async function appendTrail(
  database: Database,
  unitId: string,
  reports: PositionReport[],
  receivedAt: Date,
): Promise<PositionReport[]> {
  if (reports.length === 0) return [];
  const insertedRows = await database
    .insertInto('trailPositions')
    .values(
      reports.map(({ lat, lng, recordedAt }) => ({
        unitId,
        lat,
        lng,
        reportedAt: new Date(recordedAt),
        recordedAt: clampToNow(recordedAt, receivedAt),
        receivedAt,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('reportedAt')
    .execute();
  const insertedTimesMs = new Set(insertedRows.map((row) => row.reportedAt.getTime()));
  return reports.filter((report) => insertedTimesMs.has(Date.parse(report.recordedAt)));
}

export function listTrailPoints(
  database: Database,
  unitId: string,
  since: Date,
): Promise<TrailPoint[]> {
  return database
    .selectFrom('trailPositions')
    .select(['lat', 'lng', 'recordedAt'])
    .where('unitId', '=', unitId)
    .where('recordedAt', '>=', since)
    .orderBy('recordedAt')
    .orderBy('reportedAt')
    .execute();
}

export async function deleteTrailBefore(database: Database, before: Date): Promise<void> {
  await database.deleteFrom('trailPositions').where('recordedAt', '<', before).execute();
}
