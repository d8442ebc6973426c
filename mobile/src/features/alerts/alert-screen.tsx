import { useLocalSearchParams } from 'expo-router';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { usePosition } from '../location/use-position';
import { AlertDetail } from './alert-detail';
import { AlertSkeleton } from './alert-skeleton';
import { formatRelevance } from './alert-summary';
import { useActiveAlerts } from './use-active-alerts';

function AlertContent({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { query, alerts } = useActiveAlerts();
  const { fix } = usePosition();
  const alert = alerts.find((candidate) => candidate.id === id);
  if (alert) {
    return (
      <>
        <StaleDataBanner query={query} />
        <AlertDetail alert={alert} note={formatRelevance(t, alert, fix)} position={fix} />
      </>
    );
  }
  // A notification can open an alert that is newer than the stored list.
  if (!query.isFetchedAfterMount || query.isError)
    return <QueryFallback query={query} skeleton={<AlertSkeleton />} />;
  return (
    <MessageState
      icon={MegaphoneOff}
      title={t('alerts.endedTitle')}
      message={t('alerts.endedMessage')}
    >
      <Button label={t('common.goBack')} variant="outline" onPress={navigateBack} />
    </MessageState>
  );
}

export function AlertScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      header={<ScreenHeader title={t('alerts.detailTitle')} />}
      footer={<CallDispatchButton label={t('alerts.callForHelp')} variant="outline" />}
    >
      <AlertContent key={id} id={id} />
    </Screen>
  );
}
