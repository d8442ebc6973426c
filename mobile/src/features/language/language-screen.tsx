import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { WelcomeHeader } from '../sign-in/welcome-header';
import { LanguageOptions } from './language-options';
import { WelcomeIllustration } from './welcome-illustration';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const language = useLanguage();

  function confirmLanguage(): void {
    account.updatePreferences({ language });
    router.replace('/sign-in');
  }

  return (
    <Screen
      header={<WelcomeHeader />}
      footer={<Button label={t('common.continue')} onPress={confirmLanguage} />}
    >
      <Column gap={8} justify="center" style={{ flexGrow: 1 }}>
        <WelcomeIllustration />
        <Text role="heading" variant="title" align="center">
          {t('signIn.welcomeTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('signIn.welcomeMessage')}
        </Text>
      </Column>
      <Section title={t('signIn.chooseLanguage')}>
        <LanguageOptions />
      </Section>
    </Screen>
  );
}
