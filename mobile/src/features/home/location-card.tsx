import { formatCoordinates, isLowAccuracy } from '@dispatch/common/domain/coordinates';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { formatAge, formatDistance } from '../../i18n/format';
import { getFixSource } from '../../services/location/best-fix';
import type { Fix } from '../../services/location/location-provider';
import type { PositionState } from '../../services/location/position-watcher';
import { useNowMs } from '../../ui/use-now';
import { useLocationName } from '../location/use-location-name';
import { usePosition } from '../location/use-position';
import { HomeCard } from './home-card';

const AGE_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

function getLocationProblem({
  permission,
  isServiceEnabled,
}: PositionState): 'blocked' | 'denied' | 'disabled' | null {
  if (permission === null) return null;
  if (permission === 'granted') return isServiceEnabled ? null : 'disabled';
  return permission === 'blocked' ? 'blocked' : 'denied';
}

function FixCard({ fix, nowMs }: { fix: Fix; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const title = useLocationName(fix) ?? t('location.own');
  if (getFixSource(fix, nowMs) === 'last_known') {
    const age = formatAge(t, nowMs - Date.parse(fix.recordedAt));
    return (
      <HomeCard icon={Locate} tone="warning" title={title} message={t('home.lastKnown', { age })} />
    );
  }
  const isRough = isLowAccuracy('gps', fix.accuracyM);
  const details = [isRough ? t('location.lowAccuracy') : formatCoordinates(fix)];
  if (fix.accuracyM !== null) {
    details.push(t('incident.accuracy', { distance: formatDistance(t, fix.accuracyM) }));
  }
  return (
    <HomeCard
      icon={isRough ? Locate : LocateFixed}
      tone={isRough ? 'warning' : 'success'}
      title={title}
      message={details.join(' · ')}
    />
  );
}

/** Shows the location that an SOS would carry now. */
export function LocationCard(): ReactNode {
  const { t } = useTranslation();
  const { positionWatcher, device } = useServices();
  const nowMs = useNowMs(AGE_REFRESH_INTERVAL_MS);
  const position = usePosition();
  const problem = getLocationProblem(position);
  if (problem) {
    return (
      <HomeCard
        icon={LocateOff}
        tone="warning"
        title={t('home.locationOff')}
        message={t(`home.locationProblem.${problem}`)}
        onPress={positionWatcher.requestPermission}
      />
    );
  }
  if (!position.isPrecise) {
    return (
      <HomeCard
        icon={Locate}
        tone="warning"
        title={t('home.approximate')}
        message={t('home.approximateHint')}
        onPress={device.launcher.openSettings}
      />
    );
  }
  if (position.fix) return <FixCard fix={position.fix} nowMs={nowMs} />;
  return (
    <HomeCard
      icon={Locate}
      tone="neutral"
      title={t('location.locating')}
      message={t('home.locatingHint')}
    />
  );
}
