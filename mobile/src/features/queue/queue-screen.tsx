import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsTablet } from '../../ui/use-is-tablet';
import { DeskLayout } from '../dispatch/desk-layout';
import { IncidentPane } from '../dispatch/incident-pane';
import { QueuePane } from './queue-pane';

function pushIncident(incidentId: string): void {
  router.navigate(`/incidents/${incidentId}`);
}

function selectIncident(incidentId?: string): void {
  router.setParams({ incidentId });
}

export function QueueScreen(): ReactNode {
  const { incidentId } = useLocalSearchParams<{ incidentId?: string }>();
  const openIncident = useIsTablet() ? selectIncident : pushIncident;
  return (
    <DeskLayout
      selectedId={incidentId}
      onOpenIncident={selectIncident}
      queue={<QueuePane selectedId={incidentId} onOpenIncident={openIncident} />}
      detail={
        incidentId && (
          <IncidentPane
            key={incidentId}
            incidentId={incidentId}
            onOpenIncident={selectIncident}
            onClose={selectIncident}
          />
        )
      }
    />
  );
}
