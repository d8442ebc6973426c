import type { StatusRequest } from '@dispatch/common/api/incident-requests';
import type { Incident } from '@dispatch/common/api/incidents';
import { FALSE_ALARM_LIMIT } from '@dispatch/common/api/users';
import {
  INCIDENT_OUTCOMES,
  type IncidentOutcome,
  isStatusAfter,
} from '@dispatch/common/domain/incident-status';
import { INCIDENT_TYPES } from '@dispatch/common/domain/incident-type';
import type { UseMutationResult } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeTriage, useDispatchMutation } from '../../queries/dispatch-queries';
import { changeIncidentStatus } from '../../services/api/incident-endpoints';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ErrorBanner } from '../../ui/error-banner';
import { ModalSheet } from '../../ui/modal-sheet';
import { ChoiceList } from '../../ui/choice-list';
import type { IncidentProps, IncidentSheetProps } from './incident-props';

export function TypeSheet({ incident, onClose }: IncidentSheetProps): ReactNode {
  const { t } = useTranslation();
  const change = useChangeTriage(incident.id, onClose);
  return (
    <ModalSheet title={t('dispatch.action.type')} onClose={onClose}>
      <ErrorBanner error={change.error} />
      <ChoiceList
        options={INCIDENT_TYPES.map((value) => ({ value, label: t(`incident.type.${value}`) }))}
        value={change.isPending ? change.variables.type : incident.type}
        onSelect={(type) => change.mutate({ type })}
      />
    </ModalSheet>
  );
}

function ClosureEffects({
  incident: { assignments, linkedReports = [] },
}: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const units = assignments.map((assignment) => assignment.unitName).join(', ');
  return (
    <>
      {assignments.length > 0 && (
        <Banner tone="warning" icon={Info} title={t('dispatch.unitsReleased', { units })} />
      )}
      {linkedReports.length > 0 && (
        <Banner
          tone="neutral"
          icon={Info}
          title={t('links.stayOpen', { count: linkedReports.length })}
        />
      )}
    </>
  );
}

function useClosure({
  incident,
  onClose,
}: IncidentSheetProps): UseMutationResult<Incident, Error, StatusRequest> {
  // The sheet covers the timeline, so an entry that arrives while it is open has not been seen.
  const [lastSeenUpdateId] = useState(incident.updates.at(-1)?.id);
  return useDispatchMutation(
    (api, request) => changeIncidentStatus(api, incident.id, { ...request, lastSeenUpdateId }),
    onClose,
  );
}

/** The incident's own status does not tell: it stays `on_scene` after that unit is released. */
export function hasUnitArrived({ assignments }: Incident): boolean {
  return assignments.some(({ status }) => isStatusAfter(status, 'en_route'));
}

export function ResolveSheet({ incident, onClose }: IncidentSheetProps): ReactNode {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<IncidentOutcome | undefined>(
    hasUnitArrived(incident) ? 'assisted' : undefined,
  );
  const closure = useClosure({ incident, onClose });
  return (
    <ModalSheet
      title={t('dispatch.resolveTitle', { number: incident.number })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={closure.error} />
          <Button
            label={t('dispatch.resolveConfirm')}
            isDisabled={!outcome}
            isLoading={closure.isPending}
            onPress={() => closure.mutate({ status: 'resolved', outcome })}
          />
        </>
      }
    >
      <ClosureEffects incident={incident} />
      <ChoiceList
        options={INCIDENT_OUTCOMES.map((value) => ({
          value,
          label: t(`dispatch.outcome.${value}`),
        }))}
        value={outcome}
        onSelect={setOutcome}
      />
    </ModalSheet>
  );
}

export function FalseAlarmSheet({ incident, onClose }: IncidentSheetProps): ReactNode {
  const { t } = useTranslation();
  const closure = useClosure({ incident, onClose });
  const reachesLimit = (incident.reporter?.falseAlarmCount ?? 0) + 1 >= FALSE_ALARM_LIMIT;
  return (
    <ConfirmSheet
      title={t('dispatch.falseAlarmTitle', { number: incident.number })}
      message={t(
        incident.reporter ? 'dispatch.falseAlarmMessage' : 'dispatch.falseAlarmCallMessage',
      )}
      confirmLabel={t('dispatch.falseAlarmConfirm')}
      onConfirm={() => closure.mutate({ status: 'false_alarm' })}
      onClose={onClose}
      isLoading={closure.isPending}
      error={closure.error}
    >
      {reachesLimit && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t('dispatch.thirdFalseAlarmTitle')}
          message={t('dispatch.thirdFalseAlarmMessage')}
        />
      )}
      <ClosureEffects incident={incident} />
    </ConfirmSheet>
  );
}
