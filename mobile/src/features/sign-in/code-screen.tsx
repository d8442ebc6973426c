import { CODE_LENGTH } from '@dispatch/common/api/auth';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatError, formatTimer } from '../../i18n/format';
import { isPermanentError, RequestError } from '../../services/api/request-error';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { FieldError } from '../../ui/field-error';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenIntro } from '../../ui/screen-intro';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { CodeInput } from './code-input';
import { useCodeRequest } from './use-code-request';
import { useCodeVerification } from './use-code-verification';
import { HotlinesButton } from './welcome-header';

const NO_BREAK_SPACE = '\u00A0';

function formatCodeError(t: TFunction, error: Error): string {
  if (!(error instanceof RequestError) || error.code !== 'invalid_code')
    return formatError(t, error);
  const count = Number(error.details.remainingAttemptCount);
  return count > 0 ? t('signIn.wrongCode', { count }) : t('errors.too_many_attempts');
}

export function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ phone?: string; resendDelayMs?: string }>();
  const { phone = '' } = params;
  const [code, setCode] = useState('');
  const verification = useCodeVerification(phone);
  const { codeRequest, resendDelayMs } = useCodeRequest(Number(params.resendDelayMs ?? 0));

  /** A code that never reached the server stays in the boxes for another try. */
  function submitCode(completeCode: string): void {
    verification.mutate(completeCode, {
      onError: (error) => isPermanentError(error) && setCode(''),
    });
  }

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) return;
    verification.reset();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  function resendCode(): void {
    codeRequest.mutate(phone, {
      onSuccess() {
        verification.reset();
        setCode('');
        showToast('success', t('signIn.codeResent'));
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader trailing={<HotlinesButton />} />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => submitCode(code)}
          isLoading={verification.isPending}
          isDisabled={code.length < CODE_LENGTH}
        />
      }
    >
      <ScreenIntro
        icon={MessageSquareText}
        tone="progress"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', {
          phone: formatPhoneNumber(phone).replaceAll(' ', NO_BREAK_SPACE),
        })}
      />
      <CodeInput code={code} isInvalid={verification.isError} onChange={changeCode} />
      {verification.error && <FieldError message={formatCodeError(t, verification.error)} />}
      {resendDelayMs > 0 ? (
        <Text variant="secondary">
          {t('signIn.resendIn', { timer: formatTimer(resendDelayMs) })}
        </Text>
      ) : (
        <>
          <Button
            label={t('signIn.resend')}
            variant="outline"
            size="small"
            onPress={resendCode}
            isLoading={codeRequest.isPending}
          />
          <ErrorBanner error={codeRequest.error} />
        </>
      )}
    </Screen>
  );
}
