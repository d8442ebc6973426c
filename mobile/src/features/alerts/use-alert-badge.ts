import { compareSeverities } from '@dispatch/common/api/alerts';
import { useTranslation } from 'react-i18next';
import type { TabBadge } from '../../ui/tab-navigator';
import { SEVERITY_APPEARANCES } from './alert-appearance';
import { useActiveAlerts } from './use-active-alerts';

/** Counts the active alerts, in the tone of the most severe one. */
export function useAlertBadge(): TabBadge {
  const { t } = useTranslation();
  const { alerts } = useActiveAlerts();
  const severities = alerts.map(({ severity }) => severity).sort(compareSeverities);
  return {
    count: alerts.length,
    tone: SEVERITY_APPEARANCES[severities.at(-1) ?? 'info'].tone,
    description: t('alerts.activeCount', { total: alerts.length }),
  };
}
