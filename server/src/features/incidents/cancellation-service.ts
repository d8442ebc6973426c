import type { CancellationResponse } from '@dispatch/common/api/incident-requests';
import { canCitizenCancel } from '@dispatch/common/domain/incident-status';
import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { runWrite, type Write } from '../../database/write';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { lockUser } from '../users/user-repository';
import { lockVisibleIncident } from './incident-access';
import { raiseAttention } from './incident-attention';
import { changeIncident } from './incident-change';
import { lockIncident } from './incident-repository';
import {
  deactivateRequests,
  findRequest,
  hasActiveRequest,
  recordRequest,
  type RequestScope,
} from './request-repository';
import { closeIncident } from './status-transitions';
import { appendUpdate } from './timeline-repository';

const NO_INCIDENT_AFFECTED: CancellationResponse = { result: 'cancelled', incidentId: null };

/** Cancels the incident, or after acknowledgement tells dispatchers that help is not needed. */
function applyWithdrawal(
  write: Write,
  caller: Caller,
  incident: IncidentRow,
): Promise<CancellationResponse> {
  const incidentId = incident.id;
  return changeIncident(write, incident, async () => {
    if (canCitizenCancel(incident.status)) {
      await closeIncident(write, caller, incidentId, 'cancelled', null);
      return { result: 'cancelled', incidentId };
    }
    await raiseAttention(write, incident, 'no_longer_needed');
    await appendUpdate(write, caller, incidentId, { kind: 'no_longer_needed' });
    return { result: 'dispatcher_told', incidentId };
  });
}

/** For a cancellation that is a replay, or that a later SOS or report has superseded. */
async function getReplayResponse(
  transaction: Database,
  scope: RequestScope,
): Promise<CancellationResponse> {
  if (await hasActiveRequest(transaction, scope)) return NO_INCIDENT_AFFECTED;
  return { result: 'dispatcher_told', incidentId: scope.incidentId };
}

/**
 * Cancels an SOS or report that may still be in flight, in either order of arrival. The incident
 * is withdrawn only with its last active request.
 */
export function cancelRequest(
  context: ServerContext,
  caller: Caller,
  requestId: string,
): Promise<CancellationResponse> {
  const userId = caller.id;
  return runWrite(context, async (write) => {
    const { transaction } = write;
    await lockUser(transaction, userId);
    const incidentId = (await findRequest(transaction, userId, requestId))?.incidentId;
    if (!incidentId) {
      await recordRequest(transaction, { userId, requestId, incidentId: null });
      return NO_INCIDENT_AFFECTED;
    }
    const incident = await lockIncident(transaction, incidentId);
    if (incident.closedAt) return { result: 'cancelled', incidentId };

    const scope = { userId, incidentId };
    const wasActive = await deactivateRequests(transaction, scope, requestId);
    if (!wasActive) return getReplayResponse(transaction, scope);
    const isLastRequest = !(await hasActiveRequest(transaction, scope));
    if (isLastRequest) return applyWithdrawal(write, caller, incident);
    await changeIncident(write, incident, () =>
      appendUpdate(write, caller, incidentId, { kind: 'request_cancelled' }),
    );
    return NO_INCIDENT_AFFECTED;
  });
}

/** Withdraws every request of the incident. */
export function withdrawIncident(
  context: ServerContext,
  caller: Caller,
  incidentId: string,
  requestId: string,
): Promise<CancellationResponse> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const incident = await lockVisibleIncident(transaction, caller, incidentId);
    if (incident.closedAt) return { result: 'cancelled', incidentId };

    const scope = { userId: caller.id, incidentId };
    const isNew = await recordRequest(transaction, { ...scope, requestId });
    if (!isNew) return getReplayResponse(transaction, scope);
    await deactivateRequests(transaction, scope);
    return applyWithdrawal(write, caller, incident);
  });
}
