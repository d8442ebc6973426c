import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { runWrite } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import { lockAssignment } from '../assignments/assignment-access';
import { isApproaching } from '../assignments/assignment-estimates';
import {
  type AssignmentRecord,
  getAssignment,
  updateAssignment,
} from '../assignments/assignment-repository';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { changeIncident } from '../incidents/incident-change';
import { lockIncident } from '../incidents/incident-repository';

/** Null once `arrivalAt` has passed: a time that was missed is no longer shown to the caller. */
function getRemainingMinutes(arrivalAt: Date | null, now: Date): number | null {
  if (!arrivalAt || arrivalAt <= now) return null;
  return Math.ceil((arrivalAt.getTime() - now.getTime()) / MINUTE_MS);
}

export function setDispatcherEta(
  context: ServerContext,
  caller: Caller,
  assignmentId: string,
  etaMinutes: number | null,
): Promise<AssignmentRecord> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const { incident, assignment } = await lockAssignment(transaction, caller, assignmentId);
    const { status, unitId } = assignment;
    if (!isApproaching(assignment)) {
      const message = `Assignment ${assignmentId} has ended or its unit has arrived`;
      throw new ApiError('invalid_status_change', message, { status });
    }
    await recordAudit(write, caller.id, 'assignment.eta_set', incident.id, { unitId, etaMinutes });
    await changeIncident(write, incident, () =>
      updateAssignment(transaction, assignmentId, {
        dispatcherEtaMinutes: etaMinutes,
        dispatcherArrivalAt: etaMinutes ? addMilliseconds(now, etaMinutes * MINUTE_MS) : null,
      }),
    );
    return getAssignment(transaction, assignmentId);
  });
}

function countDownEta(context: ServerContext, incidentId: string, id: string): Promise<void> {
  return runWrite(context, async (write) => {
    const incident = await lockIncident(write.transaction, incidentId);
    const assignment = await getAssignment(write.transaction, id);
    const dispatcherEtaMinutes = getRemainingMinutes(assignment.dispatcherArrivalAt, write.now);
    if (dispatcherEtaMinutes === assignment.dispatcherEtaMinutes) return;
    await changeIncident(write, incident, () =>
      updateAssignment(write.transaction, id, { dispatcherEtaMinutes }),
    );
  });
}

/** A boat may have no signal, so its ETA cannot depend on position reports to count down. */
export const countDownDispatcherEtasTask: PeriodicTask = {
  name: 'count_down_dispatcher_etas',
  intervalMs: 15 * SECOND_MS,
  async run(context) {
    const assignments = await context.database
      .selectFrom('assignments')
      .select(['id', 'incidentId', 'dispatcherArrivalAt', 'dispatcherEtaMinutes'])
      .where('endedAt', 'is', null)
      .where('status', 'in', ['dispatched', 'en_route'])
      .where('dispatcherEtaMinutes', 'is not', null)
      .execute();
    for (const { id, incidentId, dispatcherArrivalAt, dispatcherEtaMinutes } of assignments) {
      if (getRemainingMinutes(dispatcherArrivalAt, context.clock.now()) !== dispatcherEtaMinutes) {
        await countDownEta(context, incidentId, id);
      }
    }
  },
};
