import Joi from 'joi';
import type { Coordinates } from '../domain/coordinates';
import { MINUTE_MS } from '../domain/durations';
import type { UnitKind } from '../domain/incident-type';
import { latSchema, lngSchema, type Timestamp, timestampSchema } from './fields';
import type { TravelEstimate } from './routes';

export const MAX_POSITIONS_PER_REQUEST = 500;

/** Twice the interval at which a stationary unit reports. */
export const STALE_POSITION_AGE_MS = MINUTE_MS;

export type Availability = 'available' | 'assigned' | 'offline';

export interface PositionReport extends Coordinates {
  headingDeg: number | null;
  speedKph: number | null;
  recordedAt: Timestamp;
}

export interface UnitPosition extends PositionReport {
  unitId: string;
}

export interface Station extends Coordinates {
  id: string;
  name: string;
}

export interface Unit {
  id: string;
  name: string;
  kind: UnitKind;
  plate: string;
  availability: Availability;
  crewUserIds: string[];
  station: Station;
  /** The last fix; null until a crew phone reports one. */
  position: UnitPosition | null;
  activeIncidentId: string | null;
}

export interface SuggestedUnit {
  unit: Unit;
  isSuitableKind: boolean;
  estimate: TravelEstimate;
}

export interface PositionsRequest {
  positions: PositionReport[];
}

export const positionsSchema = Joi.object<PositionsRequest, true>({
  positions: Joi.array()
    .min(1)
    .max(MAX_POSITIONS_PER_REQUEST)
    .items(
      Joi.object<PositionReport, true>({
        lat: latSchema,
        lng: lngSchema,
        headingDeg: Joi.number().min(0).max(360).allow(null).optional().default(null),
        speedKph: Joi.number().min(0).allow(null).optional().default(null),
        recordedAt: timestampSchema,
      }).optional(),
    ),
});

export interface PositionsResponse {
  /** Null tells a phone that missed the end of its assignment to stop background sharing. */
  activeAssignmentId: string | null;
}
