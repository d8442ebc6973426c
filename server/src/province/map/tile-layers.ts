import type { PlaceKind } from '@dispatch/common/api/places';
import { toLngLat } from '@dispatch/common/domain/coordinates';
import { lineString, point, polygon } from '@turf/turf';
import type { Feature, Geometry } from 'geojson';
import type { MappedPlace, ProvinceData, RoadClass } from '../province-data';

/** A tile below `minZoom` omits the feature. */
type TileFeature = Feature<Geometry, { minZoom: number }>;

const ROAD_MIN_ZOOMS: Record<RoadClass, number> = {
  motorway: 6,
  trunk: 6,
  primary: 6,
  secondary: 8,
  tertiary: 10,
  unclassified: 11,
  residential: 12,
  service: 13,
  track: 13,
};

const PLACE_MIN_ZOOMS: Record<PlaceKind, number> = {
  city: 5,
  town: 8,
  island: 9,
  village: 11,
  settlement: 11,
  hospital: 13,
  neighbourhood: 14,
  clinic: 14,
  fire_station: 14,
  police: 14,
  landmark: 14,
  street: 14,
};

/** A village without a mapped settlement is labelled at its centroid. */
function listLabelledPlaces({ places, villages }: ProvinceData): MappedPlace[] {
  const labelledPoints = new Set(places.map((place) => toLngLat(place).join()));
  const unlabelledVillages = villages
    .filter(({ village }) => !labelledPoints.has(toLngLat(village).join()))
    .map(({ village }): MappedPlace => ({ ...village, kind: 'village' }));
  return [...places, ...unlabelledVillages];
}

/** The keys are the source layers that the map style refers to. */
export function buildTileLayers(data: ProvinceData): Record<string, TileFeature[]> {
  return {
    land: data.land.map((rings) => polygon(rings, { minZoom: 0 })),
    lakes: data.lakes.map((rings) => polygon(rings, { minZoom: 7 })),
    rivers: data.rivers.map(({ coordinates, name, isStream }) =>
      lineString(coordinates, { minZoom: isStream ? 13 : 9, isStream, name: name ?? '' }),
    ),
    roads: data.roads.map(({ coordinates, name, roadClass }) =>
      lineString(coordinates, { minZoom: ROAD_MIN_ZOOMS[roadClass], roadClass, name: name ?? '' }),
    ),
    places: listLabelledPlaces(data).map(({ kind, name, lng, lat }) =>
      point([lng, lat], { minZoom: PLACE_MIN_ZOOMS[kind], kind, name }),
    ),
  };
}
