import type { Village } from '@dispatch/common/api/province';
import { type Coordinates, toLngLat } from '@dispatch/common/domain/coordinates';
import type { AreaIndex } from './geometry/area-index';
import type { VillageArea } from './province-data';
import type { Terrain } from './terrain';

/** Covers gaps between coarse boundaries. Land farther out belongs to another province. */
const LAND_TOLERANCE_M = 100;
/** Covers stilt houses, piers and boats near the coast. */
const WATER_TOLERANCE_M = 2000;

export type FindVillage = (coordinates: Coordinates) => Village | null;

export function createVillageLookup(areas: AreaIndex<VillageArea>, terrain: Terrain): FindVillage {
  return (coordinates) => {
    const point = toLngLat(coordinates);
    const [containingArea] = areas.listContaining(point);
    if (containingArea) return containingArea.village;
    const toleranceM = terrain.isLand(point) ? LAND_TOLERANCE_M : WATER_TOLERANCE_M;
    return areas.findNearestBoundary(point, toleranceM)?.village ?? null;
  };
}
