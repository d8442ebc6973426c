import { randomUUID } from 'node:crypto';
import type { CreateIncidentRequest } from '@dispatch/common/api/incident-requests';
import type { Incident } from '@dispatch/common/api/incidents';
import { clampToNow } from '../../clock';
import { executeInserts } from '../../database/database';
import { runWrite, type Write } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { Province } from '../../province/province';
import type { ServerContext } from '../../server-context';
import { buildAuditInsert } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { findVillageByCode } from '../province/village-repository';
import { lockReporter, type ReporterRow } from '../users/user-repository';
import { getVisibleIncident } from './incident-access';
import {
  getCentroidLocation,
  type IncidentLocation,
  parseLocation,
  requireLocation,
} from './incident-location';
import { readIncident } from './incident-reader';
import {
  hasOpenIncident,
  type IncidentRecord,
  insertIncident,
  lockOpenIncident,
} from './incident-repository';
import { serializeIncident } from './incident-serializer';
import { joinOpenIncident } from './request-joining';
import {
  buildRequestInsert,
  findRequest,
  recordRequest,
  recordSupersededRequests,
} from './request-repository';
import { buildUpdateInsert } from './timeline-repository';

async function getHomeLocation(
  { transaction, now }: Write,
  reporter: ReporterRow,
): Promise<IncidentLocation> {
  const village =
    reporter.villageCode && (await findVillageByCode(transaction, reporter.villageCode));
  if (!village) throw new Error(`Verified user ${reporter.id} has no village`);
  return getCentroidLocation(village, now);
}

/** The reporter's barangay replaces missing coordinates, except in a report for someone else. */
async function locateRequest(
  write: Write,
  province: Province,
  reporter: ReporterRow,
  request: CreateIncidentRequest,
): Promise<IncidentLocation> {
  if (request.type !== 'unspecified' && request.isReporterAtScene === false) {
    return requireLocation(province, request, write.now);
  }
  return parseLocation(province, request, write.now) ?? getHomeLocation(write, reporter);
}

async function createIncident(
  write: Write,
  caller: Caller,
  { requestId, ...request }: CreateIncidentRequest & { requestId: string },
  location: IncidentLocation,
): Promise<IncidentRecord> {
  const { transaction, now } = write;
  const incident = await insertIncident(transaction, {
    ...location,
    reporterId: caller.id,
    type: request.type,
    description: request.description,
    peopleAffected: request.peopleAffected,
    isReporterAtScene: request.isReporterAtScene ?? true,
    contactName: request.contactName,
    contactPhone: request.contactPhone,
    requestedAt: clampToNow(request.requestedAt, now),
    createdAt: now,
    updatedAt: now,
  });
  const incidentId = incident.id;
  const scope = { userId: caller.id, incidentId };
  await executeInserts(transaction, [
    buildUpdateInsert(write, caller, incidentId, { kind: 'status', status: 'submitted' }),
    buildAuditInsert(write, caller.id, 'incident.created', incidentId),
    buildRequestInsert(transaction, { ...scope, requestId, isActive: true }),
  ]);
  await recordSupersededRequests(transaction, scope, request.supersededRequestIds ?? []);
  write.publishEvent(
    { roles: ['dispatcher'], userIds: [caller.id] },
    { type: 'incident_changed', incidentId },
  );
  await write.notifier.send(caller.id, { incidentId, status: 'submitted' });
  return incident;
}

/** Handles an SOS or report. A replayed `requestId` returns its incident, open or not. */
export function submitIncident(
  context: ServerContext,
  caller: Caller,
  request: CreateIncidentRequest,
): Promise<Incident> {
  const requestId = request.requestId ?? randomUUID();
  const userId = caller.id;

  return runWrite(context, async (write) => {
    const { transaction } = write;
    const reporter = await lockReporter(transaction, userId);
    const earlierRequest = await findRequest(transaction, userId, requestId);
    if (earlierRequest?.incidentId) {
      // A former staff member's requestId can belong to another reporter's incident.
      const { id } = await getVisibleIncident(transaction, caller, earlierRequest.incidentId);
      return readIncident(transaction, caller, id);
    }
    if (earlierRequest) {
      throw new ApiError('request_cancelled', `Request ${requestId} is cancelled`);
    }
    if (reporter.verification !== 'verified') {
      throw new ApiError('not_verified', `Verification is ${reporter.verification}, not verified`);
    }

    // Most reporters have none, and pg's cost follows the number of columns even without a row.
    const openIncident =
      (await hasOpenIncident(transaction, userId)) && (await lockOpenIncident(transaction, userId));
    if (openIncident) {
      await joinOpenIncident(write, context.province, caller, openIncident, request);
      const scope = { userId, incidentId: openIncident.id };
      await recordRequest(transaction, { ...scope, requestId, isActive: true });
      await recordSupersededRequests(transaction, scope, request.supersededRequestIds ?? []);
      return readIncident(transaction, caller, openIncident.id);
    }
    const location = await locateRequest(write, context.province, reporter, request);
    const incident = await createIncident(write, caller, { ...request, requestId }, location);
    return serializeIncident(incident, [], caller.role);
  });
}
