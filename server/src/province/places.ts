import { type Facility, FACILITY_KINDS, type Place } from '@dispatch/common/api/places';
import { toCoordinates } from '@dispatch/common/domain/coordinates';
import { normalizePlaceName } from '@dispatch/common/domain/place-names';
import type { MappedPlace, ProvinceData, Road } from './province-data';
import type { FindVillage } from './village-lookup';

function listStreets(roads: Road[]): MappedPlace[] {
  return roads.flatMap(({ name, coordinates }) => {
    const midpoint = coordinates[Math.floor(coordinates.length / 2)];
    return name && midpoint ? { kind: 'street', name, ...toCoordinates(midpoint) } : [];
  });
}

/** Lists everything with a name inside the province, once for each village that it lies in. */
export function listPlaces(data: ProvinceData, findVillage: FindVillage): Place[] {
  const candidates = [
    ...data.villages.map(({ village }) => ({ ...village, kind: 'village' as const, village })),
    ...[...data.places, ...listStreets(data.roads)].map((place) => ({
      ...place,
      village: findVillage(place),
    })),
  ];
  const placesById = new Map<string, Place>();
  for (const { kind, name, lat, lng, village } of candidates) {
    if (!village) continue;
    // A settlement that has its village's name is that village.
    const idKind = kind === 'settlement' ? 'village' : kind;
    const id = `${village.code}:${idKind}:${normalizePlaceName(name).replaceAll(' ', '-')}`;
    if (placesById.has(id)) continue;
    const { name: villageName, municipality } = village;
    placesById.set(id, { id, kind, name, villageName, municipality, lat, lng });
  }
  return [...placesById.values()];
}

export function isFacility(place: Place): place is Facility {
  return FACILITY_KINDS.some((kind) => kind === place.kind);
}
