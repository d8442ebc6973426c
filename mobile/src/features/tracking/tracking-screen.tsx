import type { IncidentDetail } from '@dispatch/common/api/incidents';
import type { Coordinates } from '@dispatch/common/domain/coordinates';
import { findPrimaryAssignment } from '@dispatch/common/domain/incident-progress';
import { useLocalSearchParams } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { BackButton } from '../../ui/back-button';
import { Row } from '../../ui/layout';
import { LiveDataBanner, QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { IncidentMap } from '../incident/incident-map';
import { PositionAgePill } from '../incident/position-age-pill';
import { PinPicker } from '../location/pin-picker';
import { usePosition } from '../location/use-position';
import { MapSheetLayout } from '../map/map-sheet-layout';
import { AddMediaSheet } from './add-media-sheet';
import { PinPrompt } from './pin-prompt';
import { ScenePill } from './scene-pill';
import { TrackingDetails } from './tracking-details';
import { TrackingFooter } from './tracking-footer';
import { TrackingSkeleton } from './tracking-skeleton';
import { TrackingSummary } from './tracking-summary';
import { useTrackedIncident } from './use-tracked-incident';

/** The own position is only drawn here. It is not sent. */
function TrackingMap(props: ComponentProps<typeof IncidentMap>): ReactNode {
  const { fix } = usePosition();
  return (
    <IncidentMap
      {...props}
      markers={fix ? [{ id: 'own-position', lat: fix.lat, lng: fix.lng, tone: 'progress' }] : []}
    />
  );
}

function TrackingView({
  incident,
  staleBanner,
}: {
  incident: IncidentDetail;
  staleBanner: ReactNode;
}): ReactNode {
  const { outbox } = useServices();
  const [isPickingPin, setIsPickingPin] = useState(false);
  const [isAddingMedia, setIsAddingMedia] = useState(false);
  const position = findPrimaryAssignment(incident.assignments)?.position;
  const openPinPicker = (): void => setIsPickingPin(true);

  function movePin(coordinates: Coordinates): void {
    const body = { ...coordinates, locationSource: 'manual' } as const;
    outbox.enqueue({ kind: 'location', incidentId: incident.id, body });
  }

  return (
    <>
      <MapSheetLayout
        renderMap={(insets) => <TrackingMap incident={incident} {...insets} />}
        header={
          <>
            <Row gap={12} justify="space-between" style={{ pointerEvents: 'box-none' }}>
              <BackButton isFloating />
              {position ? (
                <PositionAgePill recordedAt={position.recordedAt} />
              ) : (
                <ScenePill incident={incident} />
              )}
            </Row>
            {staleBanner}
            <PinPrompt incident={incident} onPress={openPinPicker} />
          </>
        }
        summary={<TrackingSummary incident={incident} onAddMedia={() => setIsAddingMedia(true)} />}
        footer={<TrackingFooter incident={incident} />}
      >
        <TrackingDetails incident={incident} onMovePin={openPinPicker} />
      </MapSheetLayout>
      {isAddingMedia && (
        <AddMediaSheet incident={incident} onClose={() => setIsAddingMedia(false)} />
      )}
      {isPickingPin && (
        <PinPicker
          initialCoordinates={incident}
          isMoveRequired={incident.locationSource === 'village_centroid'}
          canUseOwnLocation={incident.isReporterAtScene}
          onConfirm={movePin}
          onClose={() => setIsPickingPin(false)}
        />
      )}
    </>
  );
}

export function TrackingScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTrackedIncident(id);
  if (query.data) {
    return <TrackingView incident={query.data} staleBanner={<LiveDataBanner query={query} />} />;
  }
  if (!query.error) return <TrackingSkeleton />;
  return (
    <Screen
      header={<ScreenHeader />}
      footer={<CallDispatchButton label={t('tracking.callDispatch')} />}
    >
      <QueryFallback query={query} />
    </Screen>
  );
}
