import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet';

export function DiscardSheet(props: { onConfirm: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('profile.discard.title')}
      message={t('profile.discard.message')}
      confirmLabel={t('profile.discard.confirm')}
      cancelLabel={t('profile.discard.cancel')}
    />
  );
}
