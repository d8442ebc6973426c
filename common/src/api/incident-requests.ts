import Joi from 'joi';
import { type Coordinates, LOCATION_SOURCES, type LocationSource } from '../domain/coordinates';
import {
  INCIDENT_OUTCOMES,
  INCIDENT_STATUSES,
  type IncidentOutcome,
  type IncidentStatus,
} from '../domain/incident-status';
import { type IncidentType, REPORT_TYPES } from '../domain/incident-type';
import {
  accuracySchema,
  contactNumberSchema,
  createTextSchema,
  idSchema,
  latSchema,
  lngSchema,
  MAX_NAME_LENGTH,
  requestIdSchema,
  type Timestamp,
  timestampSchema,
} from './fields';
import { UPDATE_VISIBILITIES, type UpdateVisibility } from './incidents';

export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_PEOPLE_AFFECTED = 9999;
/** Keeps an SOS under 1 kB. */
export const MAX_SUPERSEDED_REQUEST_COUNT = 10;

export interface CreateIncidentRequest {
  requestId: string | null;
  /**
   * Earlier requests that must have no effect if they arrive after this one. A withdrawal is
   * listed as its `requestId` and its incident's id.
   */
  supersededRequestIds?: string[] | null;
  type: IncidentType;
  requestedAt?: Timestamp | null;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  locationSource?: LocationSource | null;
  locatedAt?: Timestamp | null;
  isMockedLocation?: boolean | null;
  description?: string | null;
  peopleAffected?: number | null;
  isReporterAtScene?: boolean | null;
  contactName?: string | null;
  contactPhone?: string | null;
}

/** The optional fields of an SOS or report. Forms reuse them. */
export const incidentFieldSchemas = {
  supersededRequestIds: Joi.array()
    .items(requestIdSchema.optional())
    .max(MAX_SUPERSEDED_REQUEST_COUNT),
  requestedAt: timestampSchema,
  lat: latSchema,
  lng: lngSchema,
  accuracyM: accuracySchema,
  locationSource: Joi.string().valid(...LOCATION_SOURCES),
  locatedAt: timestampSchema,
  isMockedLocation: Joi.boolean(),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  peopleAffected: Joi.number().integer().min(0).max(MAX_PEOPLE_AFFECTED),
  isReporterAtScene: Joi.boolean(),
  contactName: createTextSchema(MAX_NAME_LENGTH),
  contactPhone: contactNumberSchema,
};
const optionalFields = Object.keys(incidentFieldSchemas);

const reportTypeSchema = Joi.string().valid(...REPORT_TYPES);

const reportSchema = Joi.object<CreateIncidentRequest, true>({
  requestId: requestIdSchema,
  type: reportTypeSchema,
  ...incidentFieldSchemas,
}).fork(optionalFields, (schema) => schema.allow(null).optional());

/** Validation never loses an SOS: each invalid field becomes null. */
const sosSchema = reportSchema
  .keys({ type: Joi.string().valid('unspecified').failover('unspecified') })
  .fork(['requestId', ...optionalFields], (schema) => schema.failover(null));

export const createIncidentSchema = Joi.alternatives().conditional(
  Joi.object({ type: reportTypeSchema.required() }).unknown().required(),
  { then: reportSchema, otherwise: sosSchema },
);

export interface RequestIdParams {
  requestId: string;
}

export const requestIdParamsSchema = Joi.object<RequestIdParams, true>({
  requestId: requestIdSchema,
});

export interface CancellationResponse {
  /** `dispatcher_told`: the incident stays open, with the note that help is no longer needed. */
  result: 'cancelled' | 'dispatcher_told';
  /** Null when the request had not arrived, or another request keeps its incident active. */
  incidentId: string | null;
}

export interface IncidentListQuery {
  /** Defaults to `open` for staff and `all` for a citizen. */
  state?: 'open' | 'closed' | 'all';
  cursor?: string;
}

export const incidentListQuerySchema = Joi.object<IncidentListQuery, true>({
  state: Joi.string().valid('open', 'closed', 'all').optional(),
  cursor: Joi.string()
    .pattern(/^\d{1,9}$/)
    .optional(),
});

export interface StatusRequest {
  status: IncidentStatus;
  outcome?: IncidentOutcome;
  /** The last timeline entry that the dispatcher saw. A later SOS or report fails a closure. */
  lastSeenUpdateId?: string;
}

export const statusSchema = Joi.object<StatusRequest, true>({
  status: Joi.string().valid(...INCIDENT_STATUSES),
  outcome: Joi.string()
    .valid(...INCIDENT_OUTCOMES)
    .optional(),
  lastSeenUpdateId: idSchema.optional(),
});

export interface NoteRequest {
  requestId: string;
  text: string;
  /** Defaults to `staff` for staff. A citizen's note is always visible to everyone. */
  visibility?: UpdateVisibility;
}

export const noteSchema = Joi.object<NoteRequest, true>({
  requestId: requestIdSchema,
  text: createTextSchema(MAX_NOTE_LENGTH),
  visibility: Joi.string()
    .valid(...UPDATE_VISIBILITIES)
    .optional(),
});

export interface LocationRequest extends Coordinates {
  requestId: string;
  locationSource: 'gps' | 'manual';
  accuracyM?: number | null;
  locatedAt?: Timestamp;
  isMockedLocation?: boolean;
}

export const locationSchema = Joi.object<LocationRequest, true>({
  requestId: requestIdSchema,
  lat: latSchema,
  lng: lngSchema,
  locationSource: Joi.string().valid('gps', 'manual'),
  accuracyM: accuracySchema.allow(null).optional(),
  locatedAt: timestampSchema.optional(),
  isMockedLocation: Joi.boolean().optional(),
});
