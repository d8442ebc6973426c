import {
  DELAYED_REQUEST_THRESHOLD_MS,
  type Incident,
  type IncidentTriage,
  type IncidentUpdate,
  type LinkedReport,
} from '@dispatch/common/api/incidents';
import type { Role } from '@dispatch/common/api/users';
import { isLowAccuracy } from '@dispatch/common/domain/coordinates';
import {
  findPrimaryAssignment,
  getIncidentProgress,
  getLinkedProgress,
  type IncidentProgress,
} from '@dispatch/common/domain/incident-progress';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { AssignmentRecord } from '../assignments/assignment-repository';
import { serializeAssignment } from '../assignments/assignment-serializer';
import { getUnacknowledgedSince } from './incident-attention';
import type { IncidentRecord } from './incident-repository';
import type { UpdateRecord } from './timeline-repository';

export function getProgress(
  { status, primaryIncident }: IncidentRecord,
  activeAssignments: AssignmentRecord[],
): IncidentProgress {
  return primaryIncident
    ? getLinkedProgress(status, primaryIncident)
    : getIncidentProgress(status, activeAssignments);
}

function serializeTriage(incident: IncidentRecord): IncidentTriage {
  const delayMs = incident.createdAt.getTime() - incident.requestedAt.getTime();
  const primary = incident.primaryIncident;
  return {
    attentionReason: incident.attentionReason,
    unacknowledgedSince: getUnacknowledgedSince(incident)?.toISOString() ?? null,
    channel: incident.channel,
    callerName: incident.reporterName ?? incident.contactName,
    callerPhone: incident.reporterPhone ?? incident.contactPhone,
    handlerId: incident.handlerId,
    handlerName: incident.handlerName,
    primaryIncident: primary && {
      id: primary.id,
      number: primary.number,
      isClosed: isClosedStatus(primary.status),
    },
    isUrgent: incident.isUrgent,
    isHidden: incident.isHidden,
    hasRoadAccess: incident.hasRoadAccess,
    isDelayed: delayMs > DELAYED_REQUEST_THRESHOLD_MS,
    isOutsideProvince: incident.villageCode === null,
    isMockedLocation: incident.isMockedLocation,
    mediaCount: incident.mediaCount,
  };
}

export function serializeIncident(
  incident: IncidentRecord,
  activeAssignments: AssignmentRecord[],
  viewerRole: Role,
): Incident {
  const assignments = activeAssignments.map((assignment) =>
    serializeAssignment(assignment, viewerRole),
  );
  const primaryAssignment = findPrimaryAssignment(assignments);
  return {
    id: incident.id,
    number: incident.number,
    reporterId: incident.reporterId,
    type: incident.type,
    description: incident.description,
    peopleAffected: incident.peopleAffected,
    lat: incident.lat,
    lng: incident.lng,
    accuracyM: incident.accuracyM,
    isLowAccuracy: isLowAccuracy(incident.locationSource, incident.accuracyM),
    locationSource: incident.locationSource,
    village: incident.village,
    status: incident.status,
    progress: getProgress(incident, activeAssignments),
    isLinked: incident.primaryIncident !== null,
    outcome: incident.outcome,
    unitId: primaryAssignment?.unitId ?? null,
    etaMinutes: primaryAssignment?.estimate?.etaMinutes ?? null,
    assignments,
    requestedAt: incident.requestedAt.toISOString(),
    createdAt: incident.createdAt.toISOString(),
    updatedAt: incident.updatedAt.toISOString(),
    triage: viewerRole === 'dispatcher' ? serializeTriage(incident) : undefined,
  };
}

export function serializeLinkedReport(report: IncidentRecord): LinkedReport {
  return {
    id: report.id,
    number: report.number,
    lat: report.lat,
    lng: report.lng,
    type: report.type,
    description: report.description,
    peopleAffected: report.peopleAffected,
    callerName: report.contactPhone
      ? report.contactName
      : (report.reporterName ?? report.contactName),
    callerPhone: report.contactPhone ?? report.reporterPhone,
  };
}

function serializeUpdate(update: UpdateRecord, viewerRole: Role): IncidentUpdate {
  const { lat, lng, unitName, unitPlate } = update;
  const isDispatcher = viewerRole === 'dispatcher';
  return {
    id: update.id,
    kind: update.kind,
    status: update.status,
    reportType: update.reportType ?? undefined,
    text: update.text,
    visibility: update.visibility,
    authorRole: update.authorRole,
    unit: unitName === null || unitPlate === null ? null : { name: unitName, plate: unitPlate },
    location: lat === null || lng === null ? null : { lat, lng },
    createdAt: update.createdAt.toISOString(),
    authorId: isDispatcher ? update.authorId : undefined,
    authorName: isDispatcher ? update.authorName : undefined,
  };
}

export function serializeTimeline(updates: UpdateRecord[], viewerRole: Role): IncidentUpdate[] {
  return updates
    .filter((update) => update.visibility === 'everyone' || viewerRole !== 'citizen')
    .map((update) => serializeUpdate(update, viewerRole));
}
