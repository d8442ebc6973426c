import Joi from 'joi';
import type { Coordinates } from '../domain/coordinates';
import { CLOSED_STATUSES, type ClosedStatus } from '../domain/incident-status';
import { INCIDENT_TYPES, type IncidentType } from '../domain/incident-type';
import {
  createTextSchema,
  idSchema,
  latSchema,
  lngSchema,
  MAX_NAME_LENGTH,
  requestIdSchema,
} from './fields';
import { incidentFieldSchemas } from './incident-requests';
import {
  ATTENTION_REASONS,
  type AttentionReason,
  CALL_CHANNELS,
  type CallChannel,
} from './incidents';

export const MAX_SEARCH_LENGTH = 100;
export const MAX_LINKS_PER_REQUEST = 200;
/** A caller without the app gets the message by SMS, in at most two parts. */
export const MAX_MESSAGE_LENGTH = 280;
export const MAX_DISPATCHER_ETA_MINUTES = 24 * 60;

const incidentTypeSchema = Joi.string().valid(...INCIDENT_TYPES);

export interface CallDetails {
  channel: CallChannel;
  type: IncidentType;
  isUrgent?: boolean;
  description?: string;
  peopleAffected?: number;
  contactName?: string;
  contactPhone?: string;
}

export interface CallLocation extends Coordinates {
  locationSource: 'manual' | 'village_centroid';
}

export interface LogCallRequest extends CallDetails, CallLocation {
  requestId: string;
}

export const callDetailSchemas = {
  channel: Joi.string().valid(...CALL_CHANNELS),
  type: incidentTypeSchema,
  isUrgent: Joi.boolean().optional(),
  description: incidentFieldSchemas.description.optional(),
  peopleAffected: incidentFieldSchemas.peopleAffected.empty('').optional(),
  contactName: incidentFieldSchemas.contactName.optional(),
  contactPhone: incidentFieldSchemas.contactPhone.optional(),
};

export const logCallSchema = Joi.object<LogCallRequest, true>({
  ...callDetailSchemas,
  requestId: requestIdSchema,
  lat: latSchema,
  lng: lngSchema,
  locationSource: Joi.string().valid('manual', 'village_centroid'),
});

/** Each field that is present changes. */
export interface TriageRequest {
  type?: IncidentType;
  isUrgent?: boolean;
  isHidden?: boolean;
  /** True makes the caller the handler. False removes the caller, and no other handler. */
  isHandling?: boolean;
  /** The highlight that the dispatcher saw. One with another reason arrived later, and stays. */
  clearedAttentionReason?: AttentionReason;
}

export const triageSchema = Joi.object<TriageRequest, true>({
  type: incidentTypeSchema.optional(),
  isUrgent: Joi.boolean().optional(),
  isHidden: Joi.boolean().optional(),
  isHandling: Joi.boolean().optional(),
  clearedAttentionReason: Joi.string()
    .valid(...ATTENTION_REASONS)
    .optional(),
}).min(1);

export interface LinkRequest {
  incidentIds: string[];
}

export const linkSchema = Joi.object<LinkRequest, true>({
  incidentIds: Joi.array().min(1).max(MAX_LINKS_PER_REQUEST).items(idSchema.optional()),
});

export interface MessageRequest {
  requestId: string;
  text: string;
  includesLinkedReports?: boolean;
}

export const messageSchema = Joi.object<MessageRequest, true>({
  requestId: requestIdSchema,
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  includesLinkedReports: Joi.boolean().optional(),
});

export interface EtaRequest {
  /** Null returns to the computed estimate. */
  etaMinutes: number | null;
}

export const etaSchema = Joi.object<EtaRequest, true>({
  etaMinutes: Joi.number().integer().min(1).max(MAX_DISPATCHER_ETA_MINUTES).allow(null),
});

export interface ClosedIncidentQuery {
  search?: string;
  type?: IncidentType;
  status?: ClosedStatus;
  municipality?: string;
  cursor?: string;
}

export const closedIncidentQuerySchema = Joi.object<ClosedIncidentQuery, true>({
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  type: incidentTypeSchema.optional(),
  status: Joi.string()
    .valid(...CLOSED_STATUSES)
    .optional(),
  municipality: createTextSchema(MAX_NAME_LENGTH).optional(),
  cursor: Joi.string()
    .pattern(/^\d{1,9}$/)
    .optional(),
});
