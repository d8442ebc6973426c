import type { ProfileRequest } from '@dispatch/common/api/users';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUser } from '../../app-context';
import { saveProfile } from '../../services/api/account-endpoints';
import { navigateBack } from '../../ui/back-button';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { showToast } from '../../ui/toast';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';
import { ProfileFields, useProfileForm } from './profile-form';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const user = useUser();
  const form = useProfileForm();
  const { isDirty, dirtyFields } = form.formState;
  const { discardSheet, allowNavigation } = useDiscardConfirmation(isDirty);
  const update = useMutation({
    mutationFn: (profile: ProfileRequest) => saveProfile(api, profile),
    onSuccess(savedUser) {
      session.updateUser(savedUser);
      showToast('success', t('profile.saved'));
      allowNavigation();
      navigateBack();
    },
  });
  const isVerifiedCitizen = user?.role === 'citizen' && user.verification === 'verified';

  return (
    <Screen
      header={<ScreenHeader title={t('profile.editTitle')} />}
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button
            label={t('common.save')}
            onPress={form.handleSubmit((profile) => update.mutate(profile))}
            isLoading={update.isPending}
          />
        </>
      }
    >
      <ProfileFields control={form.control} />
      {isVerifiedCitizen && (dirtyFields.fullName || dirtyFields.birthdate) && (
        <Banner
          tone="progress"
          icon={Info}
          title={t('profile.identityReviewTitle')}
          message={t('profile.identityReviewMessage')}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
