/** Lucide icons that `npm run generate:map-icons` renders to PNG files for symbol layers. */
export const MAP_ICON_NAMES = [
  'ambulance',
  'cloud-rain-wind',
  'flame',
  'heart-pulse',
  'hospital',
  'life-buoy',
  'minus',
  'navigation-2',
  'ship',
  'siren',
  'truck',
  'warehouse',
] as const;
export type MapIconName = (typeof MAP_ICON_NAMES)[number];

export const MAP_ICON_SIZE_PX = 60;
