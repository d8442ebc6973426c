import Joi from 'joi';
import { CREW_STATUSES, type CrewStatus } from '../domain/incident-status';
import type { Destination } from './assignments';
import { createTextSchema, latSchema, lngSchema, type Timestamp, timestampSchema } from './fields';
import type { Route } from './routes';

export const MAX_DECLINE_REASON_LENGTH = 200;
/** The longest name that OpenStreetMap allows. */
const MAX_DESTINATION_NAME_LENGTH = 255;

/** The incident outcomes that a crew can judge at the scene. */
export const CREW_OUTCOMES = [
  'assisted',
  'referred',
  'refused',
  'not_found',
  'no_longer_needed',
] as const;
export type CrewOutcome = (typeof CREW_OUTCOMES)[number];

/** Idempotent without a `requestId`: a repeated status is not after the current one. */
export interface CrewStatusRequest {
  status: CrewStatus;
  /** The time of the tap, which is earlier than the request when it was queued offline. */
  occurredAt?: Timestamp;
  /** Read with `transporting`. Repeating that status with another destination changes it. */
  destination?: Destination | null;
  /** Read with `completed`. Defaults to `assisted`. */
  outcome?: CrewOutcome;
}

export const crewStatusSchema = Joi.object<CrewStatusRequest, true>({
  status: Joi.string().valid(...CREW_STATUSES),
  occurredAt: timestampSchema.optional(),
  destination: Joi.object<Destination, true>({
    name: createTextSchema(MAX_DESTINATION_NAME_LENGTH),
    lat: latSchema,
    lng: lngSchema,
  })
    .allow(null)
    .optional(),
  outcome: Joi.string()
    .valid(...CREW_OUTCOMES)
    .optional(),
});

export interface DeclineRequest {
  reason: string;
}

export const declineSchema = Joi.object<DeclineRequest, true>({
  reason: createTextSchema(MAX_DECLINE_REASON_LENGTH),
});

export interface HospitalOption {
  destination: Destination;
  /** From the incident. Only the nearest few options have a geometry. */
  route: Route;
}
