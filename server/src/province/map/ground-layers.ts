import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { RoadClass } from '../province-data';
import type { MapColors } from './map-colors';

export const SOURCE_ID = 'province';
export const MAJOR_ROAD_CLASSES: RoadClass[] = ['motorway', 'trunk', 'primary', 'secondary'];

/** Line widths in pixels by zoom. `casing` is added to the others for the outline. */
const ROAD_WIDTHS = [
  { zoom: 7, major: 1, rural: 0.6, residential: 0.2, other: 0.2, casing: 1.4 },
  { zoom: 12, major: 3, rural: 1.8, residential: 0.8, other: 0.4, casing: 1.4 },
  { zoom: 14, major: 5.5, rural: 4, residential: 2.6, other: 1.4, casing: 1.6 },
  { zoom: 18, major: 30, rural: 23, residential: 18, other: 10, casing: 2.5 },
];

export function matchProperty(property: string, values: string[]): ExpressionSpecification {
  return ['match', ['get', property], values, true, false];
}

function getRoadWidth(isCasing: boolean): ExpressionSpecification {
  const stops = ROAD_WIDTHS.flatMap(({ zoom, major, rural, residential, other, casing }) => {
    const extra = isCasing ? casing : 0;
    const width: ExpressionSpecification = [
      'match',
      ['get', 'roadClass'],
      MAJOR_ROAD_CLASSES,
      major + extra,
      ['tertiary', 'unclassified'],
      rural + extra,
      'residential',
      residential + extra,
      other + extra,
    ];
    return [zoom, width];
  });
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}

function createLineLayer(
  id: string,
  sourceLayer: string,
  color: string,
  width: number | ExpressionSpecification,
): LineLayerSpecification {
  return {
    id: `base-${id}`,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': sourceLayer,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function createFillLayer(sourceLayer: string, color: string): LayerSpecification {
  return {
    id: `base-${sourceLayer}`,
    type: 'fill',
    source: SOURCE_ID,
    'source-layer': sourceLayer,
    paint: { 'fill-color': color },
  };
}

export function createGroundLayers(colors: MapColors): LayerSpecification[] {
  const isMajor = matchProperty('roadClass', MAJOR_ROAD_CLASSES);
  const isMinor: ExpressionSpecification = ['!', isMajor];
  const riverWidth: ExpressionSpecification = [
    'interpolate',
    ['exponential', 1.7],
    ['zoom'],
    9,
    0.8,
    18,
    ['case', ['==', ['get', 'isStream'], true], 10, 70],
  ];
  const roadLayers = [
    { id: 'minor-road-casings', filter: isMinor, color: colors.minorRoadCasing, isCasing: true },
    { id: 'major-road-casings', filter: isMajor, color: colors.majorRoadCasing, isCasing: true },
    { id: 'minor-roads', filter: isMinor, color: colors.minorRoad, isCasing: false },
    { id: 'major-roads', filter: isMajor, color: colors.majorRoad, isCasing: false },
  ];
  return [
    { id: 'base-sea', type: 'background', paint: { 'background-color': colors.sea } },
    createFillLayer('land', colors.land),
    // Adjacent polygons are simplified separately; the outline covers the gaps between them.
    createLineLayer('land-outline', 'land', colors.land, 1),
    createLineLayer('rivers', 'rivers', colors.sea, riverWidth),
    createFillLayer('lakes', colors.sea),
    ...roadLayers.map(({ id, filter, color, isCasing }) => ({
      ...createLineLayer(id, 'roads', color, getRoadWidth(isCasing)),
      filter,
    })),
  ];
}
