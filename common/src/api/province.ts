import Joi from 'joi';
import type { Bounds, Coordinates } from '../domain/coordinates';
import { latSchema, lngSchema } from './fields';

/** The map has one font, because each further one is another download on a slow connection. */
export const MAP_FONT_STACK = 'Inter SemiBold';

export interface VillageName {
  code: string;
  name: string;
  municipality: string;
}

/** `lat` and `lng` are the centroid: the mapped settlement, otherwise a point inside the boundary. */
export interface Village extends VillageName, Coordinates {}

export interface VillageLookup {
  village: Village | null;
}

export interface ProvinceSummary {
  name: string;
  bounds: Bounds;
  /** Hermes mishandles named time zones on iOS, so the app formats times with a fixed offset. */
  utcOffsetMinutes: number;
  attribution: string;
}

export const coordinatesSchema = Joi.object<Coordinates, true>({ lat: latSchema, lng: lngSchema });

/** Village names repeat across municipalities, so one never appears alone. */
export function formatVillageName({ name, municipality }: VillageName): string {
  return `${name}, ${municipality}`;
}
