import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../ui/modal-sheet';
import { LanguageOptions } from './language-options';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('settings.language')} onClose={onClose}>
      <LanguageOptions onSelect={onClose} />
    </ModalSheet>
  );
}
