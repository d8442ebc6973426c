import Joi from 'joi';
import type { Coordinates } from '../domain/coordinates';
import { createTextSchema, MAX_NAME_LENGTH } from './fields';
import type { TravelEstimate } from './routes';

/** From the largest to the smallest. */
export const SETTLEMENT_KINDS = ['city', 'town', 'settlement', 'neighbourhood'] as const;

export const FACILITY_KINDS = ['hospital', 'clinic', 'fire_station', 'police'] as const;
export type FacilityKind = (typeof FACILITY_KINDS)[number];

/** In the order in which equally good search results are listed. */
export const PLACE_KINDS = [
  'village',
  ...SETTLEMENT_KINDS,
  'island',
  ...FACILITY_KINDS,
  'landmark',
  'street',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place extends Coordinates {
  /** Unique in one import. A stored reference keeps the name and coordinates instead. */
  id: string;
  kind: PlaceKind;
  name: string;
  villageName: string;
  municipality: string;
}

export interface Facility extends Place {
  kind: FacilityKind;
}

export interface RankedHospital {
  hospital: Facility;
  estimate: TravelEstimate;
}

export interface PlaceQuery {
  query: string;
}

export const placeQuerySchema = Joi.object<PlaceQuery, true>({
  query: createTextSchema(MAX_NAME_LENGTH),
});
