import type { ProfileRequest } from '@dispatch/common/api/users';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { recordConsent, saveProfile } from '../../services/api/account-endpoints';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { FieldError } from '../../ui/field-error';
import { ChoiceRow } from '../../ui/choice-row';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { SignOutButton } from '../settings/sign-out-button';
import { HotlinesButton } from '../sign-in/welcome-header';
import { PrivacyNoticeSheet } from './privacy-notice-sheet';
import { ProfileFields, useProfileForm } from './profile-form';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, session, account } = useServices();
  const form = useProfileForm();
  const [hasConsented, setHasConsented] = useState(false);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const signUp = useMutation({
    async mutationFn(profile: ProfileRequest) {
      await recordConsent(api);
      return saveProfile(api, profile);
    },
    onSuccess(user) {
      session.updateUser(user);
      account.onboardingSteps.add('verification');
      router.replace('/');
    },
  });
  const isConsentMissing = form.formState.isSubmitted && !hasConsented;

  return (
    <Screen
      header={<LargeHeader title={t('profile.signUpTitle')} trailing={<HotlinesButton />} />}
      footer={
        <>
          {isConsentMissing && <FieldError message={t('privacy.consentRequired')} />}
          <ErrorBanner error={signUp.error} />
          <Button
            label={t('common.continue')}
            onPress={form.handleSubmit((profile) => hasConsented && signUp.mutate(profile))}
            isLoading={signUp.isPending}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('profile.signUpMessage')}</Text>
      <ProfileFields control={form.control} />
      <CardList>
        <ChoiceRow
          role="checkbox"
          title={t('privacy.consentTitle')}
          subtitle={t('privacy.consentMessage')}
          isSelected={hasConsented}
          onPress={() => setHasConsented(!hasConsented)}
        />
        <Button
          label={t('privacy.read')}
          variant="link"
          size="small"
          onPress={() => setIsNoticeOpen(true)}
        />
      </CardList>
      <SignOutButton label={t('profile.useAnotherNumber')} variant="plain" size="small" />
      {isNoticeOpen && <PrivacyNoticeSheet onClose={() => setIsNoticeOpen(false)} />}
    </Screen>
  );
}
