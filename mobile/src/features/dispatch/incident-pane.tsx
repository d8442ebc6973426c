import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuggestedUnits } from '../../queries/assignment-queries';
import { useIncident, useOpenIncidents } from '../../queries/incident-queries';
import { Card, Section } from '../../ui/card';
import { LiveDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { useBackPress } from '../../ui/use-back-press';
import { LatestNote, listNotes } from '../incident/latest-note';
import { createStaffMarkers } from '../incident/scene-markers';
import { Timeline } from '../incident/timeline';
import { IncidentMedia } from '../media/incident-media';
import { CallerSummary } from './caller-summary';
import { DuplicateSuggestions } from './duplicate-suggestions';
import { IncidentBanners } from './incident-banners';
import { IncidentFacts } from './incident-facts';
import { IncidentFallback } from './incident-fallback';
import { IncidentFooter } from './incident-footer';
import { IncidentHeader } from './incident-header';
import { IncidentOverview } from './incident-overview';
import type { IncidentNavigationProps } from './incident-props';
import { IncidentUnits } from './incident-units';
import { LinkedReports } from './linked-reports';

function IncidentDetails(navigationProps: IncidentNavigationProps): ReactNode {
  const { t } = useTranslation();
  const { incident } = navigationProps;
  const isOpen = !isClosedStatus(incident.status);
  const note = listNotes(incident).at(-1);
  return (
    <>
      {note && <LatestNote note={note} />}
      <CallerSummary incident={incident} />
      {isOpen && !incident.isLinked && <DuplicateSuggestions {...navigationProps} />}
      {isOpen && <IncidentUnits incident={incident} />}
      <IncidentMedia incident={incident} />
      <IncidentFacts incident={incident} />
      <Section title={t('incident.timelineTitle')}>
        <Card>
          <Timeline updates={incident.updates} />
        </Card>
      </Section>
    </>
  );
}

interface IncidentPaneProps {
  incidentId: string;
  onOpenIncident: (incidentId: string) => void;
  /** For the pane beside the queue, which has a Close button instead of Back. */
  onClose?: () => void;
}

export function IncidentPane({
  incidentId,
  onOpenIncident,
  onClose,
}: IncidentPaneProps): ReactNode {
  const query = useIncident(incidentId);
  const { data: openIncidents } = useOpenIncidents();
  // Loads the units beside the incident instead of after it, which saves a round trip.
  useSuggestedUnits(incidentId);
  useBackPress(onClose);
  const detail = query.data;
  const incident = detail ?? openIncidents?.find(({ id }) => id === incidentId);
  const navigationProps = detail && { incident: detail, onOpenIncident };
  return (
    <Screen
      header={<IncidentHeader incident={incident} onClose={onClose} />}
      footer={navigationProps && <IncidentFooter {...navigationProps} />}
      onRefresh={query.refetch}
    >
      <LiveDataBanner query={query} />
      {navigationProps && <IncidentBanners {...navigationProps} />}
      {navigationProps && <LinkedReports {...navigationProps} />}
      {incident && (
        <IncidentOverview incident={incident} markers={detail && createStaffMarkers(detail)} />
      )}
      {navigationProps ? (
        <IncidentDetails {...navigationProps} />
      ) : (
        <IncidentFallback query={query} incident={incident} />
      )}
    </Screen>
  );
}
