import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance, formatTimer } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Divider } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { useAgeMs } from '../../ui/use-now';
import { formatEtaMinutes, formatIncidentVillage } from '../incident/incident-text';
import { LatestNote, listNotes } from '../incident/latest-note';
import { IncidentBrief } from './incident-brief';
import { SceneBadges } from './scene-badges';
import type { ActiveAssignment } from './use-active-assignment';

function AssignmentAge({ assignment, incident }: ActiveAssignment): ReactNode {
  return (
    <Text variant="secondary" isTabular>
      #{incident.number} · {formatTimer(useAgeMs(assignment.createdAt))}
    </Text>
  );
}

function LabeledValue({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Column accessible style={{ flexGrow: 1 }}>
      <Text variant="heading">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </Column>
  );
}

function TravelFacts({
  assignment: { estimate },
  incident: { accuracyM },
}: ActiveAssignment): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12} align="flex-start" isWrapping>
      {estimate && (
        <>
          <LabeledValue
            value={t('common.minutes', { minutes: formatEtaMinutes(estimate) })}
            label={t(`assignment.etaSource.${estimate.etaSource}`)}
          />
          <LabeledValue
            value={formatDistance(t, estimate.distanceM)}
            label={t('assignment.distance')}
          />
        </>
      )}
      {accuracyM !== null && (
        <LabeledValue value={formatDistance(t, accuracyM)} label={t('assignment.accuracy')} />
      )}
    </Row>
  );
}

export function NewAssignmentSummary(active: ActiveAssignment): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { incident } = active;
  const { locationSource } = incident;
  const note = listNotes(incident).at(-1);
  // On a short screen a note replaces the figures.
  const isCompact = isShortScreen && note !== undefined;
  return (
    <>
      <Row gap={8} justify="space-between" isWrapping role="alert" aria-live="assertive">
        <Badge tone="danger" icon={BellRing} label={t('assignment.new')} />
        <Column aria-live="off">
          <AssignmentAge {...active} />
        </Column>
      </Row>
      <Column gap={2}>
        <Text role="heading" variant={isShortScreen ? 'heading' : 'title'}>
          {formatIncidentVillage(t, incident)}
        </Text>
        {locationSource !== 'gps' && !isShortScreen && (
          <Text color="textSecondary">{t(`incident.locationSource.${locationSource}`)}</Text>
        )}
      </Column>
      <IncidentBrief incident={incident} maxLineCount={isShortScreen ? 1 : 2} />
      {note && <LatestNote note={note} />}
      <SceneBadges {...active} />
      {!isShortScreen && <Divider />}
      {!isCompact && <TravelFacts {...active} />}
    </>
  );
}
