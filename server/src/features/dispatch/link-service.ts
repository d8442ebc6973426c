import { getDistanceM, SCENE_RADIUS_M } from '@dispatch/common/domain/coordinates';
import { runWrite, type Write } from '../../database/write';
import { ApiError, createInvalidFieldError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { listActiveAssignments } from '../assignments/assignment-repository';
import { createAlreadyAssignedError } from '../assignments/assignment-service';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import {
  hasUnacknowledgedRequest,
  isJoinedRequest,
  raiseAttention,
} from '../incidents/incident-attention';
import { assertIncidentOpen, changeIncident } from '../incidents/incident-change';
import {
  type IncidentRecord,
  lockIncident,
  updateIncident,
} from '../incidents/incident-repository';
import { acknowledgeIncident, closeIncident, removeLink } from '../incidents/status-transitions';
import { appendUpdate, listUpdates } from '../incidents/timeline-repository';
import { acquireLinkLock, lockLinkedReports, lockOpenIncidents } from './link-repository';

function assertNotLinked({ number, primaryIncident }: IncidentRecord): void {
  if (!primaryIncident) return;
  throw new ApiError(
    'incident_already_linked',
    `Incident ${number} is linked to incident ${primaryIncident.number}`,
    { incidentId: primaryIncident.id, incidentNumber: primaryIncident.number },
  );
}

async function assertLinkable(write: Write, reports: IncidentRecord[]): Promise<void> {
  reports.forEach(assertNotLinked);
  const [assignment] = await listActiveAssignments(
    write.transaction,
    reports.map((report) => report.id),
  );
  const assignedReport = reports.find((report) => report.id === assignment?.incidentId);
  if (assignment && assignedReport) throw createAlreadyAssignedError(assignedReport, assignment);
}

async function hasDistantRequest(write: Write, incident: IncidentRecord): Promise<boolean> {
  const requests = (await listUpdates(write.transaction, incident.id)).filter(isJoinedRequest);
  return requests.some(
    ({ lat, lng }) =>
      lat !== null && lng !== null && getDistanceM(incident, { lat, lng }) > SCENE_RADIUS_M,
  );
}

/** A dispatcher links incidents by their pins, so a request from another scene stays highlighted. */
async function acknowledgeByLink(
  write: Write,
  caller: Caller,
  incident: IncidentRecord,
): Promise<void> {
  if (incident.status !== 'submitted') return;
  await acknowledgeIncident(write, caller, incident);
  if (incident.attentionReason && (await hasDistantRequest(write, incident))) {
    await raiseAttention(write, incident, incident.attentionReason);
  }
}

function addLink(
  write: Write,
  caller: Caller,
  report: IncidentRecord,
  primaryIncidentId: string,
): Promise<void> {
  return changeIncident(write, report, async () => {
    await acknowledgeByLink(write, caller, report);
    await updateIncident(write.transaction, report.id, { primaryIncidentId });
    await appendUpdate(write, caller, report.id, { kind: 'linked' });
    await recordAudit(write, caller.id, 'incident.linked', report.id, { primaryIncidentId });
  });
}

/**
 * Skips a report that is closed or already linked to `primaryId`, so a replay changes nothing. A
 * report's own linked reports move to the new primary incident with it.
 */
export function linkReports(
  context: ServerContext,
  caller: Caller,
  primaryId: string,
  incidentIds: string[],
): Promise<void> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    if (incidentIds.includes(primaryId)) {
      throw createInvalidFieldError('incidentIds', 'must not include the primary incident');
    }
    await acquireLinkLock(transaction);
    const primary = await lockIncident(transaction, primaryId);
    assertIncidentOpen(primary);
    assertNotLinked(primary);
    const reports = (await lockOpenIncidents(transaction, incidentIds)).filter(
      (report) => report.primaryIncidentId !== primaryId,
    );
    await assertLinkable(write, reports);
    const reportIds = reports.map((report) => report.id);
    reports.push(...(await lockLinkedReports(transaction, reportIds)));

    await changeIncident(write, primary, async () => {
      await acknowledgeByLink(write, caller, primary);
      // The primary incident's row stands for every report in the queue.
      const isUrgent = [primary, ...reports].some((incident) => incident.isUrgent);
      await updateIncident(transaction, primaryId, { isUrgent });
    });
    for (const report of reports) await addLink(write, caller, report, primaryId);
  });
}

/** Applies `applyChange` to each of `incidentIds` that is still open and linked to `primaryId`. */
function changeLinkedReports(
  context: ServerContext,
  primaryId: string,
  incidentIds: string[],
  applyChange: (write: Write, report: IncidentRecord) => Promise<void>,
): Promise<void> {
  return runWrite(context, async (write) => {
    await acquireLinkLock(write.transaction);
    for (const report of await lockOpenIncidents(write.transaction, incidentIds)) {
      if (report.primaryIncidentId !== primaryId) continue;
      await changeIncident(write, report, () => applyChange(write, report));
    }
  });
}

export function unlinkReports(
  context: ServerContext,
  caller: Caller,
  primaryId: string,
  incidentIds: string[],
): Promise<void> {
  return changeLinkedReports(context, primaryId, incidentIds, (write, report) =>
    removeLink(write, caller, report.id),
  );
}

/** A report whose caller has asked for help again stays open until a dispatcher acknowledges it. */
export function closeLinkedReports(
  context: ServerContext,
  caller: Caller,
  primaryId: string,
  incidentIds: string[],
): Promise<void> {
  return changeLinkedReports(context, primaryId, incidentIds, async (write, report) => {
    if (hasUnacknowledgedRequest(report)) return;
    await closeIncident(write, caller, report.id, 'resolved', 'duplicate');
  });
}
