import type { LogCallRequest } from '@dispatch/common/api/dispatch';
import { runWrite } from '../../database/write';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { requireLocation } from '../incidents/incident-location';
import { insertIncident } from '../incidents/incident-repository';
import { findRequest, recordRequest } from '../incidents/request-repository';
import { acknowledgeIncident } from '../incidents/status-transitions';
import { appendUpdate } from '../incidents/timeline-repository';
import { lockUser } from '../users/user-repository';

/** Returns the id of the incident, which has no reporter and starts out acknowledged. */
export function logCall(
  context: ServerContext,
  caller: Caller,
  { requestId, ...call }: LogCallRequest,
): Promise<string> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    await lockUser(transaction, caller.id);
    const earlierRequest = await findRequest(transaction, caller.id, requestId);
    if (earlierRequest?.incidentId) return earlierRequest.incidentId;

    const incident = await insertIncident(transaction, {
      ...call,
      ...requireLocation(context.province, call, now),
      isReporterAtScene: false,
      requestedAt: now,
      createdAt: now,
      updatedAt: now,
    });
    const incidentId = incident.id;
    await recordRequest(transaction, { userId: caller.id, requestId, incidentId });
    await appendUpdate(write, caller, incidentId, { kind: 'status', status: 'submitted' });
    await acknowledgeIncident(write, caller, incident);
    await recordAudit(write, caller.id, 'incident.created', incidentId, { channel: call.channel });
    write.publishEvent({ roles: ['dispatcher'] }, { type: 'incident_changed', incidentId });
    return incidentId;
  });
}
