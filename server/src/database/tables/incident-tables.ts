import type {
  AttentionReason,
  IncidentChannel,
  UpdateKind,
  UpdateVisibility,
} from '@dispatch/common/api/incidents';
import type { AssignmentEndReason, Destination } from '@dispatch/common/api/assignments';
import type { TravelEstimate } from '@dispatch/common/api/routes';
import type { Role } from '@dispatch/common/api/users';
import type { LocationSource } from '@dispatch/common/domain/coordinates';
import type {
  AssignmentStatus,
  IncidentOutcome,
  IncidentStatus,
} from '@dispatch/common/domain/incident-status';
import type { IncidentType, ReportType } from '@dispatch/common/domain/incident-type';
import type { Generated, Selectable } from 'kysely';

export interface IncidentTables {
  incidents: {
    id: Generated<string>;
    number: Generated<number>;
    publicId: Generated<string>;
    isHidden: Generated<boolean>;
    reporterId: string | null;
    channel: Generated<IncidentChannel>;
    isReporterAtScene: boolean;
    contactName: string | null;
    contactPhone: string | null;
    type: IncidentType;
    description: string | null;
    peopleAffected: number | null;
    lat: number;
    lng: number;
    accuracyM: number | null;
    locationSource: LocationSource;
    locatedAt: Date;
    /** Null when the location is outside the province. */
    villageCode: string | null;
    isMockedLocation: boolean;
    status: Generated<IncidentStatus>;
    outcome: IncidentOutcome | null;
    attentionReason: AttentionReason | null;
    attentionAt: Date | null;
    isUrgent: Generated<boolean>;
    hasRoadAccess: Generated<boolean>;
    handlerId: string | null;
    /** Set on a linked report. A primary incident is never linked itself. */
    primaryIncidentId: string | null;
    requestedAt: Date;
    createdAt: Date;
    updatedAt: Date;
    acknowledgedAt: Date | null;
    dispatchedAt: Date | null;
    arrivedAt: Date | null;
    closedAt: Date | null;
  };
  escalations: {
    userId: string;
    sentAt: Date;
  };
  incidentRequests: {
    userId: string;
    requestId: string;
    incidentId: string | null;
    /** True for an SOS or report until it is cancelled, withdrawn or superseded. */
    isActive: Generated<boolean>;
  };
  incidentUpdates: {
    id: Generated<string>;
    incidentId: string;
    sequence: Generated<string>;
    authorId: string | null;
    authorRole: Role | null;
    kind: UpdateKind;
    status: IncidentStatus | AssignmentStatus | null;
    reportType: ReportType | null;
    text: string | null;
    visibility: Generated<UpdateVisibility>;
    unitId: string | null;
    lat: number | null;
    lng: number | null;
    createdAt: Date;
  };
  assignments: {
    id: Generated<string>;
    sequence: Generated<string>;
    incidentId: string;
    unitId: string;
    assignedBy: string | null;
    status: Generated<AssignmentStatus>;
    estimate: TravelEstimate | null;
    /** The arrival time that a dispatcher entered, and the minutes left until it. */
    dispatcherArrivalAt: Date | null;
    dispatcherEtaMinutes: number | null;
    endReason: AssignmentEndReason | null;
    createdAt: Date;
    endedAt: Date | null;
    /** When a crew phone showed the assignment, or its first status arrived. */
    receivedAt: Date | null;
    isReceiptOverdue: Generated<boolean>;
    /** The crew is warned unless a fix arrives by this time. */
    positionDueAt: Date | null;
    destination: Destination | null;
    /** What the crew reported at completion. */
    outcome: IncidentOutcome | null;
  };
  reporterPositions: {
    incidentId: string;
    lat: number;
    lng: number;
    accuracyM: number | null;
    recordedAt: Date;
  };
}

export type IncidentRow = Selectable<IncidentTables['incidents']>;
export type IncidentRequestRow = Selectable<IncidentTables['incidentRequests']>;
export type IncidentUpdateRow = Selectable<IncidentTables['incidentUpdates']>;
export type AssignmentRow = Selectable<IncidentTables['assignments']>;
