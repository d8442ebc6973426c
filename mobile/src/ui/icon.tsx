import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import type { ColorName, Tone } from './tokens';
import { useTheme } from './use-theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: a screen reader skips it. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
  /** For a background of the same tint, on which the tile would have no edge. */
  isFilled?: boolean;
}

export function IconTile({ icon, tone, size = 44, isFilled }: IconTileProps): ReactNode {
  const { colors, tints } = useTheme();
  const backgroundColor = isFilled ? colors[tone] : tints[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.32, backgroundColor }}
    >
      <Icon icon={icon} color={isFilled ? 'onFill' : tone} size={Math.round(size * 0.52)} />
    </Column>
  );
}
