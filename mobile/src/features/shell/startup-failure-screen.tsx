import type { HotlineDirectory } from '@dispatch/common/api/hotlines';
import { NATIONAL_EMERGENCY_NUMBER } from '@dispatch/common/domain/phone-number';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from '../../i18n/create-i18n';
import type { Device } from '../../services/device';
import { HOTLINES_KEY } from '../../services/query-keys';
import { openPublicQueries } from '../../services/stored-queries';
import { CrashMessage } from './crash-message';

interface StartupFailureScreenProps extends Pick<Device, 'launcher' | 'publicStorage'> {
  onRetry: () => void;
}

/** The root component when the services cannot start. It reads only the unencrypted storage. */
export function StartupFailureScreen({
  launcher,
  publicStorage,
  onRetry,
}: StartupFailureScreenProps): ReactNode {
  const [i18n] = useState(() => createI18n(publicStorage));
  const { data } = openPublicQueries({ publicStorage }).readResult<HotlineDirectory>([
    HOTLINES_KEY,
  ]);

  function callNumber(phone: string): void {
    // Without a dialer, the number is already on the screen.
    launcher.openUrl(`tel:${phone}`).catch((error: Error) => console.warn('openUrl failed', error));
  }

  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <CrashMessage
          dispatchNumber={data?.dispatchNumber ?? NATIONAL_EMERGENCY_NUMBER}
          onCall={callNumber}
          onRetry={onRetry}
        />
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
