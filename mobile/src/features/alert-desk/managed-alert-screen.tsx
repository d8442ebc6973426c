import type { ManagedAlert } from '@dispatch/common/api/alerts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useManagedAlerts } from '../../queries/alert-queries';
import { Button } from '../../ui/button';
import { QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { AlertDetail } from '../alerts/alert-detail';
import { AlertSkeleton } from '../alerts/alert-skeleton';
import { AlertEditor } from './alert-editor';
import { formatEndReason } from './alert-state-text';

function PastAlert({ alert }: { alert: ManagedAlert }): ReactNode {
  const { t } = useTranslation();
  const [isCopying, setIsCopying] = useState(false);
  if (isCopying) return <AlertEditor template={alert} />;
  return (
    <Screen
      header={<ScreenHeader title={t('alertDesk.pastAlert')} />}
      footer={<Button label={t('alertDesk.copy')} icon={Copy} onPress={() => setIsCopying(true)} />}
    >
      <AlertDetail alert={alert} note={formatEndReason(t, alert)} hasEnded />
    </Screen>
  );
}

export function ManagedAlertScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useManagedAlerts();
  // Taken once, so that the editor and its typed text stay when the alert ends during an edit.
  const [snapshot, setSnapshot] = useState<{ alert: ManagedAlert; hasEnded: boolean }>();
  if (snapshot)
    return snapshot.hasEnded ? (
      <PastAlert alert={snapshot.alert} />
    ) : (
      <AlertEditor alert={snapshot.alert} />
    );

  const alert = query.data?.find((candidate) => candidate.id === id);
  if (alert) {
    const hasExpired = Date.parse(alert.expiresAt) <= clock.getTimeMs();
    setSnapshot({ alert, hasEnded: hasExpired || alert.status === 'withdrawn' });
  } else if (query.isSuccess && query.isFetchedAfterMount) {
    return <Redirect href="/alert-desk" />;
  }
  return (
    <Screen header={<ScreenHeader title={t('alerts.detailTitle')} />}>
      <QueryFallback query={query} skeleton={<AlertSkeleton />} />
    </Screen>
  );
}
