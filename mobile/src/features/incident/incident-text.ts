import type { Incident } from '@dispatch/common/api/incidents';
import { formatVillageName } from '@dispatch/common/api/province';
import type { TravelEstimate } from '@dispatch/common/api/routes';
import type { TFunction } from 'i18next';
import { formatDistance } from '../../i18n/format';

export function formatIncidentTitle(
  t: TFunction,
  { type, peopleAffected }: Pick<Incident, 'type' | 'peopleAffected'>,
): string {
  const typeName = t(`incident.type.${type}`);
  return peopleAffected
    ? `${typeName} · ${t('incident.people', { count: peopleAffected })}`
    : typeName;
}

export function formatIncidentVillage(
  t: TFunction,
  { village }: Pick<Incident, 'village'>,
): string {
  return village ? formatVillageName(village) : t('incident.outsideProvince');
}

export function formatIncidentReference(t: TFunction, incident: Incident): string {
  return `#${incident.number} · ${formatIncidentVillage(t, incident)}`;
}

export function formatLocationSource(
  t: TFunction,
  { locationSource, accuracyM }: Pick<Incident, 'locationSource' | 'accuracyM'>,
): string {
  const source = t(`incident.locationSource.${locationSource}`);
  return accuracyM === null
    ? source
    : `${source} · ${t('incident.accuracy', { distance: formatDistance(t, accuracyM) })}`;
}

export function formatTravelDistance(t: TFunction, estimate: TravelEstimate): string {
  const distance = formatDistance(t, estimate.distanceM);
  return t(estimate.hasRoadRoute ? 'incident.distanceByRoad' : 'incident.distanceWithoutRoad', {
    distance,
  });
}

/** Without a road the figure is a minimum, and without a route it is rough. */
export function formatEtaMinutes({ etaMinutes, etaSource, hasRoadRoute }: TravelEstimate): string {
  if (etaSource !== 'straight_line') return String(etaMinutes);
  return hasRoadRoute ? `~${etaMinutes}` : `${etaMinutes}+`;
}
