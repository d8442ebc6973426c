import type { IncidentDetail } from '@dispatch/common/api/incidents';
import { findPrimaryAssignment } from '@dispatch/common/domain/incident-progress';
import { canCitizenCancel, isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList, Divider, Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { CitizenTimeline } from '../incident/citizen-timeline';
import {
  formatIncidentTitle,
  formatIncidentVillage,
  formatLocationSource,
} from '../incident/incident-text';
import { IncidentMedia } from '../media/incident-media';
import { AssignedUnitRow } from './assigned-unit-row';
import { WithdrawalButton } from './withdrawal-button';

interface TrackingDetailsProps {
  incident: IncidentDetail;
  onMovePin: () => void;
}

/** What pulling the sheet up reveals. */
export function TrackingDetails({ incident, onMovePin }: TrackingDetailsProps): ReactNode {
  const { t } = useTranslation();
  const isOpen = !isClosedStatus(incident.status);
  const primaryAssignment = findPrimaryAssignment(incident.assignments);
  const otherAssignments = incident.assignments.filter((other) => other !== primaryAssignment);
  const isLargeText = useIsLargeText();
  const movePinButton = isOpen && (
    <Button
      label={t('tracking.pin.move')}
      variant="link"
      size="small"
      onPress={onMovePin}
      style={{ paddingHorizontal: 0 }}
    />
  );
  return (
    <>
      <Divider />
      {otherAssignments.length > 0 && (
        <Section title={t('tracking.otherUnits')}>
          {otherAssignments.map((assignment) => (
            <AssignedUnitRow key={assignment.id} assignment={assignment} />
          ))}
        </Section>
      )}
      <Section title={t('incident.timelineTitle')}>
        <CitizenTimeline incident={incident} />
      </Section>
      <Section title={t('tracking.requestNumber', { number: incident.number })}>
        <CardList>
          {incident.type !== 'unspecified' && (
            <ListRow
              title={formatIncidentTitle(t, incident)}
              subtitle={incident.description ?? undefined}
            />
          )}
          <ListRow
            title={formatIncidentVillage(t, incident)}
            subtitle={formatLocationSource(t, incident)}
            trailing={!isLargeText && movePinButton}
          >
            {isLargeText && <Row>{movePinButton}</Row>}
          </ListRow>
        </CardList>
      </Section>
      <IncidentMedia incident={incident} />
      {isOpen && !canCitizenCancel(incident.status) && <WithdrawalButton incident={incident} />}
    </>
  );
}
