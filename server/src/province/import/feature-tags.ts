import type { PlaceKind } from '@dispatch/common/api/places';
import type { OsmTags } from './osm-data';
import { getRoadClass } from './road-tags';

/** The first matching rule applies. */
const PLACE_RULES: [key: string, values: RegExp, kind: PlaceKind][] = [
  ['place', /^city$/, 'city'],
  ['place', /^town$/, 'town'],
  ['place', /^(village|suburb|quarter)$/, 'settlement'],
  ['place', /^(hamlet|neighbourhood)$/, 'neighbourhood'],
  ['place', /^(island|islet)$/, 'island'],
  ['amenity', /^hospital$/, 'hospital'],
  ['amenity', /^(clinic|doctors|health_post)$/, 'clinic'],
  ['amenity', /^fire_station$/, 'fire_station'],
  ['amenity', /^police$/, 'police'],
  ['healthcare', /^hospital$/, 'hospital'],
  ['healthcare', /^(clinic|centre|doctor|birthing_centre)$/, 'clinic'],
];
const LANDMARK_KEYS = ['amenity', 'healthcare', 'tourism', 'leisure', 'historic', 'shop', 'office'];

export function getPlaceKind(tags: OsmTags): PlaceKind | null {
  if (!tags.name) return null;
  const rule = PLACE_RULES.find(([key, values]) => values.test(tags[key] ?? ''));
  if (rule) return rule[2];
  return LANDMARK_KEYS.some((key) => tags[key]) ? 'landmark' : null;
}

export function isRiver({ waterway }: OsmTags): boolean {
  return waterway === 'river' || waterway === 'stream' || waterway === 'canal';
}

export function isLake(tags: OsmTags): boolean {
  return tags.natural === 'water';
}

export function isImportedWay(tags: OsmTags): boolean {
  return Boolean(getRoadClass(tags) ?? getPlaceKind(tags)) || isRiver(tags) || isLake(tags);
}
