import type { Preferences } from '@dispatch/common/api/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { CardList, Section } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';

const TOGGLE_NAMES = ['isIncidentPushEnabled', 'isAlertPushEnabled'] as const;

export function NotificationToggles({ preferences }: { preferences: Preferences }): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  return (
    <Section title={t('settings.notifyMe')}>
      <CardList>
        {TOGGLE_NAMES.map((name) => (
          <SwitchRow
            key={name}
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
