import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../app-context';
import { useLanguage } from '../../i18n/use-language';
import { CardList, Section } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { LinkRow } from '../../ui/link-row';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { LANGUAGE_NAMES } from '../language/language-options';
import { LanguageSheet } from '../language/language-sheet';
import { PermissionList } from '../permissions/permission-list';
import { PrivacyNoticeSheet } from '../profile/privacy-notice-sheet';
import { VerificationBanner } from '../verification/verification-banner';
import { NotificationToggles } from './notification-toggles';
import { ProfileCard } from './profile-card';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'language' | 'privacy'>();
  if (!user) return null;
  const isCitizen = user.role === 'citizen';
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProfileCard user={user} />
      {isCitizen && <VerificationBanner />}
      <CardList>
        <ListRow
          leading={<IconTile icon={Languages} tone="progress" size={40} />}
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        {isCitizen && (
          <LinkRow
            icon={GraduationCap}
            tone="disaster"
            title={t('practice.title')}
            subtitle={t('settings.practiceHint')}
            href="/practice"
          />
        )}
      </CardList>
      {isCitizen && <NotificationToggles preferences={user} />}
      <Section title={t('settings.permissions')}>
        <PermissionList role={user.role} />
      </Section>
      <Section title={t('settings.account')}>
        <CardList>
          <ListRow
            leading={<IconTile icon={Lock} tone="neutral" size={40} />}
            title={t('privacy.title')}
            onPress={() => setOpenSheet('privacy')}
          />
          <LinkRow
            icon={Trash}
            tone="danger"
            title={t('settings.deletion.label')}
            subtitle={user.deletionRequestedAt ? t('settings.deletion.scheduledTitle') : undefined}
            href="/delete-account"
          />
        </CardList>
      </Section>
      <SignOutButton label={t('settings.signOut.label')} icon={LogOut} variant="outline" />
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'privacy' && <PrivacyNoticeSheet onClose={closeSheet} />}
    </Screen>
  );
}
