import { type Coordinates, type LngLat, toLngLat } from '@dispatch/common/domain/coordinates';
import type { Theme, Tone } from '../../ui/tokens';
import { MAP_ICON_SIZE_PX, type MapIconName } from './map-icon-names';
import type { MapOverlay } from './map-view-props';

export interface MapMarker extends Coordinates {
  id: string;
  tone: Tone;
  /** Without an icon the marker is a dot, as for the user's own position. */
  icon?: MapIconName;
  hasHalo?: boolean;
  /** For a landmark, which must not compete with incidents and units. */
  isSmall?: boolean;
}

const MARKER_RADIUS = 17;
const DOT_RADIUS = 8;
const ICON_SIZE = 20;
const SMALL_MARKER_SCALE = 0.65;

/** A layer's icons are above all of its circles, so the last marker has layers of its own. */
function createMarkerLayers(
  source: string,
  isTop: boolean,
  strokeColor: string,
): MapOverlay['layers'] {
  const layerPrefix = isTop ? `${source}-top` : source;
  return [
    {
      id: `${layerPrefix}-circle`,
      source,
      type: 'circle',
      filter: ['==', ['get', 'isTop'], isTop],
      // Without a sort key, the order of `markers` holds only within one tile.
      layout: { 'circle-sort-key': ['get', 'index'] },
      paint: {
        'circle-radius': ['*', ['get', 'scale'], ['get', 'radius']],
        'circle-color': ['get', 'color'],
        'circle-stroke-width': ['*', ['get', 'scale'], 3],
        'circle-stroke-color': strokeColor,
      },
    },
    {
      id: `${layerPrefix}-icon`,
      source,
      type: 'symbol',
      filter: ['all', ['==', ['get', 'isTop'], isTop], ['!=', ['get', 'image'], '']],
      layout: {
        'icon-image': ['get', 'image'],
        'icon-size': ['*', ['get', 'scale'], ICON_SIZE / MAP_ICON_SIZE_PX],
        'icon-allow-overlap': true,
        'icon-padding': 10,
      },
    },
  ];
}

export function createMarkerOverlay(
  id: string,
  markers: MapMarker[],
  { colors, scheme }: Theme,
): MapOverlay {
  return {
    id,
    isPressable: true,
    data: {
      type: 'FeatureCollection',
      features: markers.map((marker, index) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: toLngLat(marker) },
        properties: {
          markerId: marker.id,
          color: colors[marker.tone],
          radius: marker.icon ? MARKER_RADIUS : DOT_RADIUS,
          scale: marker.isSmall ? SMALL_MARKER_SCALE : 1,
          image: marker.icon ? `${marker.icon}-${scheme}` : '',
          hasHalo: marker.hasHalo ?? false,
          index,
          isTop: index === markers.length - 1,
        },
      })),
    },
    layers: [
      {
        id: `${id}-halo`,
        source: id,
        type: 'circle',
        filter: ['==', ['get', 'hasHalo'], true],
        paint: { 'circle-radius': 30, 'circle-color': ['get', 'color'], 'circle-opacity': 0.2 },
      },
      ...createMarkerLayers(id, false, colors.onFill),
      ...createMarkerLayers(id, true, colors.onFill),
    ],
  };
}

export function createRouteOverlay(coordinates: LngLat[], { colors }: Theme): MapOverlay {
  const layer = {
    source: 'route',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  return {
    id: 'route',
    data: {
      type: 'FeatureCollection',
      features:
        coordinates.length < 2
          ? []
          : [{ type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } }],
    },
    layers: [
      { ...layer, id: 'route-casing', paint: { 'line-color': colors.onFill, 'line-width': 9 } },
      { ...layer, id: 'route-line', paint: { 'line-color': colors.progress, 'line-width': 5.5 } },
    ],
  };
}
