import type { User } from '@dispatch/common/api/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { getVerificationState, VERIFICATION_APPEARANCES } from './verification-state';

export function VerificationBadge({
  user,
}: {
  user: Pick<User, 'verification' | 'reviewReason'>;
}): ReactNode {
  const { t } = useTranslation();
  const state = getVerificationState(user);
  return <Badge {...VERIFICATION_APPEARANCES[state]} label={t(`verification.${state}.badge`)} />;
}
