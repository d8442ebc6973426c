import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { usePosition } from '../location/use-position';
import { AlertSkeleton } from './alert-skeleton';
import { AlertSummary, formatRelevance } from './alert-summary';
import { useActiveAlerts } from './use-active-alerts';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, alerts } = useActiveAlerts();
  const { fix } = usePosition();
  return (
    <Screen header={<LargeHeader title={t('alerts.title')} />} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {!query.data && <QueryFallback query={query} skeleton={<AlertSkeleton />} />}
      {query.data && alerts.length === 0 && (
        <MessageState
          icon={Megaphone}
          title={t('alerts.emptyTitle')}
          message={t('alerts.emptyMessage')}
        />
      )}
      {alerts.map((alert) => (
        <Card key={alert.id}>
          <AlertSummary alert={alert} note={formatRelevance(t, alert, fix)} />
        </Card>
      ))}
    </Screen>
  );
}
