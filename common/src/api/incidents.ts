import type { Coordinates, LocationSource } from '../domain/coordinates';
import { MINUTE_MS } from '../domain/durations';
import type { IncidentProgress } from '../domain/incident-progress';
import type { AssignmentStatus, IncidentOutcome, IncidentStatus } from '../domain/incident-status';
import type { IncidentType, ReportType } from '../domain/incident-type';
import type { Assignment } from './assignments';
import type { Timestamp } from './fields';
import type { Media } from './media';
import type { VillageName } from './province';
import type { ReporterPosition } from './reporter-positions';
import type { Role, Verification } from './users';

/** The dispatch standard: a request is acknowledged within this time. */
export const ACKNOWLEDGEMENT_TIMEOUT_MS = MINUTE_MS;

/** A request that reaches the server later than this after the tap is labelled as delayed. */
export const DELAYED_REQUEST_THRESHOLD_MS = 2 * MINUTE_MS;

export const ATTENTION_REASONS = [
  'repeated_sos',
  'report_added',
  'linked_pin_moved',
  'no_longer_needed',
  'unit_lost',
] as const;
/** Why an incident is highlighted for dispatchers until one of them acts on it. */
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** How a request reached the office when a dispatcher logged it. */
export const CALL_CHANNELS = ['hotline', 'radio', 'sms'] as const;
export type CallChannel = (typeof CALL_CHANNELS)[number];
export type IncidentChannel = 'app' | CallChannel;

export interface PrimaryIncident {
  id: string;
  number: number;
  isClosed: boolean;
}

export interface IncidentTriage {
  attentionReason: AttentionReason | null;
  /** Since when the incident has waited for a dispatcher's acknowledgement, otherwise null. */
  unacknowledgedSince: Timestamp | null;
  channel: IncidentChannel;
  callerName: string | null;
  callerPhone: string | null;
  /** The dispatcher who is handling the incident. */
  handlerId: string | null;
  handlerName: string | null;
  /** Set on a linked report. */
  primaryIncident: PrimaryIncident | null;
  isUrgent: boolean;
  /** Hidden from the public map. */
  isHidden: boolean;
  /** False when no open road leads from any station to the incident. */
  hasRoadAccess: boolean;
  isDelayed: boolean;
  isOutsideProvince: boolean;
  isMockedLocation: boolean;
  mediaCount: number;
}

export interface Incident extends Coordinates {
  id: string;
  /** The short number that people say over the radio. */
  number: number;
  reporterId: string | null;
  type: IncidentType;
  description: string | null;
  peopleAffected: number | null;
  accuracyM: number | null;
  isLowAccuracy: boolean;
  locationSource: LocationSource;
  village: VillageName | null;
  status: IncidentStatus;
  progress: IncidentProgress;
  /** A linked report has no assignments of its own: its progress follows the primary incident. */
  isLinked: boolean;
  outcome: IncidentOutcome | null;
  unitId: string | null;
  etaMinutes: number | null;
  /** The active assignments, oldest first. */
  assignments: Assignment[];
  requestedAt: Timestamp;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** Dispatchers only. */
  triage?: IncidentTriage;
}

export type UpdateKind =
  | 'status'
  | 'note'
  /** A unit's own step that does not move the incident's status, such as a second unit arriving. */
  | 'unit_status'
  | 'unit_released'
  /** A crew's "We cannot respond", with its reason as the text. Staff only. */
  | 'unit_declined'
  | 'repeated_sos'
  | 'report_added'
  | 'pin_moved'
  | 'media_added'
  | 'media_removed'
  | 'no_longer_needed'
  /** The reporter cancelled one SOS or report, and another is still active. */
  | 'request_cancelled'
  /** `text` is the dispatcher's message to the caller. */
  | 'dispatcher_message'
  | 'linked'
  | 'unlinked';

export const UPDATE_VISIBILITIES = ['everyone', 'staff'] as const;
export type UpdateVisibility = (typeof UPDATE_VISIBILITIES)[number];

export interface IncidentUpdate {
  id: string;
  kind: UpdateKind;
  status: IncidentStatus | AssignmentStatus | null;
  /** Set for `report_added`. */
  reportType?: ReportType;
  text: string | null;
  visibility: UpdateVisibility;
  authorRole: Role | null;
  unit: { name: string; plate: string } | null;
  location: Coordinates | null;
  createdAt: Timestamp;
  /** Dispatchers only. */
  authorId?: string | null;
  /** Dispatchers only. */
  authorName?: string | null;
}

export interface Reporter {
  fullName: string | null;
  age: number | null;
  phone: string;
  emergencyContactPhone: string | null;
  /** Dispatchers only. */
  verification?: Verification;
  /** Dispatchers only. */
  falseAlarmCount?: number;
}

/** An open report of the same event, which may still be a different house. */
export interface LinkedReport extends Coordinates {
  id: string;
  number: number;
  type: IncidentType;
  description: string | null;
  peopleAffected: number | null;
  /** The person to call at this pin. */
  callerName: string | null;
  callerPhone: string | null;
}

export interface IncidentDetail extends Incident {
  /** The time of the fix behind `lat` and `lng`. */
  locatedAt: Timestamp;
  isReporterAtScene: boolean;
  /** The person at the scene when that is not the reporter, or a caller without an account. */
  contactName: string | null;
  contactPhone: string | null;
  updates: IncidentUpdate[];
  media: Media[];
  /** Staff only. Null for a caller without an account and after the account's deletion. */
  reporter?: Reporter | null;
  /** Staff only. */
  linkedReports?: LinkedReport[];
  /** Staff only. Null unless the reporter's phone is sharing its position. */
  reporterPosition?: ReporterPosition | null;
}
