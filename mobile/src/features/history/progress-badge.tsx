import type { Incident } from '@dispatch/common/api/incidents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { getTrackingAppearance, isResolvedWithoutHelp } from '../tracking/tracking-appearance';

export function ProgressBadge({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const label = isResolvedWithoutHelp(incident)
    ? t('history.closed')
    : t(`incident.progress.${incident.progress}`);
  return <Badge {...getTrackingAppearance(incident)} label={label} />;
}
