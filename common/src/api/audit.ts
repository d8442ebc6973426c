import Joi from 'joi';
import type { Timestamp } from './fields';

export type AuditAction =
  | 'alert.drafted'
  | 'alert.edited'
  | 'alert.published'
  | 'alert.withdrawn'
  | 'assignment.created'
  | 'assignment.declined'
  | 'assignment.eta_set'
  | 'assignment.released'
  | 'assignment.status_changed'
  | 'hotline.deleted'
  | 'hotline.reordered'
  | 'hotline.saved'
  | 'incident.created'
  | 'incident.linked'
  | 'incident.pin_moved'
  | 'incident.status_changed'
  | 'incident.triage_changed'
  | 'incident.unlinked'
  | 'office_numbers.saved'
  | 'road.closed'
  | 'road.reopened'
  | 'station.created'
  | 'station.deleted'
  | 'station.updated'
  | 'statistics.exported'
  | 'unit.created'
  | 'unit.duty_changed'
  | 'unit.retired'
  | 'unit.updated'
  | 'user.deleted'
  | 'user.identity_changed'
  | 'user.photo_viewed'
  | 'user.role_changed'
  | 'user.suspended'
  | 'user.tokens_revoked'
  | 'user.verification_decided';

/** Ids and enum values only: audit entries outlive an account's deletion. */
export type AuditDetails = Record<string, string | number | boolean | null>;

export interface AuditEntry {
  id: string;
  action: AuditAction;
  /** Null for the admin command, a periodic task and a deleted account. */
  actorName: string | null;
  subjectName: string | null;
  details: AuditDetails;
  createdAt: Timestamp;
}

/** `administration` omits the entries about incidents and assignments. */
export const AUDIT_SCOPES = ['all', 'administration'] as const;
export type AuditScope = (typeof AUDIT_SCOPES)[number];

export interface AuditQuery {
  scope?: AuditScope;
  cursor?: string;
}

export const auditQuerySchema = Joi.object<AuditQuery, true>({
  scope: Joi.string()
    .valid(...AUDIT_SCOPES)
    .optional(),
  cursor: Joi.string()
    .pattern(/^\d{1,18}$/)
    .optional(),
});
