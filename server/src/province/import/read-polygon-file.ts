import type { LngLat } from '@dispatch/common/domain/coordinates';
import Joi from 'joi';
import { readJsonFile } from '../file-errors';
import { getPolygonAreaM2 } from '../geometry/polygons';
import { roundLngLat } from '../geometry/segments';
import type { PolygonRings } from '../province-data';

/** A smaller polygon is a digitizing artefact. */
const MIN_POLYGON_AREA_M2 = 1;

export interface PolygonFeature {
  /** Identifies the feature in error messages. */
  label: string;
  properties: Record<string, unknown>;
  polygons: PolygonRings[];
}

interface InputFeature {
  properties?: Record<string, unknown> | null;
  geometry:
    | { type: 'Polygon'; coordinates: PolygonRings }
    | { type: 'MultiPolygon'; coordinates: PolygonRings[] };
}

const positionSchema = Joi.array().items(Joi.number().unsafe().optional()).min(2);
const ringsSchema = Joi.array().items(Joi.array().items(positionSchema.optional()).optional());

const featureSchema = Joi.object<InputFeature>({
  properties: Joi.object().allow(null).optional(),
  geometry: Joi.object({
    type: Joi.valid('Polygon', 'MultiPolygon'),
    coordinates: Joi.when('type', {
      is: 'Polygon',
      then: ringsSchema,
      otherwise: Joi.array().items(ringsSchema.optional()),
    }),
  }),
});

const collectionSchema = Joi.object<{ type: string; features: InputFeature[] }>({
  type: Joi.valid('FeatureCollection').error(
    new Error('the file is not a GeoJSON FeatureCollection'),
  ),
  features: Joi.array().items(featureSchema.optional()).min(1),
}).prefs({ presence: 'required', allowUnknown: true });

/** Drops altitudes, and closes the ring if its last position is not its first. */
function normalizeRing(ring: LngLat[], label: string): LngLat[] {
  const invalidPosition = ring.find(([lng, lat]) => Math.abs(lng) > 180 || Math.abs(lat) > 90);
  if (invalidPosition) {
    throw new Error(
      `${label} has position [${invalidPosition.join(', ')}], which is projected or has its axes ` +
        'swapped; export the file as [longitude, latitude] in WGS 84 (EPSG:4326)',
    );
  }
  const points = ring.map(roundLngLat);
  return String(points[0]) === String(points.at(-1)) ? points : [...points, ...points.slice(0, 1)];
}

export async function readPolygonFile(path: string): Promise<PolygonFeature[]> {
  const { error, value } = collectionSchema.validate(await readJsonFile(path));
  if (error) throw error;
  return value.features.map(({ properties, geometry }, index) => {
    const label = `features[${index}]`;
    const polygons = (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
      .map((rings) => rings.map((ring) => normalizeRing(ring, label)))
      .filter((rings) => getPolygonAreaM2(rings) >= MIN_POLYGON_AREA_M2);
    if (polygons.length === 0) throw new Error(`${label} has a geometry without area`);
    return { label, properties: properties ?? {}, polygons };
  });
}
