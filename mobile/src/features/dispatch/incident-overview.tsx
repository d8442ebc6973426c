import type { Incident } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { ReactNode } from 'react';
import { useUser } from '../../app-context';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsTablet } from '../../ui/use-is-tablet';
import type { MapMarker } from '../map/map-overlays';
import { FlagBadges, listFlags } from '../queue/incident-badges';
import { HandlerBadge } from '../queue/incident-handler';
import { MapPreview } from './map-preview';

interface IncidentOverviewProps {
  incident: Incident;
  markers: MapMarker[] | undefined;
}

/** The map, flags and description, which the queue holds before the details load. */
export function IncidentOverview({ incident, markers }: IncidentOverviewProps): ReactNode {
  const isTablet = useIsTablet();
  const userId = useUser()?.id;
  const handlerId = incident.triage?.handlerId;
  const hasOtherHandler =
    Boolean(handlerId) && handlerId !== userId && !isClosedStatus(incident.status);
  return (
    <>
      {!isTablet && <MapPreview incident={incident} markers={markers} />}
      {(hasOtherHandler || listFlags(incident).length > 0) && (
        <Row gap={6} isWrapping>
          <FlagBadges incident={incident} />
          {hasOtherHandler && <HandlerBadge incident={incident} />}
        </Row>
      )}
      {incident.description !== null && <Text selectable>{incident.description}</Text>}
    </>
  );
}
