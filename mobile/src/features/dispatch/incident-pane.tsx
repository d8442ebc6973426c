import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../app-context';
import { useSuggestedUnits } from '../../queries/assignment-queries';
import { useIncident, useOpenIncidents } from '../../queries/incident-queries';
import { Card, Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { LiveDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useBackPress } from '../../ui/use-back-press';
import { useIsTablet } from '../../ui/use-is-tablet';
import { LatestNote, listNotes } from '../incident/latest-note';
import { createStaffMarkers } from '../incident/scene-markers';
import { Timeline } from '../incident/timeline';
import { IncidentMedia } from '../media/incident-media';
import { FlagBadges, listFlags } from '../queue/incident-badges';
import { HandlerBadge } from '../queue/incident-handler';
import { CallerSummary } from './caller-summary';
import { DuplicateSuggestions } from './duplicate-suggestions';
import { IncidentBanners } from './incident-banners';
import { IncidentFacts } from './incident-facts';
import { IncidentFallback } from './incident-fallback';
import { IncidentFooter } from './incident-footer';
import { IncidentHeader } from './incident-header';
import { IncidentUnits } from './incident-units';
import { LinkedReports } from './linked-reports';
import { MapPreview } from './map-preview';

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
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const userId = useUser()?.id;
  const query = useIncident(incidentId);
  // Loads the units beside the incident instead of after it, which saves a round trip.
  useSuggestedUnits(incidentId);
  useBackPress(onClose);
  const incident = query.data;
  const summary = useOpenIncidents().data?.find(({ id }) => id === incidentId);
  const header = <IncidentHeader incident={incident ?? summary} onClose={onClose} />;
  if (!incident) {
    return (
      <Screen header={header}>
        <IncidentFallback query={query} summary={summary} />
      </Screen>
    );
  }
  const isOpen = !isClosedStatus(incident.status);
  const handlerId = incident.triage?.handlerId;
  const hasOtherHandler = isOpen && Boolean(handlerId) && handlerId !== userId;
  const note = listNotes(incident).at(-1);
  const navigationProps = { incident, onOpenIncident };
  return (
    <Screen
      header={header}
      footer={<IncidentFooter {...navigationProps} />}
      onRefresh={query.refetch}
    >
      <LiveDataBanner query={query} />
      <IncidentBanners {...navigationProps} />
      <LinkedReports {...navigationProps} />
      {!isTablet && <MapPreview incident={incident} markers={createStaffMarkers(incident)} />}
      {(hasOtherHandler || listFlags(incident).length > 0) && (
        <Row gap={6} isWrapping>
          <FlagBadges incident={incident} />
          {hasOtherHandler && <HandlerBadge incident={incident} />}
        </Row>
      )}
      {incident.description !== null && <Text selectable>{incident.description}</Text>}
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
    </Screen>
  );
}
