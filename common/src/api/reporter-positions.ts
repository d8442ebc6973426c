import Joi from 'joi';
import type { Coordinates } from '../domain/coordinates';
import { accuracySchema, latSchema, lngSchema, type Timestamp, timestampSchema } from './fields';

/** Where the reporter's phone is now. The incident's pin does not follow it. */
export interface ReporterPosition extends Coordinates {
  accuracyM: number | null;
  recordedAt: Timestamp;
}

export const reporterPositionSchema = Joi.object<ReporterPosition, true>({
  lat: latSchema,
  lng: lngSchema,
  accuracyM: accuracySchema.allow(null).optional().default(null),
  recordedAt: timestampSchema,
});

/**
 * What a citizen's phone must do. `waiting`: keep the location service running and send nothing.
 * `active`: send positions. `ended`: stop the service.
 */
export type SharingPhase = 'waiting' | 'active' | 'ended';

export interface SharingResponse {
  phase: SharingPhase;
}
