import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconTile } from './icon';
import { Column } from './layout';
import { Text } from './text';
import type { Tone } from './tokens';

interface MessageStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** An empty or error state that fills the available space, and scrolls under large text. */
export function MessageState({
  icon,
  tone = 'neutral',
  title,
  message,
  children,
}: MessageStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap={4} style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: 16,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  text: { width: '100%', maxWidth: 340 },
});
