import { createTextSchema, MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import { formatVillageName } from '@dispatch/common/api/province';
import type { VillageBoundary } from './build-villages';
import { type PolygonFeature, readPolygonFile } from './read-polygon-file';

export interface VillagePropertyNames {
  codeProperty: string;
  nameProperty: string;
  municipalityProperty: string;
}

export const DEFAULT_PROPERTY_NAMES: VillagePropertyNames = {
  codeProperty: 'code',
  nameProperty: 'name',
  municipalityProperty: 'municipality',
};

const propertySchema = createTextSchema(MAX_NAME_LENGTH).required();

function readProperty({ label, properties }: PolygonFeature, name: string, option: string): string {
  const rawValue = properties[name];
  if (rawValue === undefined) {
    const availableNames = Object.keys(properties).join(', ') || 'none';
    throw new Error(
      `${label} has no property "${name}"; set ${option} to one of its properties (${availableNames})`,
    );
  }
  const text = typeof rawValue === 'number' ? String(rawValue) : rawValue;
  const { error, value } = propertySchema.validate(text);
  if (error) {
    throw new Error(
      `property "${name}" of ${label} must be text of 1 to ${MAX_NAME_LENGTH} characters, ` +
        `but is ${JSON.stringify(rawValue)}`,
    );
  }
  return value.replace(/\s+/g, ' ');
}

export async function readVillagesFile(
  path: string,
  { codeProperty, nameProperty, municipalityProperty }: VillagePropertyNames,
): Promise<VillageBoundary[]> {
  const boundariesByCode = new Map<string, VillageBoundary>();
  for (const feature of await readPolygonFile(path)) {
    const boundary: VillageBoundary = {
      code: readProperty(feature, codeProperty, '--code-property'),
      name: readProperty(feature, nameProperty, '--name-property'),
      municipality: readProperty(feature, municipalityProperty, '--municipality-property'),
      polygons: feature.polygons,
    };
    const duplicate = boundariesByCode.get(boundary.code);
    if (duplicate) {
      throw new Error(
        `duplicate code "${boundary.code}": ${feature.label} (${formatVillageName(boundary)}) ` +
          `has the same "${codeProperty}" as ${formatVillageName(duplicate)}`,
      );
    }
    boundariesByCode.set(boundary.code, boundary);
  }
  return [...boundariesByCode.values()];
}
