import type { Preferences } from '@dispatch/common/api/users';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { CardList, Section } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { SwitchRow } from '../../ui/switch-row';
import { useIsLargeText } from '../../ui/use-is-large-text';

const TOGGLES = [
  { name: 'isIncidentPushEnabled', icon: Siren },
  { name: 'isAlertPushEnabled', icon: Megaphone },
] as const;

export function NotificationToggles({ preferences }: { preferences: Preferences }): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const isLargeText = useIsLargeText();
  return (
    <Section title={t('settings.notifyMe')}>
      <CardList>
        {TOGGLES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            leading={!isLargeText && <IconTile icon={icon} tone="neutral" size={40} />}
            title={t(`settings.${name}.title`)}
            subtitle={t(`settings.${name}.hint`)}
            value={preferences[name]}
            onChange={(isEnabled) => account.updatePreferences({ [name]: isEnabled })}
          />
        ))}
      </CardList>
    </Section>
  );
}
