import type { LocationRequest } from '@dispatch/common/api/incident-requests';
import { getDistanceM, SCENE_RADIUS_M } from '@dispatch/common/domain/coordinates';
import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { runWrite, type Write } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { Province } from '../../province/province';
import type { ServerContext } from '../../server-context';
import { refreshEstimates } from '../assignments/assignment-estimates';
import { listActiveAssignments } from '../assignments/assignment-repository';
import { notifyCrews } from '../assignments/crew-notification';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { lockVisibleIncident } from './incident-access';
import { hasUnacknowledgedRequest, raiseAttention } from './incident-attention';
import { assertIncidentOpen, changeIncident } from './incident-change';
import { canReplaceLocation, type IncidentLocation, requireLocation } from './incident-location';
import { listLinkedReports, updateIncident } from './incident-repository';
import { recordRequest } from './request-repository';
import { appendUpdate } from './timeline-repository';

/** Stores `location`, recomputes the estimates, and tells the assigned crews. */
export async function relocateIncident(
  write: Write,
  province: Province,
  incident: IncidentRow,
  location: IncidentLocation,
): Promise<void> {
  const { transaction } = write;
  await updateIncident(transaction, incident.id, location);
  await refreshEstimates(transaction, province, { ...incident, ...location });
  const assignments = await listActiveAssignments(transaction, [incident.id]);
  await notifyCrews(write, assignments, 'pin_moved');
}

/** A link is made for the pins that a dispatcher saw, and hides a report behind another's row. */
async function needsLinkReview(
  transaction: Database,
  incident: IncidentRow,
  location: IncidentLocation,
): Promise<boolean> {
  if (hasUnacknowledgedRequest(incident)) return false;
  if (getDistanceM(incident, location) <= SCENE_RADIUS_M) return false;
  if (incident.primaryIncidentId) return true;
  return (await listLinkedReports(transaction, incident.id)).length > 0;
}

export function movePin(
  context: ServerContext,
  caller: Caller,
  incidentId: string,
  request: LocationRequest,
): Promise<void> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const { requestId, lat, lng } = request;
    const isManual = request.locationSource === 'manual';
    const incident = await lockVisibleIncident(transaction, caller, incidentId);
    if (!isManual && caller.role !== 'citizen') {
      throw new ApiError('forbidden', 'Only the reporter may send locationSource gps');
    }
    const location = requireLocation(context.province, request, now);
    if (!(await recordRequest(transaction, { userId: caller.id, requestId, incidentId }))) return;
    if (isManual) assertIncidentOpen(incident);
    if (incident.closedAt || !canReplaceLocation(incident, location)) return;

    await changeIncident(write, incident, async () => {
      await relocateIncident(write, context.province, incident, location);
      if (caller.role === 'citizen' && (await needsLinkReview(transaction, incident, location))) {
        await raiseAttention(write, incident, 'linked_pin_moved');
      }
      if (!isManual) return;
      await appendUpdate(write, caller, incidentId, { kind: 'pin_moved', lat, lng });
      await recordAudit(write, caller.id, 'incident.pin_moved', incidentId);
    });
  });
}
