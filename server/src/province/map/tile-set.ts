import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Bounds } from '@dispatch/common/domain/coordinates';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import vtPbf from 'vt-pbf';
import { getPolygonBounds } from '../geometry/polygons';
import type { ProvinceData } from '../province-data';
import { buildTileLayers } from './tile-layers';

/** The map scales these tiles for higher zooms; one unit of their extent is 0.6 m. */
export const MAX_TILE_ZOOM = 14;
const TILE_EXTENT = 4096;
const MAX_CACHE_SIZE_BYTES = 16 * 1024 * 1024;

export interface TileSet {
  /** Changes whenever the content of a tile does. */
  version: string;
  bounds: Bounds;
  /** Returns a gzip-compressed vector tile, or null where there is only sea. */
  getTile(zoom: number, x: number, y: number): Buffer | null;
}

export function createTileSet(data: ProvinceData): TileSet {
  const layers = buildTileLayers(data);
  const options = { maxZoom: MAX_TILE_ZOOM, extent: TILE_EXTENT, tolerance: 4, buffer: 96 };
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, options),
  }));
  const cache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: (tile) => tile.length,
  });

  function encodeTile(zoom: number, x: number, y: number): Buffer | null {
    const tileLayers: Record<string, LegacyTile> = {};
    for (const { name, index } of indexes) {
      const allFeatures = index.getTile(zoom, x, y)?.features ?? [];
      const features = allFeatures.filter(({ tags }) => Number(tags?.minZoom) <= zoom);
      if (features.length > 0) tileLayers[name] = { features };
    }
    if (Object.keys(tileLayers).length === 0) return null;
    return gzipSync(vtPbf.fromGeojsonVt(tileLayers, { version: 2, extent: TILE_EXTENT }));
  }

  const hash = createHash('sha256').update(JSON.stringify({ layers, options }));
  return {
    version: hash.digest('hex').slice(0, 12),
    bounds: getPolygonBounds(data.land),
    getTile(zoom, x, y) {
      const key = `${zoom}/${x}/${y}`;
      const tile = cache.get(key) ?? encodeTile(zoom, x, y);
      if (tile) cache.set(key, tile);
      return tile;
    },
  };
}
