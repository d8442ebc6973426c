import Joi from 'joi';
import type { Coordinates } from '../domain/coordinates';
import { latSchema, lngSchema, type Timestamp, timestampSchema } from './fields';
import type { VillageName } from './province';
import type { RouteGeometry } from './routes';

export const MAX_ROAD_TAP_DISTANCE_M = 300;
export const MAX_CLOSURE_DAYS = 90;

export const CLOSURE_REASONS = ['flood', 'landslide', 'debris', 'damage', 'other'] as const;
export type ClosureReason = (typeof CLOSURE_REASONS)[number];

/** The part of a road between two junctions. `lat` and `lng` are the selected point on it. */
export interface RoadSection extends Coordinates {
  roadName: string | null;
  isOneWay: boolean;
  geometry: RouteGeometry;
}

export interface LocatedRoadSection extends RoadSection {
  village: VillageName | null;
}

export interface RoadSectionLookup {
  section: LocatedRoadSection | null;
}

/** No route passes `lat` and `lng`. A house on the section is still reached from its own side. */
export interface RoadClosure extends LocatedRoadSection {
  id: string;
  reason: ClosureReason;
  closedUntil: Timestamp;
}

export interface CloseRoadRequest extends Coordinates {
  reason: ClosureReason;
  closedUntil: Timestamp;
}

export const closeRoadSchema = Joi.object<CloseRoadRequest, true>({
  lat: latSchema,
  lng: lngSchema,
  reason: Joi.string()
    .valid(...CLOSURE_REASONS)
    .optional()
    .default('other'),
  closedUntil: timestampSchema,
});
