import Joi from 'joi';
import type { Coordinates, LngLat } from '../domain/coordinates';
import { UNIT_KINDS, type UnitKind } from '../domain/incident-type';
import { createTextSchema, idSchema, latSchema, lngSchema, MAX_NAME_LENGTH } from './fields';

export const MAX_UNIT_NAME_LENGTH = 40;
export const MAX_PLATE_LENGTH = 20;
const MAX_CREW_SIZE = 50;

export interface StationRequest extends Coordinates {
  name: string;
}

export const stationSchema = Joi.object<StationRequest, true>({
  name: createTextSchema(MAX_NAME_LENGTH),
  lat: latSchema,
  lng: lngSchema,
});

export interface UnitRequest {
  name: string;
  kind: UnitKind;
  plate: string;
  stationId: string;
  /** Responders. One who belongs to another unit leaves it. Empty for a radio-only unit. */
  crewUserIds: string[];
}

export const unitSchema = Joi.object<UnitRequest, true>({
  name: createTextSchema(MAX_UNIT_NAME_LENGTH),
  kind: Joi.string().valid(...UNIT_KINDS),
  plate: createTextSchema(MAX_PLATE_LENGTH),
  stationId: idSchema,
  crewUserIds: Joi.array()
    .max(MAX_CREW_SIZE)
    .items(idSchema.optional())
    .unique()
    .optional()
    .default([]),
});

export interface DutyRequest {
  isOnDuty: boolean;
}

export const dutySchema = Joi.object<DutyRequest, true>({ isOnDuty: Joi.boolean() });

/** Where a unit has been in the last 24 h, oldest first. */
export interface UnitTrail {
  /** One line for each period of uninterrupted fixes. */
  lines: LngLat[][];
}
