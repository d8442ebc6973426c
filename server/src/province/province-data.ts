import type { PlaceKind } from '@dispatch/common/api/places';
import type { Village } from '@dispatch/common/api/province';
import type { Coordinates, LngLat } from '@dispatch/common/domain/coordinates';

/** The coordinates of a GeoJSON polygon: the outer ring, then its holes. */
export type PolygonRings = LngLat[][];

export type RoadClass =
  | 'motorway'
  | 'trunk'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'unclassified'
  | 'residential'
  | 'service'
  | 'track';

export interface Road {
  name: string | null;
  roadClass: RoadClass;
  /** A one-way road is driven in the order of `coordinates`. */
  isOneWay: boolean;
  /** Private, or closed to through traffic. */
  isRestricted: boolean;
  isTunnel: boolean;
  coordinates: LngLat[];
  /** Roads connect where they share a junction id. Includes both ends. */
  junctions: [coordinateIndex: number, junctionId: number][];
}

export interface VillageArea {
  village: Village;
  polygons: PolygonRings[];
}

export interface MappedPlace extends Coordinates {
  kind: PlaceKind;
  name: string;
}

/** The stored form of a province. A change to it needs a new `PROVINCE_FORMAT_VERSION`. */
export interface ProvinceData {
  name: string;
  attribution: string;
  villages: VillageArea[];
  land: PolygonRings[];
  lakes: PolygonRings[];
  rivers: { name: string | null; isStream: boolean; coordinates: LngLat[] }[];
  roads: Road[];
  places: MappedPlace[];
}
