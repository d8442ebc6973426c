import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from './button';
import { ErrorBanner } from './error-banner';
import { ModalSheet, type ModalSheetProps } from './modal-sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Omit<ModalSheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  onConfirm: () => void;
  isLoading?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onClose,
  isLoading,
  error,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={variant}
            onPress={onConfirm}
            isLoading={isLoading}
          />
          <Button label={cancelLabel ?? t('common.goBack')} variant="outline" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </ModalSheet>
  );
}
