import type { Availability, Unit, UnitPosition } from '@dispatch/common/api/units';
import type { UnitPositionRow } from '../../database/tables/unit-tables';
import type { UnitRecord } from './unit-repository';

export function getAvailability(unit: UnitRecord): Availability {
  if (unit.activeIncidentId) return 'assigned';
  return unit.isOnDuty ? 'available' : 'offline';
}

export function serializePosition(position: UnitPositionRow): UnitPosition {
  return {
    unitId: position.unitId,
    lat: position.lat,
    lng: position.lng,
    headingDeg: position.headingDeg,
    speedKph: position.speedKph,
    recordedAt: position.recordedAt.toISOString(),
  };
}

export function serializeUnit(unit: UnitRecord): Unit {
  const { station } = unit;
  return {
    id: unit.id,
    name: unit.name,
    kind: unit.kind,
    plate: unit.plate,
    availability: getAvailability(unit),
    crewUserIds: unit.crewUserIds,
    station: { id: station.id, name: station.name, lat: station.lat, lng: station.lng },
    position: unit.position ? serializePosition(unit.position) : null,
    activeIncidentId: unit.activeIncidentId,
  };
}
