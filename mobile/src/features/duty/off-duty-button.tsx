import type { Unit } from '@dispatch/common/api/units';
import Power from 'lucide-react-native/icons/power';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleetMutation } from '../../queries/unit-queries';
import { changeDuty } from '../../services/api/fleet-endpoints';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';

export function OffDutyButton({ unit }: { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const dutyChange = useFleetMutation((api) => changeDuty(api, unit.id, false));
  return (
    <>
      <Button
        label={t('duty.goOffDuty')}
        icon={Power}
        variant="outline"
        onPress={() => setIsConfirming(true)}
        style={{ flexGrow: 1 }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('duty.confirmOffTitle', { unit: unit.name })}
          message={t('duty.confirmOffMessage')}
          confirmLabel={t('duty.goOffDuty')}
          variant="neutral"
          onConfirm={dutyChange.mutate}
          onClose={() => setIsConfirming(false)}
          isLoading={dutyChange.isPending}
          error={dutyChange.error}
        />
      )}
    </>
  );
}
