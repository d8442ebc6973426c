import type { Role, User } from '@dispatch/common/api/users';
import { LANGUAGE_KEY } from '../../i18n/create-i18n';
import type { Services } from '../../services/create-services';

const HOME_ROUTES: Record<Role, string> = {
  citizen: '/home',
  dispatcher: '/queue',
  responder: '/assignment',
};

export function getFirstRoute({ account, device }: Services, user: User | null): string {
  if (!user) {
    const isFirstLaunch =
      !device.publicStorage.getString(LANGUAGE_KEY) && !account.getExpiredSession();
    return isFirstLaunch ? '/language' : '/sign-in';
  }
  const isCitizen = user.role === 'citizen';
  if (isCitizen && !user.villageCode) return '/sign-up';
  if (account.onboardingSteps.has('permissions')) return '/permissions';
  const isVerifying =
    account.onboardingSteps.has('verification') ||
    account.verificationDraft.store.getState().isCameraOpen;
  if (isCitizen && isVerifying && user.verification !== 'verified') return '/verification';
  return HOME_ROUTES[user.role];
}
