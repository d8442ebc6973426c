import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADII, type Tone } from './tokens';
import { useTheme } from './use-theme';

const MAX_SHOWN_COUNT = 9;

export interface CountBadgeProps {
  count: number;
  tone: Tone;
}

/** Covers the top right corner of its parent, whose accessibility label must state `count`. */
export function CountBadge({ count, tone }: CountBadgeProps): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  const isCapped = count > MAX_SHOWN_COUNT;
  return (
    <View
      aria-hidden
      style={[styles.badge, { right: isCapped ? -10 : -2, backgroundColor: colors[tone] }]}
    >
      <Text variant="caption" color="onFill" align="center" isTabular maxFontSizeMultiplier={1.3}>
        {isCapped ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
