import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../app-context';
import { Banner } from '../../ui/banner';
import { getVerificationState, VERIFICATION_APPEARANCES } from './verification-state';

/** Renders nothing for a verified user. */
export function VerificationBanner(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const state = user && getVerificationState(user);
  if (!state || state === 'verified') return null;
  return (
    <Banner
      {...VERIFICATION_APPEARANCES[state]}
      title={t(`verification.${state}.banner`)}
      onPress={() => router.navigate('/verification')}
    />
  );
}
