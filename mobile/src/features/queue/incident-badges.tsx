import type { Assignment } from '@dispatch/common/api/assignments';
import type { Incident } from '@dispatch/common/api/incidents';
import { STALE_POSITION_AGE_MS } from '@dispatch/common/api/units';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { useHasElapsed } from '../../ui/use-has-elapsed';
import { useAgeMs } from '../../ui/use-now';
import { isReceiptOverdue } from './queue-sections';

const FLAG_APPEARANCES = {
  urgent: { icon: Flag, tone: 'danger', isFilled: true },
  delayed: { icon: ClockAlert, tone: 'warning' },
  outsideProvince: { icon: MapPinOff, tone: 'warning' },
  mocked: { icon: ShieldAlert, tone: 'warning' },
  lowAccuracy: { icon: LocateOff, tone: 'neutral' },
  noRoad: { icon: RouteOff, tone: 'neutral' },
} as const;

type IncidentFlag = keyof typeof FLAG_APPEARANCES;

export function listFlags({ triage, isLowAccuracy }: Incident): IncidentFlag[] {
  if (!triage) return [];
  const flags: (IncidentFlag | false)[] = [
    triage.isUrgent && 'urgent',
    triage.isDelayed && 'delayed',
    triage.isOutsideProvince && 'outsideProvince',
    triage.isMockedLocation && 'mocked',
    isLowAccuracy && 'lowAccuracy',
    !triage.hasRoadAccess && !triage.isOutsideProvince && 'noRoad',
  ];
  return flags.filter((flag) => flag !== false);
}

export function FlagBadges({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  return listFlags(incident).map((flag) => (
    <Badge key={flag} {...FLAG_APPEARANCES[flag]} label={t(`queue.flag.${flag}`)} />
  ));
}

function LastSeenBadge({ recordedAt }: { recordedAt: string }): ReactNode {
  const { t } = useTranslation();
  const age = formatAge(t, useAgeMs(recordedAt));
  return <Badge tone="warning" icon={WifiOff} label={t('incident.lastSeen', { age })} />;
}

/** Says that a crew has not confirmed, or that a moving unit has stopped reporting. */
export function AssignmentWarning({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { status, position, createdAt } = assignment;
  const isStale = useHasElapsed(position?.recordedAt ?? createdAt, STALE_POSITION_AGE_MS);
  if (isReceiptOverdue(assignment)) {
    return <Badge tone="danger" icon={BellOff} label={t('queue.notConfirmed')} />;
  }
  if (!isStale || (status !== 'en_route' && status !== 'transporting')) return null;
  if (position) return <LastSeenBadge recordedAt={position.recordedAt} />;
  return <Badge tone="warning" icon={WifiOff} label={t('queue.noPosition')} />;
}
