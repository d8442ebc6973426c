import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncident } from '../../queries/incident-queries';
import { Button } from '../../ui/button';
import { QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { IncidentMap } from '../incident/incident-map';
import { formatIncidentVillage } from '../incident/incident-text';
import { createStaffMarkers } from '../incident/scene-markers';
import { PinEditor } from './pin-editor';

export function IncidentMapScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useIncident(useLocalSearchParams<{ id: string }>().id);
  const [isMovingPin, setIsMovingPin] = useState(false);
  const incident = query.data;
  if (!incident) {
    return (
      <Screen header={<ScreenHeader title={t('dispatch.untitled')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={formatIncidentVillage(t, incident)}
          subtitle={`#${incident.number} · ${formatCoordinates(incident)}`}
        />
      }
      footer={
        !isClosedStatus(incident.status) && (
          <>
            <PinEditor
              incident={incident}
              isOpen={isMovingPin}
              onClose={() => setIsMovingPin(false)}
            />
            <Button
              label={t('dispatch.action.pin')}
              icon={MapPin}
              variant="outline"
              onPress={() => setIsMovingPin(true)}
            />
          </>
        )
      }
    >
      <IncidentMap incident={incident} markers={createStaffMarkers(incident)} />
    </Screen>
  );
}
