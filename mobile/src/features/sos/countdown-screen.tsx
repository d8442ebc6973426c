import { Redirect, Stack } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { sendSos } from '../../services/sos-request';
import { navigateBack } from '../../ui/back-button';
import { showToast } from '../../ui/toast';
import { Countdown } from './countdown';

export function CountdownScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [tappedAtMs] = useState(services.clock.getTimeMs);
  const [requestId, setRequestId] = useState<string>();

  useEffect(() => services.locationReporter.citizen.prepareSharing(), [services]);

  function cancelSos(): void {
    navigateBack();
    showToast('info', t('sos.countdownCancelled'));
  }

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false, animation: 'fade' }} />
      <Countdown
        onFinish={() => setRequestId(sendSos(services, tappedAtMs))}
        onCancel={cancelSos}
      />
      {/* It waits for focus. router.replace would replace a screen that a notification tap opened. */}
      {requestId !== undefined && <Redirect href={`/sending/${requestId}`} />}
    </>
  );
}
