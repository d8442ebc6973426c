import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';

interface CancelRequestButtonProps {
  /** `noLongerNeeded` is for a request that a dispatcher has seen, which only they can close. */
  kind: 'cancel' | 'noLongerNeeded';
  onConfirm: () => void;
}

export function CancelRequestButton({ kind, onConfirm }: CancelRequestButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmCancellation(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button
        label={t(`sos.${kind}.label`)}
        variant={kind === 'cancel' ? 'plain' : 'dangerOutline'}
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`sos.${kind}.title`)}
          message={t(`sos.${kind}.message`)}
          confirmLabel={t(`sos.${kind}.confirm`)}
          onConfirm={confirmCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
