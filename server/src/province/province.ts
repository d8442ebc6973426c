import type { Facility, Place, RankedHospital } from '@dispatch/common/api/places';
import type { Village } from '@dispatch/common/api/province';
import type { Ring } from '@dispatch/common/domain/alert-area';
import type { Bounds, Coordinates } from '@dispatch/common/domain/coordinates';
import { createAreaIndex } from './geometry/area-index';
import { getPolygonBounds } from './geometry/polygons';
import { createTileSet, type TileSet } from './map/tile-set';
import { createPlaceSearch } from './place-search';
import { isFacility, listPlaces } from './places';
import type { ProvinceData } from './province-data';
import { createRouter, type Router } from './routing/router';
import { compareEstimates } from './routing/travel-estimates';
import { createTerrain } from './terrain';
import { getConvexHull, listTouchedVillages } from './village-coverage';
import { createVillageLookup } from './village-lookup';

export interface Province extends Router {
  name: string;
  attribution: string;
  bounds: Bounds;
  villages: Village[];
  facilities: Facility[];
  /** Returns null outside the province. A point just off the shore gets the nearest village. */
  findVillage(coordinates: Coordinates): Village | null;
  /** Lists the villages that share any point with one of `rings`. */
  listTouchedVillages(rings: Ring[]): Village[];
  /** The convex hull of the villages, which includes the sea between islands. */
  outline: Ring[];
  /** Searches villages, settlements, landmarks and streets. The best match is first. */
  searchPlaces(query: string): Place[];
  /** Lists every hospital, the nearest by road from `origin` first. */
  rankHospitals(origin: Coordinates): RankedHospital[];
  /** The first call builds the tile index. */
  getTileSet(): TileSet;
}

export function createProvince(data: ProvinceData): Province {
  const terrain = createTerrain(data);
  const router = createRouter(data.roads, terrain);
  const villageIndex = createAreaIndex(data.villages);
  const findVillage = createVillageLookup(villageIndex, terrain);
  const places = listPlaces(data, findVillage);
  const facilities = places.filter(isFacility);
  let tileSet: TileSet | undefined;

  function rankHospitals(origin: Coordinates): RankedHospital[] {
    return facilities
      .filter((facility) => facility.kind === 'hospital')
      .flatMap((hospital) =>
        router.estimateTravel([origin], hospital).map(({ estimate }) => ({ hospital, estimate })),
      )
      .sort((first, second) => compareEstimates(first.estimate, second.estimate));
  }

  return {
    ...router,
    name: data.name,
    attribution: data.attribution,
    bounds: getPolygonBounds(data.villages.flatMap((area) => area.polygons)),
    villages: data.villages.map((area) => area.village),
    facilities,
    findVillage,
    listTouchedVillages: (rings) => listTouchedVillages(data.villages, villageIndex, rings),
    outline: getConvexHull(data.villages.flatMap((area) => area.polygons.flat())),
    searchPlaces: createPlaceSearch(places),
    rankHospitals,
    getTileSet: () => (tileSet ??= createTileSet(data)),
  };
}
