import type { TravelEstimate } from '@dispatch/common/api/routes';
import { CREW_STATUSES } from '@dispatch/common/domain/incident-status';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { StepBar } from '../../ui/step-bar';
import { Text } from '../../ui/text';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { useCallNumber } from '../hotlines/use-call-number';
import { EtaTile } from '../incident/eta-tile';
import { formatIncidentTitle, formatIncidentVillage } from '../incident/incident-text';
import { LatestNote, listNotes } from '../incident/latest-note';
import { SceneBadges } from './scene-badges';
import type { ActiveAssignment } from './use-active-assignment';
import { useNavigationApp } from './use-navigation-app';

export function AssignmentSummary({
  assignment,
  incident,
  estimate,
}: ActiveAssignment & { estimate: TravelEstimate | null }): ReactNode {
  const { t } = useTranslation();
  const callNumber = useCallNumber();
  const openNavigationApp = useNavigationApp();
  const isShortScreen = useIsShortScreen();
  const { destination, status } = assignment;
  const isTransporting = status === 'transporting';
  const target = status === 'en_route' ? incident : destination;
  const phone = isTransporting ? undefined : (incident.contactPhone ?? incident.reporter?.phone);
  const hasSceneContact = !incident.isReporterAtScene && incident.contactPhone !== null;
  const note = listNotes(incident).at(-1);
  // On a short screen a note replaces the description and the steps, so the buttons stay in view.
  const isCompact = isShortScreen && note !== undefined;
  return (
    <>
      <Row gap={12}>
        <Column flex={1} gap={2}>
          <Text role="heading" variant="heading">
            {isTransporting
              ? (destination?.name ?? t('incident.progress.transporting'))
              : formatIncidentVillage(t, incident)}
          </Text>
          <Text variant={isShortScreen ? 'secondary' : 'body'} color="textSecondary">
            {formatIncidentTitle(t, incident)} · #{incident.number}
          </Text>
        </Column>
        {estimate && <EtaTile estimate={estimate} />}
      </Row>
      {!isTransporting && !isCompact && incident.description !== null && (
        <Text numberOfLines={isShortScreen ? 1 : 2}>{incident.description}</Text>
      )}
      {note && <LatestNote note={note} />}
      {!isTransporting && <SceneBadges assignment={assignment} incident={incident} />}
      {!isCompact && (
        <StepBar
          labels={CREW_STATUSES.map((step) => t(`incident.assignmentStatus.${step}`))}
          currentIndex={CREW_STATUSES.findIndex((step) => step === status)}
        />
      )}
      <Row gap={8} align="stretch" isWrapping>
        {phone !== undefined && (
          <Button
            label={t(hasSceneContact ? 'assignment.callScene' : 'assignment.callCaller')}
            icon={Phone}
            variant="outline"
            onPress={() => callNumber(phone)}
            style={styles.button}
          />
        )}
        {(!phone || !target) && (
          <CallDispatchButton
            label={t('duty.dispatch')}
            accessibilityLabel={t('duty.callDispatch')}
            variant="outline"
            style={styles.button}
          />
        )}
        {target && (
          <Button
            label={t('assignment.navigate')}
            icon={Navigation}
            variant="outline"
            onPress={() => openNavigationApp(target)}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
