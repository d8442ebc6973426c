import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';

/** A screen that a notification opened has no history, so it returns to the role's first screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      accessibilityLabel={t('common.back')}
      onPress={navigateBack}
      isFloating={isFloating}
    />
  );
}
