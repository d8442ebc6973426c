import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Province } from '../province';
import { createGroundLayers, SOURCE_ID } from './ground-layers';
import { createLabelLayers } from './label-layers';
import { MAP_COLORS, type MapTheme } from './map-colors';
import { MAX_TILE_ZOOM } from './tile-set';

/** MapLibre Native resolves no relative URL, so each one starts with `publicUrl`. */
export function createMapStyle(
  province: Province,
  theme: MapTheme,
  publicUrl: string,
): StyleSpecification {
  const mapUrl = `${publicUrl.replace(/\/$/, '')}/map`;
  const { version, bounds } = province.getTileSet();
  const colors = MAP_COLORS[theme];
  return {
    version: 8,
    name: `${province.name} (${theme})`,
    glyphs: `${mapUrl}/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [`${mapUrl}/tiles/${version}/{z}/{x}/{y}.pbf`],
        maxzoom: MAX_TILE_ZOOM,
        bounds,
        attribution: province.attribution,
      },
    },
    layers: [...createGroundLayers(colors), ...createLabelLayers(colors)],
  };
}
