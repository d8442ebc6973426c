import { type LngLat, toCoordinates } from '@dispatch/common/domain/coordinates';
import { createAreaIndex } from '../geometry/area-index';
import { findInteriorPoint, getPolygonBounds } from '../geometry/polygons';
import { roundLngLat } from '../geometry/segments';
import type { MappedPlace, PolygonRings, ProvinceData } from '../province-data';
import { buildRoads } from './build-roads';
import { buildVillages, type VillageBoundary } from './build-villages';
import { getPlaceKind, isLake, isRiver } from './feature-tags';
import type { OsmData, OsmNode, OsmWay } from './osm-data';

export interface ProvinceSources {
  name: string;
  attribution: string;
  osm: OsmData;
  boundaries: VillageBoundary[];
  land: PolygonRings[];
}

function listPoints(way: OsmWay): LngLat[] {
  return way.nodes.map((node) => node.point);
}

function createCenterNode(way: OsmWay): OsmNode {
  const [west, south, east, north] = getPolygonBounds([[listPoints(way)]]);
  return { point: roundLngLat([(west + east) / 2, (south + north) / 2]), tags: way.tags };
}

function buildPlaces({ namedNodes, ways }: OsmData): MappedPlace[] {
  const centerNodes = ways.filter((way) => getPlaceKind(way.tags)).map(createCenterNode);
  return [...namedNodes, ...centerNodes].flatMap(({ point, tags = {} }) => {
    const kind = getPlaceKind(tags);
    return kind && tags.name ? { kind, name: tags.name, ...toCoordinates(point) } : [];
  });
}

/** Villages are land too, so each village polygon that `land` omits is added. */
function buildLand({ land, boundaries }: ProvinceSources): PolygonRings[] {
  const villagePolygons = boundaries.flatMap((boundary) => boundary.polygons);
  if (land.length === 0) return villagePolygons;
  const landIndex = createAreaIndex(land.map((rings) => ({ polygons: [rings] })));
  const omittedPolygons = villagePolygons.filter(
    (rings) => landIndex.listContaining(findInteriorPoint([rings])).length === 0,
  );
  return [...land, ...omittedPolygons];
}

export function buildProvinceData(sources: ProvinceSources): ProvinceData {
  const { name, attribution, osm, boundaries } = sources;
  const places = buildPlaces(osm);
  return {
    name,
    attribution,
    villages: buildVillages(boundaries, places),
    land: buildLand(sources),
    lakes: osm.ways
      .filter(({ tags, nodes }) => isLake(tags) && nodes[0] === nodes.at(-1))
      .map((way) => [listPoints(way)]),
    rivers: osm.ways
      .filter(({ tags }) => isRiver(tags))
      .map((way) => ({
        name: way.tags.name ?? null,
        isStream: way.tags.waterway !== 'river',
        coordinates: listPoints(way),
      })),
    roads: buildRoads(osm.ways),
    places,
  };
}
