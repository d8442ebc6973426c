import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProvince } from '../../queries/province-queries';
import { Button } from '../../ui/button';
import { HeaderRow } from '../../ui/screen-header';
import { Text } from '../../ui/text';

/** Someone may install the app during an emergency, so every screen before Home has this. */
export function HotlinesButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('hotlines.title')}
      icon={Phone}
      variant="dangerOutline"
      size="small"
      onPress={() => router.navigate('/hotline-directory')}
    />
  );
}

export function WelcomeHeader({ children }: { children?: ReactNode }): ReactNode {
  const { data: province } = useProvince();
  return (
    <HeaderRow gap={8}>
      <Text variant="secondaryStrong" color="textSecondary" numberOfLines={2} style={{ flex: 1 }}>
        {province?.name}
      </Text>
      {children}
      <HotlinesButton />
    </HeaderRow>
  );
}
