import type {
  LocatedRoadSection,
  RoadClosure,
  RoadSection,
} from '@dispatch/common/api/road-closures';
import type { RoadClosureRow } from '../../database/tables/road-closure-tables';
import type { Province } from '../../province/province';

export function serializeRoadSection(province: Province, section: RoadSection): LocatedRoadSection {
  const { lat, lng, roadName, isOneWay, geometry } = section;
  return { lat, lng, roadName, isOneWay, geometry, village: province.findVillage(section) };
}

export function serializeClosure(province: Province, closure: RoadClosureRow): RoadClosure {
  return {
    id: closure.id,
    reason: closure.reason,
    closedUntil: closure.closedUntil.toISOString(),
    ...serializeRoadSection(province, closure),
  };
}
