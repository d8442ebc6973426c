import type { Village } from '@dispatch/common/api/province';
import type { Ring } from '@dispatch/common/domain/alert-area';
import type { LngLat } from '@dispatch/common/domain/coordinates';
import { convex, multiPoint } from '@turf/turf';
import { type AreaIndex, createAreaIndex } from './geometry/area-index';
import { listAdjacentPairs } from './geometry/segments';
import type { VillageArea } from './province-data';

function listFirstVertices(rings: Ring[]): LngLat[] {
  return rings.flatMap((ring) => ring.slice(0, 1));
}

/** Two shapes touch when their boundaries cross, or when one holds a vertex of the other. */
export function listTouchedVillages(
  villages: VillageArea[],
  villageIndex: AreaIndex<VillageArea>,
  rings: Ring[],
): Village[] {
  if (rings.length === 0) return [];
  const areasUnderEdges = new Set([
    ...rings
      .flatMap(listAdjacentPairs)
      .flatMap(([start, end]) => villageIndex.listCrossed({ start, end })),
    ...listFirstVertices(rings).flatMap(villageIndex.listContaining),
  ]);
  const ringIndex = createAreaIndex(rings.map((ring) => ({ polygons: [[ring]] })));
  const isInsideRings = (vertex: LngLat): boolean => ringIndex.listContaining(vertex).length > 0;
  return villages
    .filter(
      (area) =>
        areasUnderEdges.has(area) || listFirstVertices(area.polygons.flat()).some(isInsideRings),
    )
    .map((area) => area.village);
}

/** Returns one ring around all of `rings`, or none when they have no area. */
export function getConvexHull(rings: Ring[]): Ring[] {
  return (convex(multiPoint(rings.flat()))?.geometry.coordinates ?? []) as Ring[];
}
