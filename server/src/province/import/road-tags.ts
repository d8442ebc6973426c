import type { RoadClass } from '../province-data';
import type { OsmTags } from './osm-data';

const ROAD_CLASSES_BY_HIGHWAY = new Map<string | undefined, RoadClass>([
  ['motorway', 'motorway'],
  ['trunk', 'trunk'],
  ['primary', 'primary'],
  ['secondary', 'secondary'],
  ['tertiary', 'tertiary'],
  ['unclassified', 'unclassified'],
  ['residential', 'residential'],
  ['road', 'service'],
  ['living_street', 'service'],
  ['service', 'service'],
  ['track', 'track'],
]);

/** From the most specific key to the most general. */
const ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const OPEN_ACCESS_VALUES = ['yes', 'designated', 'permissive', 'official', 'unknown'];

/** Gates and booms are absent, because they open for an emergency vehicle. */
const FIXED_BARRIERS = [
  'block',
  'bollard',
  'cycle_barrier',
  'debris',
  'ditch',
  'fence',
  'jersey_barrier',
  'kissing_gate',
  'motorcycle_barrier',
  'stile',
  'turnstile',
  'wall',
];

/** Access for an emergency vehicle, or null when the tags do not state it. */
export function getAccess(tags: OsmTags): 'open' | 'restricted' | 'forbidden' | null {
  if (tags.emergency === 'yes' || tags.emergency === 'designated') return 'open';
  const value = ACCESS_KEYS.map((key) => tags[key]).find(Boolean);
  if (!value) return null;
  if (value === 'no') return 'forbidden';
  return OPEN_ACCESS_VALUES.includes(value) ? 'open' : 'restricted';
}

/** Returns null for a way that an emergency vehicle cannot drive on. */
export function getRoadClass(tags: OsmTags): RoadClass | null {
  const roadClass = ROAD_CLASSES_BY_HIGHWAY.get(tags.highway?.replace(/_link$/, ''));
  if (!roadClass || tags.area === 'yes' || tags.smoothness === 'impassable') return null;
  return getAccess(tags) === 'forbidden' ? null : roadClass;
}

export function getDirection(tags: OsmTags): 'both' | 'forward' | 'backward' {
  const oneway = tags['oneway:emergency'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway;
  if (oneway === '-1' || oneway === 'reverse') return 'backward';
  if (oneway) return ['yes', 'true', '1'].includes(oneway) ? 'forward' : 'both';
  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  return isRoundabout || tags.highway === 'motorway' ? 'forward' : 'both';
}

export function isImpassableBarrier(tags: OsmTags | undefined): boolean {
  if (!tags?.barrier) return false;
  const access = getAccess(tags);
  return access ? access === 'forbidden' : FIXED_BARRIERS.includes(tags.barrier);
}
