import {
  CODE_RESEND_INTERVAL_MS,
  type CodeRequest,
  codeRequestSchema,
} from '@dispatch/common/api/auth';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { formatTimer } from '../../i18n/format';
import { hasErrorCode } from '../../services/api/request-error';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { createFormResolver } from '../../ui/form-resolver';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ScreenIntro } from '../../ui/screen-intro';
import { FormTextField } from '../../ui/text-field';
import { LanguageSheet } from '../language/language-sheet';
import { ExpiredSessionNotice } from './expired-session-notice';
import { useCodeRequest } from './use-code-request';
import { WelcomeHeader } from './welcome-header';

function openCodeScreen(phone: string, resendDelayMs: number): void {
  router.navigate({ pathname: '/code', params: { phone, resendDelayMs } });
}

export function PhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const [expiredSession] = useState(useServices().account.getExpiredSession);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const { codeRequest, resendDelayMs } = useCodeRequest();
  const form = useForm<CodeRequest>({
    defaultValues: { phone: formatPhoneNumber(expiredSession?.phone ?? '') },
    resolver: createFormResolver(codeRequestSchema),
  });
  const submitForm = form.handleSubmit(({ phone }) =>
    codeRequest.mutate(phone, { onSuccess: () => openCodeScreen(phone, CODE_RESEND_INTERVAL_MS) }),
  );
  const isRateLimited = hasErrorCode(codeRequest.error, 'rate_limited') && resendDelayMs > 0;

  return (
    <Screen
      header={
        <WelcomeHeader>
          <IconButton
            icon={Languages}
            accessibilityLabel={t('settings.language')}
            onPress={() => setIsChoosingLanguage(true)}
          />
        </WelcomeHeader>
      }
      footer={
        <>
          {isRateLimited ? (
            <Banner
              tone="warning"
              icon={Clock}
              title={t('signIn.resendIn', { timer: formatTimer(resendDelayMs) })}
            />
          ) : (
            <ErrorBanner error={codeRequest.error} />
          )}
          <Button
            label={t('signIn.sendCode')}
            onPress={submitForm}
            isLoading={codeRequest.isPending}
          />
        </>
      }
    >
      {expiredSession && (
        <ExpiredSessionNotice hasUnsentRequest={expiredSession.hasUnsentRequest} />
      )}
      {!expiredSession?.hasUnsentRequest && (
        <ScreenIntro
          icon={Smartphone}
          tone="progress"
          title={t('signIn.title')}
          message={t('signIn.message')}
        />
      )}
      <FormTextField
        control={form.control}
        name="phone"
        label={t('signIn.phoneLabel')}
        placeholder={t('signIn.phonePlaceholder')}
        invalidMessage={t('signIn.phoneInvalid')}
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('signIn.useEarlierCode')}
        variant="link"
        size="small"
        onPress={form.handleSubmit(({ phone }) => openCodeScreen(phone, resendDelayMs))}
      />
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </Screen>
  );
}
