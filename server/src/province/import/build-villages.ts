import { SETTLEMENT_KINDS } from '@dispatch/common/api/places';
import type { VillageName } from '@dispatch/common/api/province';
import { toCoordinates, toLngLat } from '@dispatch/common/domain/coordinates';
import { normalizePlaceName } from '@dispatch/common/domain/place-names';
import { createAreaIndex } from '../geometry/area-index';
import { findInteriorPoint } from '../geometry/polygons';
import { roundLngLat } from '../geometry/segments';
import type { MappedPlace, PolygonRings, VillageArea } from '../province-data';

export interface VillageBoundary extends VillageName {
  polygons: PolygonRings[];
}

/**
 * A village's centroid is where its people live: the settlement of the same name inside its
 * boundary, otherwise the largest settlement there, otherwise an interior point.
 */
export function buildVillages(boundaries: VillageBoundary[], places: MappedPlace[]): VillageArea[] {
  const boundaryIndex = createAreaIndex(boundaries);
  const settlements = SETTLEMENT_KINDS.flatMap((kind) =>
    places.filter((place) => place.kind === kind),
  ).map((place) => ({ ...place, boundaries: boundaryIndex.listContaining(toLngLat(place)) }));

  return boundaries.map((boundary) => {
    const { code, name, municipality, polygons } = boundary;
    const candidates = settlements.filter((settlement) => settlement.boundaries.includes(boundary));
    const { lat, lng } =
      candidates.find((place) => normalizePlaceName(place.name) === normalizePlaceName(name)) ??
      candidates[0] ??
      toCoordinates(roundLngLat(findInteriorPoint(polygons)));
    return { village: { code, name, municipality, lat, lng }, polygons };
  });
}
