import type { ReporterPosition } from '@dispatch/common/api/reporter-positions';
import { STALE_POSITION_AGE_MS } from '@dispatch/common/api/units';
import { type Coordinates, getDistanceM } from '@dispatch/common/domain/coordinates';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge, formatDistance } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { useAgeMs } from '../../ui/use-now';
import type { MapMarker } from '../map/map-overlays';

const MIN_REPORTED_DISTANCE_M = 30;

export function createReporterMarkers(position: ReporterPosition | null | undefined): MapMarker[] {
  return position
    ? [{ id: 'reporter', lat: position.lat, lng: position.lng, tone: 'success' }]
    : [];
}

/** The age of the reporter's live position, and its distance from `pin` when they differ. */
export function ReporterPositionBadge({
  position,
  pin,
}: {
  position: ReporterPosition;
  pin: Coordinates;
}): ReactNode {
  const { t } = useTranslation();
  const ageMs = useAgeMs(position.recordedAt);
  const isStale = ageMs > STALE_POSITION_AGE_MS;
  const distanceM = getDistanceM(position, pin);
  const parts: string[] = [
    t(isStale ? 'sharing.callerLastSeen' : 'sharing.callerLive', { age: formatAge(t, ageMs) }),
  ];
  if (distanceM > Math.max(MIN_REPORTED_DISTANCE_M, position.accuracyM ?? 0)) {
    parts.push(t('sharing.fromPin', { distance: formatDistance(t, distanceM) }));
  }
  return (
    <Badge icon={LocateFixed} tone={isStale ? 'warning' : 'success'} label={parts.join(' · ')} />
  );
}
