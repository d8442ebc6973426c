import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { SplashScreen } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Button } from '../../ui/button';
import { MessageState } from '../../ui/message-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface CrashMessageProps {
  dispatchNumber: string;
  onCall: (phone: string) => void;
  onRetry: () => void;
}

/** Uses no service, so that it also renders when the services fail to start. */
export function CrashMessage({ dispatchNumber, onCall, onRetry }: CrashMessageProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <KeyboardProvider>
      <Screen
        footer={
          <>
            <Button
              label={t('common.callHotline')}
              icon={Phone}
              variant="danger"
              onPress={() => onCall(dispatchNumber)}
            />
            <Button
              label={t('common.retry')}
              icon={RefreshCw}
              variant="outline"
              onPress={onRetry}
            />
          </>
        }
      >
        <MessageState
          icon={TriangleAlert}
          tone="danger"
          title={t('delivery.crashTitle')}
          message={t('delivery.crashMessage')}
        >
          <Text variant="display" align="center" isTabular selectable>
            {formatPhoneNumber(dispatchNumber)}
          </Text>
        </MessageState>
      </Screen>
    </KeyboardProvider>
  );
}
