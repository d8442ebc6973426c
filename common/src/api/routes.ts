import Joi from 'joi';
import type { LngLat } from '../domain/coordinates';
import type { EtaSource } from '../domain/eta';
import { latSchema, lngSchema } from './fields';

export interface TravelEstimate {
  distanceM: number;
  etaMinutes: number;
  etaSource: EtaSource;
  /** False when no road connects the two ends. A computed `etaMinutes` is then a minimum. */
  hasRoadRoute: boolean;
}

export interface RouteGeometry {
  type: 'LineString';
  coordinates: LngLat[];
}

export interface Route extends TravelEstimate {
  /** Null when `hasRoadRoute` is false. */
  geometry: RouteGeometry | null;
}

export interface RouteQuery {
  originLat: number;
  originLng: number;
  destinationLat: number;
  destinationLng: number;
}

export const routeQuerySchema = Joi.object<RouteQuery, true>({
  originLat: latSchema,
  originLng: lngSchema,
  destinationLat: latSchema,
  destinationLng: lngSchema,
});
