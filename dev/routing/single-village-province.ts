import { getPolygonBounds } from '@dispatch/server/province/geometry/polygons';
import { buildProvinceData } from '@dispatch/server/province/import/build-province-data';
import type { OsmData } from '@dispatch/server/province/import/osm-data';
import type { PolygonRings, ProvinceData } from '@dispatch/server/province/province-data';

const MARGIN_DEGREES = 0.1;

/** For an extract without boundaries: one rectangular village, all land, around its ways. */
export function buildSingleVillageProvince(osm: OsmData): ProvinceData {
  const lines = osm.ways.map((way) => way.nodes.map((node) => node.point));
  const [west, south, east, north] = getPolygonBounds([lines]);
  const rectangle: PolygonRings = [
    [
      [west - MARGIN_DEGREES, south - MARGIN_DEGREES],
      [east + MARGIN_DEGREES, south - MARGIN_DEGREES],
      [east + MARGIN_DEGREES, north + MARGIN_DEGREES],
      [west - MARGIN_DEGREES, north + MARGIN_DEGREES],
      [west - MARGIN_DEGREES, south - MARGIN_DEGREES],
    ],
  ];
  const boundary = { code: '1', name: 'Village', municipality: 'Town', polygons: [rectangle] };
  return buildProvinceData({
    name: 'Extract',
    attribution: '',
    osm,
    boundaries: [boundary],
    land: [],
  });
}
