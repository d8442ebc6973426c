import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { findQueuedRequest } from '../../services/outbox/outbox-entries';
import { Banner } from '../../ui/banner';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { formatHeadline } from '../tracking/tracking-text';
import { useCancellationState } from '../tracking/use-cancellation-state';
import { useOpenRequest } from './use-open-request';

/** The queued request, otherwise the open incident. */
export function ActiveRequestCard(): ReactNode {
  const { t } = useTranslation();
  const queuedEntry = useStore(useServices().outbox.store, ({ entries }) =>
    findQueuedRequest(entries),
  );
  const { incident, isStale } = useOpenRequest();
  const cancellationState = useCancellationState(incident?.id);
  if (queuedEntry) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('home.queued')}
        message={t('home.queuedHint')}
        onPress={() => router.navigate(`/sending/${queuedEntry.requestId}`)}
      />
    );
  }
  const cancellationText = cancellationState && t(`tracking.cancellation.${cancellationState}`);
  if (!incident) {
    return cancellationText && <Banner tone="warning" icon={CloudOff} title={cancellationText} />;
  }
  return (
    <Banner
      tone={isStale ? 'warning' : 'progress'}
      icon={isStale ? CloudOff : INCIDENT_APPEARANCES[incident.type].icon}
      title={formatHeadline(t, incident)}
      message={cancellationText ?? t(isStale ? 'home.staleRequest' : 'home.followRequest')}
      onPress={() => router.navigate(`/tracking/${incident.id}`)}
    />
  );
}
