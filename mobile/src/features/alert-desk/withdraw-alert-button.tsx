import type { ManagedAlert } from '@dispatch/common/api/alerts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawAlert } from '../../queries/alert-queries';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';

interface WithdrawAlertButtonProps {
  alert: ManagedAlert;
  onWithdrawn: (confirmationText: string) => void;
}

export function WithdrawAlertButton({ alert, onWithdrawn }: WithdrawAlertButtonProps): ReactNode {
  const { t } = useTranslation();
  const withdrawal = useWithdrawAlert(alert.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const action = alert.status === 'draft' ? 'dismiss' : 'withdraw';

  function finishWithdrawal(): void {
    setIsConfirming(false);
    onWithdrawn(t(`alertDesk.${action}.done`));
  }

  return (
    <>
      <Button
        label={t(`alertDesk.${action}.button`)}
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`alertDesk.${action}.title`)}
          message={t(`alertDesk.${action}.message`)}
          confirmLabel={t(`alertDesk.${action}.button`)}
          onConfirm={() => withdrawal.mutate(undefined, { onSuccess: finishWithdrawal })}
          onClose={() => setIsConfirming(false)}
          isLoading={withdrawal.isPending}
          error={withdrawal.error}
        />
      )}
    </>
  );
}
