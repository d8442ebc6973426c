import { MAP_FONT_STACK } from '@dispatch/common/api/province';
import type { PlaceKind } from '@dispatch/common/api/places';
import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAJOR_ROAD_CLASSES, matchProperty, SOURCE_ID } from './ground-layers';
import type { MapColors } from './map-colors';

/** Text grows by `TEXT_GROWTH_PX` over this many zoom levels after a label appears. */
const TEXT_GROWTH_ZOOM_RANGE = 4;
const TEXT_GROWTH_PX = 2;

interface Label {
  id: string;
  sourceLayer: 'rivers' | 'roads' | 'places';
  filter: ExpressionSpecification;
  zoomRange: [min: number, max: number];
  sizePx: number;
  color: keyof MapColors;
}

function selectPlaces(...kinds: PlaceKind[]): Pick<Label, 'id' | 'sourceLayer' | 'filter'> {
  return { id: kinds.join('-'), sourceLayer: 'places', filter: matchProperty('kind', kinds) };
}

const isMajorRoad = matchProperty('roadClass', MAJOR_ROAD_CLASSES);

/** Where two labels collide, the later one in this list is shown. */
const LABELS: Label[] = [
  { ...selectPlaces('landmark'), zoomRange: [16, 24], sizePx: 10, color: 'label' },
  {
    id: 'river',
    sourceLayer: 'rivers',
    filter: ['has', 'name'],
    zoomRange: [13.5, 24],
    sizePx: 10.5,
    color: 'waterLabel',
  },
  { ...selectPlaces('neighbourhood'), zoomRange: [15, 24], sizePx: 11, color: 'label' },
  {
    id: 'minor-road',
    sourceLayer: 'roads',
    filter: ['!', isMajorRoad],
    zoomRange: [14.5, 24],
    sizePx: 10.5,
    color: 'label',
  },
  {
    id: 'major-road',
    sourceLayer: 'roads',
    filter: isMajorRoad,
    zoomRange: [14, 24],
    sizePx: 10.5,
    color: 'label',
  },
  {
    ...selectPlaces('clinic', 'fire_station', 'police'),
    zoomRange: [15.5, 24],
    sizePx: 10.5,
    color: 'label',
  },
  { ...selectPlaces('island'), zoomRange: [9, 13], sizePx: 10.5, color: 'waterLabel' },
  { ...selectPlaces('village', 'settlement'), zoomRange: [11, 17], sizePx: 11, color: 'label' },
  { ...selectPlaces('hospital'), zoomRange: [13, 24], sizePx: 10.5, color: 'hospitalLabel' },
  { ...selectPlaces('town'), zoomRange: [8, 15], sizePx: 11, color: 'townLabel' },
  { ...selectPlaces('city'), zoomRange: [5, 15], sizePx: 12, color: 'townLabel' },
];

export function createLabelLayers(colors: MapColors): SymbolLayerSpecification[] {
  return LABELS.map(
    ({ id, sourceLayer, filter, zoomRange: [minzoom, maxzoom], sizePx, color }) => ({
      id: `base-${id}-labels`,
      type: 'symbol',
      source: SOURCE_ID,
      'source-layer': sourceLayer,
      filter,
      minzoom,
      maxzoom,
      layout: {
        'symbol-placement': sourceLayer === 'places' ? 'point' : 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONT_STACK],
        'text-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          minzoom,
          sizePx,
          minzoom + TEXT_GROWTH_ZOOM_RANGE,
          sizePx + TEXT_GROWTH_PX,
        ],
        'text-max-width': 8,
        'text-max-angle': 30,
        'text-padding': sourceLayer === 'places' ? 8 : 2,
      },
      paint: {
        'text-color': colors[color],
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.25,
      },
    }),
  );
}
