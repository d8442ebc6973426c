import { getDistanceM, type LngLat, toCoordinates } from '@dispatch/common/domain/coordinates';
import { createAreaIndex } from './geometry/area-index';
import { interpolateSegment, listAdjacentPairs } from './geometry/segments';
import type { ProvinceData } from './province-data';

/** A coastal road can lie this far outside the mapped shoreline. */
export const SHORELINE_ERROR_M = 30;
/** Stilt houses and piers stand up to this far outside the mapped shoreline. */
const MAX_PIER_LENGTH_M = 200;
/** A wider gap between two land polygons is a channel. */
const MAX_POLYGON_GAP_M = 3;

export interface Terrain {
  isLand(point: LngLat): boolean;
  /** Whether the straight line is walkable. `start` may be on a pier; `end` is on a road. */
  isWalkable(start: LngLat, end: LngLat): boolean;
}

/** `from` and `to` are the fractions of a line between which it is over water. */
function getAllowedWaterM(from: number, to: number): number {
  if (from === 0) return MAX_PIER_LENGTH_M;
  return to === 1 ? SHORELINE_ERROR_M : MAX_POLYGON_GAP_M;
}

export function createTerrain({ land, lakes }: ProvinceData): Terrain {
  const areas = createAreaIndex([
    ...land.map((rings) => ({ polygons: [rings], isWater: false })),
    ...lakes.map((rings) => ({ polygons: [rings], isWater: true })),
  ]);

  function isLand(point: LngLat): boolean {
    const containingAreas = areas.listContaining(point);
    return containingAreas.length > 0 && !containingAreas.some((area) => area.isWater);
  }

  function isWalkable(start: LngLat, end: LngLat): boolean {
    const segment = { start, end };
    const lengthM = getDistanceM(toCoordinates(start), toCoordinates(end));
    return listAdjacentPairs([0, ...areas.listCrossingFractions(segment), 1]).every(
      ([from, to]) =>
        (to - from) * lengthM <= getAllowedWaterM(from, to) ||
        isLand(interpolateSegment(segment, (from + to) / 2)),
    );
  }

  return { isLand, isWalkable };
}
