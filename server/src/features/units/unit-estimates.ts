import type { Route, TravelEstimate } from '@dispatch/common/api/routes';
import type { SuggestedUnit } from '@dispatch/common/api/units';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { isSuitableUnitKind, type UnitKind } from '@dispatch/common/domain/incident-type';
import type { Province } from '../../province/province';
import { simplifyRoute } from '../../province/routing/route-geometry';
import { compareEstimates, estimateStraightLine } from '../../province/routing/travel-estimates';
import type { ServerContext } from '../../server-context';
import { getIncident } from '../incidents/incident-repository';
import { listUnits, type UnitRecord } from './unit-repository';
import { getAvailability, serializeUnit } from './unit-serializer';

interface UnitOrigin extends Coordinates {
  kind: UnitKind;
}

/** A unit starts from its last fix, otherwise from its station. */
export function getUnitOrigin({ kind, position, station }: UnitRecord): UnitOrigin {
  const { lat, lng } = position ?? station;
  return { kind, lat, lng };
}

/** A boat uses no road, so it is estimated in a straight line. */
export function estimateFromOrigins<Origin extends UnitOrigin>(
  province: Province,
  origins: Origin[],
  destination: Coordinates,
): { origin: Origin; estimate: TravelEstimate }[] {
  const boats = origins.filter(({ kind }) => kind === 'boat');
  const vehicles = origins.filter(({ kind }) => kind !== 'boat');
  return [
    ...province.estimateTravel(vehicles, destination),
    ...boats.map((origin) => ({ origin, estimate: estimateStraightLine(origin, destination) })),
  ];
}

export function findUnitRoute(
  province: Province,
  origin: UnitOrigin,
  destination: Coordinates,
): Route {
  return origin.kind === 'boat'
    ? { ...estimateStraightLine(origin, destination), geometry: null }
    : simplifyRoute(province.findRoute(origin, destination));
}

export function estimateUnitTravel(
  province: Province,
  units: UnitRecord[],
  destination: Coordinates,
): { unit: UnitRecord; estimate: TravelEstimate }[] {
  const origins = units.map((unit) => ({ ...getUnitOrigin(unit), unit }));
  return estimateFromOrigins(province, origins, destination).map(({ origin, estimate }) => ({
    unit: origin.unit,
    estimate,
  }));
}

function compareSuggestions(first: SuggestedUnit, second: SuggestedUnit): number {
  return (
    Number(second.isSuitableKind) - Number(first.isSuitableKind) ||
    compareEstimates(first.estimate, second.estimate)
  );
}

/** Where no available unit can drive to the incident, the suitable kind is a boat if there is one. */
export async function suggestUnits(
  { database, province }: ServerContext,
  incidentId: string,
): Promise<SuggestedUnit[]> {
  const incident = await getIncident(database, incidentId);
  const units = await listUnits(database);
  const availableUnits = units.filter((unit) => getAvailability(unit) === 'available');
  const travels = estimateUnitTravel(province, availableUnits, incident);
  const needsBoat =
    availableUnits.some(({ kind }) => kind === 'boat') &&
    !travels.some(({ estimate }) => estimate.hasRoadRoute);
  return travels
    .map(({ unit, estimate }) => ({
      unit: serializeUnit(unit),
      isSuitableKind: needsBoat
        ? unit.kind === 'boat'
        : isSuitableUnitKind(incident.type, unit.kind),
      estimate,
    }))
    .sort(compareSuggestions);
}
