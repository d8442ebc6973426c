import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUser } from '../../app-context';
import { navigateBack } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenIntro } from '../../ui/screen-intro';
import { PhotoSubmission } from './photo-submission';
import { getVerificationState, VERIFICATION_APPEARANCES } from './verification-state';

function VerificationStatus({ state }: { state: 'pending' | 'verified' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('verification.done')} onPress={navigateBack} />}
    >
      <ScreenIntro
        {...VERIFICATION_APPEARANCES[state]}
        title={t(`verification.${state}.title`)}
        message={t(`verification.${state}.message`)}
      />
      <CardList>
        {state === 'pending' && (
          <LinkRow
            icon={Phone}
            tone="danger"
            title={t('hotlines.title')}
            subtitle={t('verification.hotlinesHint')}
            href="/hotline-directory"
          />
        )}
        <LinkRow
          icon={GraduationCap}
          tone="disaster"
          title={t('practice.title')}
          subtitle={t('settings.practiceHint')}
          href="/practice"
        />
      </CardList>
    </Screen>
  );
}

export function VerificationScreen(): ReactNode {
  const { account } = useServices();
  const user = useUser();

  // Both redirect the first route here, so leaving this screen would otherwise reopen it.
  useEffect(() => {
    account.onboardingSteps.delete('verification');
    account.verificationDraft.store.setState({ isCameraOpen: false });
  }, [account]);

  if (!user) return null;
  const state = getVerificationState(user);
  return state === 'pending' || state === 'verified' ? (
    <VerificationStatus state={state} />
  ) : (
    <PhotoSubmission state={state} rejectReason={user.rejectReason} />
  );
}
