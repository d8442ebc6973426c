import type { MediaKind } from '@dispatch/common/api/media';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../ui/confirm-sheet';

interface RemoveMediaSheetProps {
  kind: MediaKind;
  onRemove: () => Promise<void>;
  onClose: () => void;
}

export function RemoveMediaSheet({ kind, onRemove, onClose }: RemoveMediaSheetProps): ReactNode {
  const { t } = useTranslation();
  const removal = useMutation({ mutationFn: onRemove, onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t(`media.removeTitle.${kind}`)}
      message={t('media.removeMessage')}
      confirmLabel={t('media.remove')}
      onConfirm={removal.mutate}
      onClose={onClose}
      isLoading={removal.isPending}
      error={removal.error}
    />
  );
}
