import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADII, TARGET_SIZES, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, onPress }: BannerProps): ReactNode {
  const { tints } = useTheme();
  const content = (
    <Row gap={12} style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <Icon icon={icon} color={tone} size={20} />
      <Column flex={1}>
        <Text variant="secondaryStrong" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color="text">
            {message}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon icon={ChevronRight} color={tone} size={20} />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TARGET_SIZES.small,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
});
