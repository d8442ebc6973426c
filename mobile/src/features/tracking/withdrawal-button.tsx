import type { Incident } from '@dispatch/common/api/incidents';
import { canCitizenCancel } from '@dispatch/common/domain/incident-status';
import type { ReactNode } from 'react';
import { useServices } from '../../app-context';
import { CancelRequestButton } from '../sos/cancel-request-button';
import { useCancellationState } from './use-cancellation-state';

/** The server decides on arrival whether the withdrawal cancels the incident or becomes a note. */
export function WithdrawalButton({ incident }: { incident: Incident }): ReactNode {
  const { outbox } = useServices();
  if (useCancellationState(incident.id)) return null;
  return (
    <CancelRequestButton
      kind={canCitizenCancel(incident.status) ? 'cancel' : 'noLongerNeeded'}
      onConfirm={() => outbox.enqueue({ kind: 'withdrawal', incidentId: incident.id })}
    />
  );
}
