import type { CreateIncidentRequest } from '@dispatch/common/api/incident-requests';
import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { type Write } from '../../database/write';
import type { Province } from '../../province/province';
import type { Caller } from '../auth/session-repository';
import { raiseAttention } from './incident-attention';
import { changeIncident } from './incident-change';
import { canReplaceLocation, type IncidentLocation, parseLocation } from './incident-location';
import { updateIncident } from './incident-repository';
import { relocateIncident } from './pin-service';
import { deactivateRequests, findRequest, type RequestScope } from './request-repository';
import { appendUpdate } from './timeline-repository';

/** A request about another person's scene must not change the type or the pin of this one. */
async function fillMissingDetails(
  write: Write,
  province: Province,
  incident: IncidentRow,
  request: CreateIncidentRequest,
  location: IncidentLocation | null,
): Promise<void> {
  if ((request.isReporterAtScene ?? true) !== incident.isReporterAtScene) return;
  await updateIncident(write.transaction, incident.id, {
    type: incident.type === 'unspecified' ? request.type : incident.type,
    description: incident.description ?? request.description,
    peopleAffected: incident.peopleAffected ?? request.peopleAffected,
  });
  const isLocationUnknown = incident.locationSource === 'village_centroid';
  if (location && isLocationUnknown && canReplaceLocation(incident, location)) {
    await relocateIncident(write, province, incident, location);
  }
}

/** The reporter withdrew the earlier requests, although that withdrawal has not arrived. */
async function applySupersededWithdrawal(
  transaction: Database,
  scope: RequestScope,
  supersededIds: string[],
): Promise<void> {
  const withdrawalId = supersededIds[supersededIds.lastIndexOf(scope.incidentId) - 1];
  if (withdrawalId && !(await findRequest(transaction, scope.userId, withdrawalId))) {
    await deactivateRequests(transaction, scope);
  }
}

/** Highlights the locked `incident`, fills what it lacks, and adds `request` to its timeline. */
export async function joinOpenIncident(
  write: Write,
  province: Province,
  caller: Caller,
  incident: IncidentRow,
  request: CreateIncidentRequest,
): Promise<void> {
  const { type, description, contactName, contactPhone } = request;
  const reportType = type === 'unspecified' ? null : type;
  const kind = reportType ? 'report_added' : 'repeated_sos';
  const location = parseLocation(province, request, write.now);
  const scope = { userId: caller.id, incidentId: incident.id };

  await applySupersededWithdrawal(write.transaction, scope, request.supersededRequestIds ?? []);
  await changeIncident(write, incident, async () => {
    await raiseAttention(write, incident, kind);
    await appendUpdate(write, caller, incident.id, {
      kind,
      reportType,
      text: [description, contactName, contactPhone].filter(Boolean).join('\n') || null,
      lat: location?.lat,
      lng: location?.lng,
    });
    await fillMissingDetails(write, province, incident, request, location);
  });
}
