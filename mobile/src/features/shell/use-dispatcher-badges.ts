import { useTranslation } from 'react-i18next';
import { useManagedAlerts } from '../../queries/alert-queries';
import { useOpenIncidents } from '../../queries/incident-queries';
import { useReviewQueue } from '../../queries/review-queries';
import type { TabBadge } from '../../ui/tab-navigator';
import { useUnexpiredAlerts } from '../alerts/use-active-alerts';
import { isUnacknowledged } from '../queue/queue-sections';

/** The work that waits for a dispatcher in each tab. Only unacknowledged incidents are red. */
export function useDispatcherBadges(): Record<'queue' | 'alerts' | 'admin', TabBadge> {
  const { t } = useTranslation();
  const incidentCount = useOpenIncidents().data?.filter(isUnacknowledged).length ?? 0;
  const alerts = useUnexpiredAlerts(useManagedAlerts().data);
  const draftCount = alerts.filter(({ status }) => status === 'draft').length;
  const reviewCount = useReviewQueue().data?.totalCount ?? 0;
  return {
    queue: {
      count: incidentCount,
      tone: 'danger',
      description: t('admin.tabBadge.unacknowledged', { total: incidentCount }),
    },
    alerts: {
      count: draftCount,
      tone: 'warning',
      description: t('admin.tabBadge.drafts', { count: draftCount }),
    },
    admin: {
      count: reviewCount,
      tone: 'warning',
      description: t('admin.tabBadge.reviews', { total: reviewCount }),
    },
  };
}
