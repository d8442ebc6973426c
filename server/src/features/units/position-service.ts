import type { PositionReport, PositionsResponse } from '@dispatch/common/api/units';
import { isZeroPosition } from '@dispatch/common/domain/coordinates';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { clampToNow } from '../../clock';
import type { AssignmentRow } from '../../database/tables/incident-tables';
import type { UnitPositionRow, UnitRow } from '../../database/tables/unit-tables';
import { runWrite, type Write } from '../../database/write';
import { createNotFoundError } from '../../http/api-error';
import type { Province } from '../../province/province';
import type { ServerContext } from '../../server-context';
import { applyDispatcherEta, isApproaching } from '../assignments/assignment-estimates';
import { findActiveAssignment, updateAssignment } from '../assignments/assignment-repository';
import { getPositionDeadline } from '../assignments/stale-position-task';
import type { Caller } from '../auth/session-repository';
import { getIncident } from '../incidents/incident-repository';
import { getPositionsByUnitId, upsertPosition } from './position-repository';
import { appendTrail } from './trail-repository';
import { estimateFromOrigins } from './unit-estimates';
import { listCrewUserIds, lockUnit } from './unit-repository';
import { serializePosition } from './unit-serializer';

/** Longer than the 30 s interval of a stationary unit, so that two phones do not alternate. */
const REPORTING_PHONE_TIMEOUT_MS = 45 * SECOND_MS;
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

function isAnotherPhoneReporting(stored: UnitPositionRow, userId: string, now: Date): boolean {
  const hasTimedOut = now > addMilliseconds(stored.receivedAt, REPORTING_PHONE_TIMEOUT_MS);
  return stored.reportingUserId !== userId && !hasTimedOut;
}

/** A report dated in the future counts only when `reports` holds no other kind. */
function findNewestReport(reports: PositionReport[], now: Date): PositionReport | undefined {
  const newestFirst = reports.toSorted(
    (first, second) => Date.parse(second.recordedAt) - Date.parse(first.recordedAt),
  );
  const maxTimeMs = now.getTime() + MAX_CLOCK_SKEW_MS;
  return newestFirst.find((report) => Date.parse(report.recordedAt) <= maxTimeMs) ?? newestFirst[0];
}

async function publishAssignedPosition(
  write: Write,
  province: Province,
  assignment: AssignmentRow,
  position: UnitPositionRow & Pick<UnitRow, 'kind'>,
  crewUserIds: string[],
): Promise<void> {
  const incident = await getIncident(write.transaction, assignment.incidentId);
  const [travel] = isApproaching(assignment)
    ? estimateFromOrigins(province, [position], incident)
    : [];
  await updateAssignment(write.transaction, assignment.id, {
    estimate: travel?.estimate,
    positionDueAt: assignment.status === 'dispatched' ? null : getPositionDeadline(write.now),
  });
  write.publishEvent(
    {
      roles: ['dispatcher'],
      userIds: incident.reporterId ? [...crewUserIds, incident.reporterId] : crewUserIds,
    },
    {
      type: 'unit_position',
      position: serializePosition(position),
      incidentId: incident.id,
      estimate: applyDispatcherEta(assignment, travel?.estimate ?? null),
    },
  );
}

/** An older or repeated fix never moves the unit. Nothing is stored while it is off duty. */
export function recordPositions(
  context: ServerContext,
  caller: Caller,
  unitId: string,
  reports: PositionReport[],
): Promise<PositionsResponse> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const crewUserIds = await listCrewUserIds(transaction, [{ unitId }]);
    if (!crewUserIds.includes(caller.id)) throw createNotFoundError('Unit', unitId);
    const { isOnDuty, kind } = await lockUnit(transaction, unitId);
    const assignment = await findActiveAssignment(transaction, unitId);
    const response = { activeAssignmentId: assignment?.id ?? null };
    const stored = (await getPositionsByUnitId(transaction, [unitId])).get(unitId);
    if (!isOnDuty || (stored && isAnotherPhoneReporting(stored, caller.id, now))) return response;

    const validReports = reports.filter((report) => !isZeroPosition(report));
    const report = findNewestReport(await appendTrail(transaction, unitId, validReports, now), now);
    if (!report) return response;
    const recordedAt = clampToNow(report.recordedAt, now);
    if (stored && recordedAt < stored.recordedAt) return response;

    const position = { ...report, unitId, reportingUserId: caller.id, recordedAt, receivedAt: now };
    await upsertPosition(transaction, position);
    if (assignment) {
      await publishAssignedPosition(
        write,
        context.province,
        assignment,
        { ...position, kind },
        crewUserIds,
      );
    } else {
      write.publishEvent(
        { roles: ['dispatcher'], userIds: crewUserIds },
        {
          type: 'unit_position',
          position: serializePosition(position),
          incidentId: null,
          estimate: null,
        },
      );
    }
    return response;
  });
}
