import { listAdjacentPairs } from '@dispatch/server/province/geometry/segments';
import { MAIN_ROADS } from './demo-geography';
import {
  CAPITAL_DISTRICTS,
  type District,
  MUNICIPALITIES,
  TOWN_STREET_NAMES,
} from './demo-settlements';
import {
  createWindingLine,
  findNearestPoint,
  getAngle,
  getDistanceKm,
  movePoint,
  parsePoints,
  type Point,
  type Random,
  roughenLine,
  smoothLine,
} from './plane';

const BLOCK_SIZE_KM = 0.11;
const MAX_JOIN_DISTANCE_KM = 0.5;
const CAPITAL_RADIUS_KM = 3.5;
/** Lanes stay this far outside a district's grid. */
const DISTRICT_CLEARANCE_BLOCKS = 0.8;

export interface RoadLine {
  highway: string;
  name?: string;
  points: Point[];
}

function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

function createStreetGrid(district: District, random: Random): RoadLine[] {
  const { center, angle, blockCounts, streetNames } = district;
  const [alongCount, acrossCount] = blockCounts;

  // The sine terms bend the streets and vary the size of the blocks.
  function getCorner(along: number, across: number): Point {
    const alongBlocks = along + 0.2 * Math.sin(along * 1.7) + 0.3 * Math.sin(across * 0.45);
    const acrossBlocks =
      across * 0.85 + 0.12 * Math.sin(across * 2.1) + 0.3 * Math.sin(along * 0.4);
    const axisPoint = movePoint(center, angle, alongBlocks * BLOCK_SIZE_KM);
    return movePoint(axisPoint, angle + Math.PI / 2, acrossBlocks * BLOCK_SIZE_KM);
  }

  function listRandomSpan(blockCount: number): number[] {
    const getExtent = (): number => Math.max(1, blockCount + Math.round(random() * 2.2 - 1.3));
    return listIntegers(-getExtent(), getExtent());
  }

  const streets = [
    ...listIntegers(-acrossCount, acrossCount).map((across) => ({
      isAxis: across === 0,
      points: listRandomSpan(alongCount).map((along) => getCorner(along, across)),
    })),
    ...listIntegers(-alongCount, alongCount).map((along) => ({
      isAxis: along === 0,
      points: listRandomSpan(acrossCount).map((across) => getCorner(along, across)),
    })),
  ];
  return streets.map(({ isAxis, points }, index) => ({
    highway: isAxis && streetNames.length > 0 ? 'tertiary' : 'residential',
    name: streetNames[index],
    points,
  }));
}

function isInDistrict(point: Point, districts: District[]): boolean {
  return districts.some(
    ({ center, blockCounts }) =>
      getDistanceKm(point, center) < (blockCounts[0] + DISTRICT_CLEARANCE_BLOCKS) * BLOCK_SIZE_KM,
  );
}

function listVillageDistricts(random: Random): (District & { name: string })[] {
  return MUNICIPALITIES.filter(({ landmass }) => landmass !== 'islandWithoutRoads')
    .flatMap(({ villages }) =>
      Object.entries(villages).map(([name, center], index) => ({
        name,
        center,
        isTown: index === 0,
      })),
    )
    .filter(({ center }) => !isInDistrict(center, CAPITAL_DISTRICTS))
    .map(({ name, center, isTown }) => ({
      name,
      center,
      angle: random() * Math.PI,
      blockCounts: isTown ? [3, 3] : [1 + Math.round(random()), 1],
      streetNames: isTown ? TOWN_STREET_NAMES : [],
    }));
}

/** Dead-end lanes beside `road`, frequent near the capital and rare elsewhere. */
function createLanes(
  road: RoadLine,
  districts: District[],
  maxLengthKm: number,
  random: Random,
): RoadLine[] {
  return listAdjacentPairs(road.points).flatMap(([start, next]) => {
    const probability = getDistanceKm(start, [0, 0]) < CAPITAL_RADIUS_KM ? 0.45 : 0.05;
    if (random() > probability) return [];
    const angle = getAngle(start, next) + (Math.sign(random() - 0.5) * Math.PI) / 2;
    const end = movePoint(start, angle, maxLengthKm * (0.3 + 0.7 * random()));
    if (isInDistrict(start, districts) || isInDistrict(end, districts)) return [];
    const points = smoothLine(roughenLine([start, end], 0.16, 0.4, random));
    return { highway: 'residential', points };
  });
}

/** An end that is near an earlier road is moved onto it, so that the two meet at a junction. */
function createMainRoads(streets: RoadLine[], random: Random): RoadLine[] {
  const networkPoints = streets.flatMap((street) => street.points);
  return MAIN_ROADS.map((road) => {
    const controlPoints = parsePoints(road.points).map((point, index, { length }) => {
      const nearestPoint = findNearestPoint(networkPoints, point);
      const isEnd = index === 0 || index === length - 1;
      return isEnd && getDistanceKm(point, nearestPoint) < MAX_JOIN_DISTANCE_KM
        ? nearestPoint
        : point;
    });
    const points = createWindingLine(controlPoints, 0.35, random);
    networkPoints.push(...points);
    return { ...road, points };
  });
}

export function createRoadLines(random: Random): RoadLine[] {
  const capitalStreets = CAPITAL_DISTRICTS.flatMap((district) =>
    createStreetGrid(district, random),
  );
  const throughRoads = createMainRoads(capitalStreets, random);
  const villageDistricts = listVillageDistricts(random);
  const networkPoints = throughRoads.flatMap((road) => road.points);
  for (const { name, center } of villageDistricts) {
    const junction = findNearestPoint(networkPoints, center);
    const points = createWindingLine([junction, center], 0.6, random);
    throughRoads.push({ highway: 'unclassified', name: `${name} Road`, points });
    networkPoints.push(...points);
  }

  const districts = [...CAPITAL_DISTRICTS, ...villageDistricts];
  const streets = villageDistricts.flatMap((district) => createStreetGrid(district, random));
  const lanes = throughRoads.flatMap((road) => createLanes(road, districts, 0.45, random));
  const alleys = lanes.flatMap((lane) => createLanes(lane, districts, 0.16, random));
  return [...throughRoads, ...capitalStreets, ...streets, ...lanes, ...alleys];
}
