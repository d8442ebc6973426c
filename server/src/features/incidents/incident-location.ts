import type { CreateIncidentRequest } from '@dispatch/common/api/incident-requests';
import type { Village } from '@dispatch/common/api/province';
import { isZeroPosition } from '@dispatch/common/domain/coordinates';
import { clampToNow } from '../../clock';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { createInvalidFieldError } from '../../http/api-error';
import type { Province } from '../../province/province';

export type IncidentLocation = Pick<
  IncidentRow,
  'lat' | 'lng' | 'accuracyM' | 'locationSource' | 'locatedAt' | 'villageCode' | 'isMockedLocation'
>;

type ReportedLocation = Pick<
  CreateIncidentRequest,
  'lat' | 'lng' | 'accuracyM' | 'locationSource' | 'locatedAt' | 'requestedAt' | 'isMockedLocation'
>;

/** Returns null without usable coordinates. */
export function parseLocation(
  province: Province,
  reported: ReportedLocation,
  now: Date,
): IncidentLocation | null {
  const { lat, lng } = reported;
  if (typeof lat !== 'number' || typeof lng !== 'number' || isZeroPosition({ lat, lng }))
    return null;
  return {
    lat,
    lng,
    accuracyM: reported.accuracyM ?? null,
    locationSource: reported.locationSource ?? 'gps',
    locatedAt: clampToNow(reported.locatedAt ?? reported.requestedAt, now),
    villageCode: province.findVillage({ lat, lng })?.code ?? null,
    isMockedLocation: reported.isMockedLocation ?? false,
  };
}

export function requireLocation(
  province: Province,
  reported: ReportedLocation,
  now: Date,
): IncidentLocation {
  const location = parseLocation(province, reported, now);
  if (!location)
    throw createInvalidFieldError('lat', 'and "lng" are required, and must not both be 0');
  return location;
}

export function getCentroidLocation(village: Village, now: Date): IncidentLocation {
  return {
    lat: village.lat,
    lng: village.lng,
    accuracyM: null,
    locationSource: 'village_centroid',
    locatedAt: now,
    villageCode: village.code,
    isMockedLocation: false,
  };
}

/** An automatic fix never replaces a manual pin, a newer fix, or a scene away from the reporter. */
export function canReplaceLocation(incident: IncidentRow, location: IncidentLocation): boolean {
  if (location.locationSource === 'manual') return true;
  if (incident.locationSource === 'manual' || !incident.isReporterAtScene) return false;
  return incident.locationSource === 'village_centroid' || location.locatedAt >= incident.locatedAt;
}
