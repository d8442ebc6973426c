import { type Coordinates, formatCoordinates } from '@dispatch/common/domain/coordinates';
import { Redirect, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { hasRequestId } from '../../services/outbox/outbox-state';
import { navigateBack } from '../../ui/back-button';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useKeepAwake } from '../../ui/use-keep-awake';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { useLocationName } from '../location/use-location-name';
import { CancelRequestButton } from './cancel-request-button';
import { DeliveryStatus } from './delivery-status';
import { SosSmsButton } from './sos-sms-button';

interface RequestLocationCardProps {
  coordinates: Coordinates | null;
  isReporterAtScene: boolean;
}

function RequestLocationCard({
  coordinates,
  isReporterAtScene,
}: RequestLocationCardProps): ReactNode {
  const { t } = useTranslation();
  const locationName = useLocationName(coordinates);
  return (
    <Card accessible style={{ gap: 2 }}>
      {coordinates ? (
        <>
          <Text variant="secondary">
            {t(isReporterAtScene ? 'sos.tellDispatcher' : 'sos.tellDispatcherScene')}
          </Text>
          {locationName !== undefined && <Text variant="heading">{locationName}</Text>}
          <Text isTabular selectable>
            {formatCoordinates(coordinates)}
          </Text>
        </>
      ) : (
        <>
          <Text variant="label">{t('sos.unknownLocationTitle')}</Text>
          <Text variant="secondary">{t('sos.unknownLocationMessage')}</Text>
        </>
      )}
    </Card>
  );
}

function BackRedirect(): ReactNode {
  useFocusEffect(navigateBack);
  return null;
}

/** Follows an SOS or report from the outbox until the server has accepted it. */
export function SendingScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const { entries, outcomes } = useStore(outbox.store);
  const outcome = outcomes.find((candidate) => hasRequestId(candidate.entry, requestId));
  const entry = outcome?.entry ?? entries.find((candidate) => hasRequestId(candidate, requestId));
  const rejectedRequestId = outcome?.errorCode && outcome.entry.requestId;
  useKeepAwake(!outcome);

  useEffect(() => {
    if (rejectedRequestId) outbox.acknowledgeRejection(rejectedRequestId);
  }, [outbox, rejectedRequestId]);

  if (outcome?.incident) return <Redirect href={`/tracking/${outcome.incident.id}`} />;
  if (entry?.kind !== 'incident') return <BackRedirect />;

  const { type, lat, lng, isReporterAtScene } = entry.body;
  const coordinates = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <CallDispatchButton label={t('common.callHotline')} variant="danger" />
          <SosSmsButton type={type} coordinates={coordinates} />
          {!outcome && (
            <CancelRequestButton
              kind="cancel"
              onConfirm={() => outbox.cancelIncidentRequest(requestId)}
            />
          )}
        </>
      }
    >
      <DeliveryStatus type={type} errorCode={outcome?.errorCode} />
      <RequestLocationCard
        coordinates={coordinates}
        isReporterAtScene={isReporterAtScene ?? true}
      />
    </Screen>
  );
}
