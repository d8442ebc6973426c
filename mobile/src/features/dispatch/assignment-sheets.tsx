import type { Assignment } from '@dispatch/common/api/assignments';
import {
  type EtaRequest,
  etaSchema,
  MAX_DISPATCHER_ETA_MINUTES,
} from '@dispatch/common/api/dispatch';
import { CREW_STATUSES, isStatusAfter } from '@dispatch/common/domain/incident-status';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatchMutation } from '../../queries/dispatch-queries';
import { changeAssignmentStatus } from '../../services/api/assignment-endpoints';
import { releaseUnit, setEta } from '../../services/api/dispatch-endpoints';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ChoiceList } from '../../ui/choice-list';
import { createFormResolver } from '../../ui/form-resolver';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';

interface AssignmentSheetProps {
  assignment: Assignment;
  isOnlyUnit: boolean;
  onClose: () => void;
}

export function RelayStatusSheet({
  assignment,
  isOnlyUnit,
  onClose,
}: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const statuses = CREW_STATUSES.filter((status) => isStatusAfter(status, assignment.status));
  const [status, setStatus] = useState(statuses[0] ?? 'completed');
  const relay = useDispatchMutation(
    (api) => changeAssignmentStatus(api, assignment.id, { status }),
    onClose,
  );
  return (
    <ConfirmSheet
      title={t('dispatch.relayTitle', { unit: assignment.unitName })}
      message={t('dispatch.relayMessage')}
      confirmLabel={t('dispatch.relayConfirm', {
        status: t(`incident.assignmentStatus.${status}`),
      })}
      variant="neutral"
      onConfirm={relay.mutate}
      onClose={onClose}
      isLoading={relay.isPending}
      error={relay.error}
    >
      <ChoiceList
        options={statuses.map((value) => ({
          value,
          label: t(`incident.assignmentStatus.${value}`),
        }))}
        value={status}
        onSelect={setStatus}
      />
      {isOnlyUnit && status === 'completed' && (
        <Text color="warning">{t('dispatch.completionWarning')}</Text>
      )}
    </ConfirmSheet>
  );
}

export function EtaSheet({ assignment, onClose }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<{ etaMinutes: string }>({
    defaultValues: { etaMinutes: '' },
    resolver: createFormResolver(etaSchema),
  });
  const change = useDispatchMutation(
    (api, request: EtaRequest) => setEta(api, assignment.id, request),
    onClose,
  );
  const submitForm = form.handleSubmit(({ etaMinutes }) =>
    change.mutate({ etaMinutes: Number(etaMinutes) }),
  );
  return (
    <ConfirmSheet
      title={t('dispatch.etaTitle', { unit: assignment.unitName })}
      message={t('dispatch.etaMessage')}
      confirmLabel={t('common.save')}
      variant="neutral"
      onConfirm={submitForm}
      onClose={onClose}
      isLoading={change.isPending}
      error={change.error}
    >
      <FormTextField
        control={form.control}
        name="etaMinutes"
        label={t('dispatch.etaLabel')}
        invalidMessage={t('dispatch.etaInvalid', { max: MAX_DISPATCHER_ETA_MINUTES })}
        keyboardType="number-pad"
        autoFocus
        onSubmitEditing={submitForm}
      />
      {assignment.estimate?.etaSource === 'dispatcher' && (
        <Button
          label={t('dispatch.clearEta')}
          variant="link"
          size="small"
          onPress={() => change.mutate({ etaMinutes: null })}
        />
      )}
    </ConfirmSheet>
  );
}

export function ReleaseSheet({ assignment, isOnlyUnit, onClose }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const release = useDispatchMutation((api) => releaseUnit(api, assignment.id), onClose);
  return (
    <ConfirmSheet
      title={t('dispatch.releaseUnit', { unit: assignment.unitName })}
      message={t(isOnlyUnit ? 'dispatch.releaseOnlyMessage' : 'dispatch.releaseMessage')}
      confirmLabel={t('dispatch.release')}
      onConfirm={release.mutate}
      onClose={onClose}
      isLoading={release.isPending}
      error={release.error}
    />
  );
}
