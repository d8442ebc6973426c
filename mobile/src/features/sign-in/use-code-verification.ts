import type { Session } from '@dispatch/common/api/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../app-context';
import { useLanguage } from '../../i18n/use-language';
import { verifyCode } from '../../services/api/account-endpoints';
import { hasAllPermissions } from '../permissions/permission-names';

export function useCodeVerification(phone: string): UseMutationResult<Session, Error, string> {
  const { api, session, account, device } = useServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: (code) => verifyCode(api, { phone, code, language }),
    async onSuccess(newSession) {
      account.onboardingSteps.clear();
      if (!(await hasAllPermissions(device, newSession.user.role))) {
        account.onboardingSteps.add('permissions');
      }
      device.playHaptic('success');
      session.startSession(newSession);
    },
    onError: () => device.playHaptic('error'),
  });
}
