import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../app-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { CallDispatchButton } from '../hotlines/call-dispatch-button';
import { getVerificationState } from './verification-state';

/** Explains why an SOS or report cannot be sent, and offers the hotline. */
export function VerificationRequiredSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const state = user && getVerificationState(user);
  if (!state || state === 'verified') return null;

  function openVerification(): void {
    onClose();
    router.navigate('/verification');
  }

  return (
    <ModalSheet
      title={t(`verification.${state}.title`)}
      onClose={onClose}
      footer={
        <>
          <CallDispatchButton label={t('common.callHotline')} variant="danger" />
          <Button
            label={t(`verification.${state}.action`)}
            variant="outline"
            onPress={openVerification}
          />
        </>
      }
    >
      <Banner tone="danger" icon={TriangleAlert} title={t('verification.sosNotSent')} />
      <Text color="textSecondary">{t(`verification.${state}.message`)}</Text>
    </ModalSheet>
  );
}
