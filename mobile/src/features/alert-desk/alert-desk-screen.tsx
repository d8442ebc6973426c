import type { ManagedAlert } from '@dispatch/common/api/alerts';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedAlerts } from '../../queries/alert-queries';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { AlertSkeleton } from '../alerts/alert-skeleton';
import { AlertSummary } from '../alerts/alert-summary';
import { useUnexpiredAlerts } from '../alerts/use-active-alerts';
import { AlertDeskLayout } from './alert-desk-layout';
import { formatEndReason, formatOpenState } from './alert-state-text';

interface AlertSectionProps {
  name: 'drafts' | 'active' | 'past';
  alerts: ManagedAlert[];
}

function AlertSection({ name, alerts }: AlertSectionProps): ReactNode {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  const hasEnded = name === 'past';
  return (
    <Section title={t(`alertDesk.section.${name}`)}>
      {alerts.map((alert) => (
        <Card key={alert.id}>
          <AlertSummary
            alert={alert}
            hasEnded={hasEnded}
            note={hasEnded ? formatEndReason(t, alert) : formatOpenState(t, alert)}
            href={`/managed-alerts/${alert.id}`}
          />
        </Card>
      ))}
    </Section>
  );
}

export function AlertDeskScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useManagedAlerts();
  const alerts = query.data ?? [];
  const openAlerts = useUnexpiredAlerts(alerts).filter(({ status }) => status !== 'withdrawn');
  const publishedAlerts = openAlerts.filter(({ status }) => status === 'published');
  return (
    <AlertDeskLayout publishedAlerts={publishedAlerts}>
      <Screen
        header={<LargeHeader title={t('alerts.title')} />}
        footer={
          <Button
            label={t('alertDesk.newAlert')}
            icon={Plus}
            onPress={() => router.navigate('/managed-alerts/new')}
          />
        }
        onRefresh={query.refetch}
      >
        <StaleDataBanner query={query} />
        {!query.data && <QueryFallback query={query} skeleton={<AlertSkeleton />} />}
        {query.data?.length === 0 && (
          <MessageState
            icon={Megaphone}
            title={t('alertDesk.emptyTitle')}
            message={t('alertDesk.emptyMessage')}
          />
        )}
        <AlertSection
          name="drafts"
          alerts={openAlerts.filter(({ status }) => status === 'draft')}
        />
        <AlertSection name="active" alerts={publishedAlerts} />
        <AlertSection name="past" alerts={alerts.filter((alert) => !openAlerts.includes(alert))} />
      </Screen>
    </AlertDeskLayout>
  );
}
