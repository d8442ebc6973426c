import type { UnitTrail } from '@dispatch/common/api/fleet';
import { getDistanceM, type LngLat } from '@dispatch/common/domain/coordinates';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@dispatch/common/domain/durations';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import { deleteTrailBefore, listTrailPoints, type TrailPoint } from './trail-repository';
import { getUnit } from './unit-repository';

export const MAX_TRAIL_POINT_COUNT = 1000;
const TRAIL_RETENTION_MS = DAY_MS;
/** No line is drawn across a longer gap, because the path in between is unknown. */
const MAX_GAP_MS = 5 * MINUTE_MS;
/** More than a parked phone's fixes scatter. */
const MIN_SPACING_M = 25;

function splitAtGaps(points: TrailPoint[]): TrailPoint[][] {
  const lines: TrailPoint[][] = [];
  let previousTimeMs = -Infinity;
  for (const point of points) {
    if (point.recordedAt.getTime() - previousTimeMs > MAX_GAP_MS) lines.push([]);
    lines.at(-1)?.push(point);
    previousTimeMs = point.recordedAt.getTime();
  }
  return lines;
}

function downsampleLine(line: TrailPoint[], spacingM: number): TrailPoint[] {
  const keptPoints: TrailPoint[] = [];
  for (const point of line) {
    const previous = keptPoints.at(-1);
    if (!previous || getDistanceM(previous, point) >= spacingM) keptPoints.push(point);
  }
  return keptPoints;
}

/** Widens the spacing until the trail has at most MAX_TRAIL_POINT_COUNT points. */
function downsampleLines(lines: TrailPoint[][], spacingM: number): TrailPoint[][] {
  const keptLines = lines
    .map((line) => downsampleLine(line, spacingM))
    .filter((line) => line.length > 1);
  return keptLines.flat().length <= MAX_TRAIL_POINT_COUNT
    ? keptLines
    : downsampleLines(keptLines, spacingM * 2);
}

/** Five decimals are about one metre. */
function serializePoint({ lat, lng }: TrailPoint): LngLat {
  return [Number(lng.toFixed(5)), Number(lat.toFixed(5))];
}

export async function readTrail(
  { database, clock }: ServerContext,
  unitId: string,
): Promise<UnitTrail> {
  const unit = await getUnit(database, unitId);
  const since = addMilliseconds(clock.now(), -TRAIL_RETENTION_MS);
  const lines = splitAtGaps(await listTrailPoints(database, unit.id, since));
  return { lines: downsampleLines(lines, MIN_SPACING_M).map((line) => line.map(serializePoint)) };
}

export const deleteExpiredTrailTask: PeriodicTask = {
  name: 'delete_expired_trail',
  intervalMs: 10 * MINUTE_MS,
  run: ({ database, clock }) =>
    deleteTrailBefore(database, addMilliseconds(clock.now(), -TRAIL_RETENTION_MS)),
};
