import { formatVillageName } from '@dispatch/common/api/province';
import type { LocatedRoadSection } from '@dispatch/common/api/road-closures';
import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/use-date-format';

interface ClosureText {
  formatRoadName(section: LocatedRoadSection): string;
  formatLocation(section: LocatedRoadSection): string;
  formatClosedUntil(timestamp: string): string;
}

export function useClosureText(): ClosureText {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return {
    formatRoadName: (section) => section.roadName ?? t('roadClosures.unnamedRoad'),
    formatLocation: (section) =>
      section.village ? formatVillageName(section.village) : formatCoordinates(section),
    formatClosedUntil: (timestamp) => t('alerts.until', { time: formatDateTime(timestamp) }),
  };
}
