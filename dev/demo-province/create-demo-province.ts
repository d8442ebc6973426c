import { buildProvinceData } from '@dispatch/server/province/import/build-province-data';
import type { VillageBoundary } from '@dispatch/server/province/import/build-villages';
import type { OsmNode, OsmTags, OsmWay } from '@dispatch/server/province/import/osm-data';
import { createProvince, type Province } from '@dispatch/server/province/province';
import type { ProvinceData } from '@dispatch/server/province/province-data';
import seedrandom from 'seedrandom';
import { ISLETS, LAKE, RIVERS, SHORELINES } from './demo-geography';
import { createRoadLines } from './demo-roads';
import {
  AMENITIES,
  CAPITAL_NAME,
  MUNICIPALITIES,
  type Municipality,
  TOWN_AMENITIES,
} from './demo-settlements';
import {
  clipToVoronoiCell,
  createWindingLine,
  parsePoints,
  type Point,
  roughenLine,
  unprojectPoint,
} from './plane';
import { createRoadWays } from './road-ways';

const ROAD_SEED = 'demo roads';

type Shorelines = Record<Municipality['landmass'], Point[]>;

function createNode(point: Point, tags?: OsmTags): OsmNode {
  return { point: unprojectPoint(point), tags };
}

function createShoreline(controlPoints: string): Point[] {
  const points = parsePoints(controlPoints);
  return roughenLine([...points, ...points.slice(0, 1)], 0.07, 0.45, seedrandom(controlPoints));
}

function createBoundaries(shorelines: Shorelines): VillageBoundary[] {
  const sites = MUNICIPALITIES.flatMap(({ name: municipality, landmass, villages }) =>
    Object.entries(villages).map(([name, center]) => ({ name, municipality, landmass, center })),
  );
  return sites.map(({ name, municipality, landmass, center }, index) => {
    const centers = sites.filter((site) => site.landmass === landmass).map((site) => site.center);
    const ring = clipToVoronoiCell(shorelines[landmass], center, centers).map(unprojectPoint);
    const code = `D${String(index + 1).padStart(3, '0')}`;
    return { code, name, municipality, polygons: [[ring]] };
  });
}

function createTownNodes(name: string, [x, y]: Point): OsmNode[] {
  return [
    createNode([x, y], { place: name === CAPITAL_NAME ? 'city' : 'town', name }),
    ...TOWN_AMENITIES.map(([amenity, nameSuffix, [offsetX, offsetY]]) =>
      createNode([x + offsetX, y + offsetY], { amenity, name: `${name} ${nameSuffix}` }),
    ),
  ];
}

function createVillageNodes(name: string, [x, y]: Point): OsmNode[] {
  return [
    createNode([x, y], { place: 'village', name }),
    createNode([x + 0.08, y - 0.1], { amenity: 'school', name: `${name} Elementary School` }),
  ];
}

function createNamedNodes(): OsmNode[] {
  return [
    ...AMENITIES.map(([amenity, name, point]) => createNode(point, { amenity, name })),
    ...MUNICIPALITIES.flatMap((municipality) =>
      Object.entries(municipality.villages).flatMap(([name, center], index) =>
        index === 0 ? createTownNodes(municipality.name, center) : createVillageNodes(name, center),
      ),
    ),
  ];
}

function createWaterWays(): OsmWay[] {
  const rivers = Object.entries(RIVERS).map(([name, controlPoints]) => {
    const points = createWindingLine(parsePoints(controlPoints), 0.7, seedrandom(name));
    return { tags: { waterway: 'river', name }, nodes: points.map((point) => createNode(point)) };
  });
  const lakeNodes = createShoreline(LAKE)
    .slice(1)
    .map((point) => createNode(point));
  return [
    ...rivers,
    { tags: { natural: 'water' }, nodes: [...lakeNodes, ...lakeNodes.slice(0, 1)] },
  ];
}

/** Generates the same fictional province on every call, through the importer's build code. */
export function createDemoProvinceData(): ProvinceData {
  const shorelines: Shorelines = {
    mainland: createShoreline(SHORELINES.mainland),
    islandWithRoads: createShoreline(SHORELINES.islandWithRoads),
    islandWithoutRoads: createShoreline(SHORELINES.islandWithoutRoads),
  };
  const rings = [...Object.values(shorelines), ...ISLETS.map(createShoreline)];
  const land = rings.map((ring) => [ring.map(unprojectPoint)]);
  const roadWays = createRoadWays(createRoadLines(seedrandom(ROAD_SEED)), land);
  return buildProvinceData({
    name: 'Demo Province',
    attribution: 'Fictional map',
    osm: { namedNodes: createNamedNodes(), ways: [...roadWays, ...createWaterWays()] },
    boundaries: createBoundaries(shorelines),
    land,
  });
}

export function createDemoProvince(): Province {
  return createProvince(createDemoProvinceData());
}
