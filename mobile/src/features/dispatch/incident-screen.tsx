import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DeskLayout } from './desk-layout';
import { IncidentPane } from './incident-pane';

/** Replaces the incident in place, so Back still leads to the queue. */
function showIncident(id: string): void {
  router.setParams({ id });
}

export function IncidentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pane = <IncidentPane key={id} incidentId={id} onOpenIncident={showIncident} />;
  return <DeskLayout selectedId={id} onOpenIncident={showIncident} detail={pane} />;
}
