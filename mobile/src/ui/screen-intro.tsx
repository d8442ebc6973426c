import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import type { Tone } from './tokens';
import { useIsLargeText } from './use-is-large-text';
import { useIsShortScreen } from './use-is-short-screen';

interface ScreenIntroProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/**
 * Opens a screen that has one thing to say or ask. On a short screen the icon stands beside the
 * title, so that what follows fits above the footer and the keyboard.
 */
export function ScreenIntro({ icon, tone, title, message }: ScreenIntroProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const TitleLayout = isShortScreen ? Row : Column;
  return (
    <Column gap={8} style={{ paddingVertical: isShortScreen ? 4 : 8 }}>
      <TitleLayout gap={isShortScreen ? 12 : 16}>
        {!isLargeText && <IconTile icon={icon} tone={tone} size={isShortScreen ? 48 : 64} />}
        <Text role="heading" variant={isShortScreen ? 'heading' : 'title'}>
          {title}
        </Text>
      </TitleLayout>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
