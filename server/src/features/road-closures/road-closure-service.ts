import {
  type CloseRoadRequest,
  MAX_CLOSURE_DAYS,
  MAX_ROAD_TAP_DISTANCE_M,
} from '@dispatch/common/api/road-closures';
import { addMilliseconds, DAY_MS } from '@dispatch/common/domain/durations';
import type { RoadClosureRow } from '../../database/tables/road-closure-tables';
import { runWrite } from '../../database/write';
import { createInvalidFieldError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { deleteClosure, deleteExpiredClosures, upsertClosure } from './road-closure-repository';

export function closeRoad(
  context: ServerContext,
  caller: Caller,
  request: CloseRoadRequest,
): Promise<RoadClosureRow> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const { reason } = request;
    const closedUntil = new Date(request.closedUntil);
    if (closedUntil <= now || closedUntil > addMilliseconds(now, MAX_CLOSURE_DAYS * DAY_MS)) {
      throw createInvalidFieldError('closedUntil', `must be in the next ${MAX_CLOSURE_DAYS} days`);
    }
    const section = context.province.findRoadSection(request);
    if (!section) {
      const problem = `and "lng" must be within ${MAX_ROAD_TAP_DISTANCE_M} m of a road`;
      throw createInvalidFieldError('lat', problem);
    }
    await deleteExpiredClosures(transaction, now);
    const closure = await upsertClosure(transaction, { ...section, reason, closedUntil });
    await recordAudit(write, caller.id, 'road.closed', closure.id, {
      roadName: section.roadName,
      reason,
      closedUntil: closedUntil.toISOString(),
    });
    return closure;
  });
}

/** Succeeds when the closure is already gone, as after a retry or another dispatcher's tap. */
export function reopenRoad(context: ServerContext, caller: Caller, id: string): Promise<void> {
  return runWrite(context, async (write) => {
    const closure = await deleteClosure(write.transaction, id);
    if (!closure) return;
    await recordAudit(write, caller.id, 'road.reopened', id, { roadName: closure.roadName });
  });
}
