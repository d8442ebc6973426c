import type { Incident } from '@dispatch/common/api/incidents';
import { isStatusAfter } from '@dispatch/common/domain/incident-status';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { Banner } from '../../ui/banner';

interface PinPromptProps {
  incident: Incident;
  onPress: () => void;
}

/** Asks for a manual pin while the location is too rough for a crew to find. */
export function PinPrompt({ incident, onPress }: PinPromptProps): ReactNode {
  const { t } = useTranslation();
  const { id, status, locationSource, isLowAccuracy } = incident;
  const hasQueuedPin = useStore(useServices().outbox.store, ({ entries }) =>
    entries.some(
      (entry) =>
        entry.kind === 'location' &&
        entry.incidentId === id &&
        entry.body.locationSource === 'manual',
    ),
  );
  if (hasQueuedPin)
    return <Banner tone="warning" icon={CloudOff} title={t('tracking.pin.queued')} />;
  if (locationSource === 'manual' || isStatusAfter(status, 'en_route')) return null;
  if (locationSource === 'gps' && !isLowAccuracy) return null;
  return (
    <Banner
      tone="warning"
      icon={MapPin}
      title={t('tracking.pin.prompt')}
      message={t(`tracking.pin.reason.${locationSource}`)}
      onPress={onPress}
    />
  );
}
