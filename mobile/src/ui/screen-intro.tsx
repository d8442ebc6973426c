import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from './icon';
import { Column } from './layout';
import { Text } from './text';
import type { Tone } from './tokens';
import { useIsLargeText } from './use-is-large-text';

interface ScreenIntroProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** Opens a screen that has one thing to say or ask. */
export function ScreenIntro({ icon, tone, title, message }: ScreenIntroProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column gap={16} style={{ paddingVertical: 8 }}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={64} />}
      <Column gap={8}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Column>
  );
}
