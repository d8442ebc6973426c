import type { Incident } from '@dispatch/common/api/incidents';
import { canCitizenCancel, isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { useNowMs } from '../../ui/use-now';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { isAcknowledgementOverdue } from './tracking-text';
import { WithdrawalButton } from './withdrawal-button';

/** Stands outside the sheet, so that no message or large text pushes the call button out of view. */
export function TrackingFooter({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  if (isClosedStatus(incident.status)) {
    return (
      <>
        <CallDispatchButton label={t('tracking.stillNeedHelp')} variant="outline" size="small" />
        <Button label={t('tracking.done')} onPress={navigateBack} />
      </>
    );
  }
  return (
    <>
      {isAcknowledgementOverdue(incident, nowMs) ? (
        <CallDispatchButton label={t('common.callHotline')} variant="danger" />
      ) : (
        <CallDispatchButton label={t('tracking.callDispatch')} />
      )}
      {canCitizenCancel(incident.status) && <WithdrawalButton incident={incident} />}
    </>
  );
}
