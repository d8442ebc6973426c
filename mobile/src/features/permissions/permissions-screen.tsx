import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUser } from '../../app-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenIntro } from '../../ui/screen-intro';
import { WelcomeHeader } from '../sign-in/welcome-header';
import { PermissionList } from './permission-list';
import { listPermissionNames } from './permission-names';

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { account, device } = useServices();
  const role = useUser()?.role ?? 'citizen';
  const requests = useMutation({
    async mutationFn() {
      for (const name of listPermissionNames(role)) await device[name].requestPermission();
    },
    onSettled() {
      account.onboardingSteps.delete('permissions');
      router.replace('/');
    },
  });
  return (
    <Screen
      header={<WelcomeHeader />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={requests.mutate}
          isLoading={requests.isPending}
        />
      }
    >
      <ScreenIntro
        icon={ShieldCheck}
        tone="success"
        title={t('permissions.title')}
        message={t('permissions.message')}
      />
      <PermissionList role={role} hasButtons={false} />
    </Screen>
  );
}
