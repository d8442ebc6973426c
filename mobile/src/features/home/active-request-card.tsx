import type { Incident } from '@dispatch/common/api/incidents';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { findQueuedRequest } from '../../services/outbox/outbox-entries';
import { Banner } from '../../ui/banner';
import { useNowMs } from '../../ui/use-now';
import { getTrackingAppearance } from '../tracking/tracking-appearance';
import { formatHeadline, isAcknowledgementOverdue } from '../tracking/tracking-text';
import { useCancellationState } from '../tracking/use-cancellation-state';
import { HomeCard } from './home-card';
import { useOpenRequest } from './use-open-request';

interface OpenRequestCardProps {
  incident: Incident;
  isStale: boolean;
  cancellationText: string | null;
}

function OpenRequestCard({ incident, isStale, cancellationText }: OpenRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const isOverdue = isAcknowledgementOverdue(incident, useNowMs());
  const { icon, tone } = getTrackingAppearance(incident);
  const liveText = t(isOverdue ? 'tracking.overdue' : 'home.followRequest');
  return (
    <HomeCard
      isHighlighted
      tone={isStale ? 'warning' : tone}
      icon={isStale ? CloudOff : icon}
      title={formatHeadline(t, incident)}
      message={cancellationText ?? (isStale ? t('home.staleRequest') : liveText)}
      onPress={() => router.navigate(`/tracking/${incident.id}`)}
    />
  );
}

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
      <HomeCard
        isHighlighted
        // Not `warning`, which is the tone of a request that was sent and awaits a dispatcher.
        tone="danger"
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
    <OpenRequestCard incident={incident} isStale={isStale} cancellationText={cancellationText} />
  );
}
