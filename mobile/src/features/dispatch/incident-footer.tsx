import type { IncidentDetail } from '@dispatch/common/api/incidents';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatchMutation } from '../../queries/dispatch-queries';
import { useOpenIncidents } from '../../queries/incident-queries';
import type { TriageRequest } from '@dispatch/common/api/dispatch';
import { changeTriage } from '../../services/api/dispatch-endpoints';
import { changeIncidentStatus } from '../../services/api/incident-endpoints';
import { Button, type ButtonProps } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { useBackPress } from '../../ui/use-back-press';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { getQueueSection, isUnacknowledged, sortByPriority } from '../queue/queue-sections';
import type { IncidentNavigationProps } from './incident-props';
import { FalseAlarmSheet, hasUnitArrived, ResolveSheet, TypeSheet } from './incident-sheets';
import { hasMessageRecipient, MoreActions, type SheetName } from './more-actions';
import { PinEditor } from './pin-editor';
import { MessageSheet, StaffNoteSheet } from './text-sheets';

const SHEETS = {
  type: TypeSheet,
  note: StaffNoteSheet,
  message: MessageSheet,
  resolve: ResolveSheet,
  falseAlarm: FalseAlarmSheet,
};

function MoreButton({
  isExpanded,
  onPress,
}: {
  isExpanded: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const icon = isExpanded ? ChevronDown : ChevronUp;
  return useIsLargeText() ? (
    <IconButton icon={icon} accessibilityLabel={t('dispatch.more')} onPress={onPress} />
  ) : (
    <Button label={t('dispatch.more')} icon={icon} variant="outline" onPress={onPress} />
  );
}

/** A caller who still waits for help needs news, so Resolve is not the next step. */
function getDefaultSheetName(incident: IncidentDetail): SheetName {
  if (isClosedStatus(incident.status)) return 'note';
  const isReadyToResolve =
    hasUnitArrived(incident) ||
    getQueueSection(incident) === 'confirm' ||
    incident.updates.at(-1)?.kind === 'no_longer_needed';
  if (isReadyToResolve) return 'resolve';
  return hasMessageRecipient(incident) ? 'message' : 'note';
}

export function IncidentFooter({ incident, onOpenIncident }: IncidentNavigationProps): ReactNode {
  const { t } = useTranslation();
  const { data: incidents = [] } = useOpenIncidents();
  const [panel, setPanel] = useState<SheetName | 'more' | null>(null);
  const closePanel = useCallback(() => setPanel(null), []);
  useBackPress(panel === 'more' ? closePanel : undefined);
  const change = useDispatchMutation((api, request: TriageRequest | 'acknowledge') =>
    request === 'acknowledge'
      ? changeIncidentStatus(api, incident.id, { status: 'acknowledged' })
      : changeTriage(api, incident.id, request),
  );
  const isClosed = isClosedStatus(incident.status);
  const Sheet = panel && panel !== 'more' && panel !== 'pin' && SHEETS[panel];

  function getMainAction(): ButtonProps {
    const clearedAttentionReason = incident.triage?.attentionReason ?? undefined;
    if (isUnacknowledged(incident)) {
      const request = incident.status === 'submitted' ? 'acknowledge' : { clearedAttentionReason };
      return {
        label: t('dispatch.acknowledge'),
        icon: Check,
        onPress: () => change.mutate(request),
      };
    }
    const newIncidents = incidents.filter(
      (other) => other.id !== incident.id && isUnacknowledged(other),
    );
    const [next] = sortByPriority(newIncidents);
    if (next) {
      const label = t('dispatch.nextNew', { newCount: newIncidents.length });
      return { label, icon: ArrowRight, variant: 'danger', onPress: () => onOpenIncident(next.id) };
    }
    const sheetName = getDefaultSheetName(incident);
    return {
      label: t(`dispatch.action.${sheetName}`),
      variant: 'outline',
      onPress: () => setPanel(sheetName),
    };
  }

  return (
    <>
      <ErrorBanner error={change.error} />
      <PinEditor incident={incident} isOpen={panel === 'pin'} onClose={closePanel} />
      {panel === 'more' && !isClosed && (
        <MoreActions
          incident={incident}
          onOpenSheet={setPanel}
          onChangeTriage={(request) => {
            change.mutate(request);
            closePanel();
          }}
        />
      )}
      <Row gap={8}>
        <Button {...getMainAction()} isLoading={change.isPending} style={styles.mainAction} />
        {!isClosed && (
          <MoreButton
            isExpanded={panel === 'more'}
            onPress={() => setPanel(panel === 'more' ? null : 'more')}
          />
        )}
      </Row>
      {Sheet && <Sheet incident={incident} onClose={closePanel} />}
    </>
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
});
