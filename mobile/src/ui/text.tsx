import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, TEXT_STYLES } from './tokens';
import { useTheme } from './use-theme';

/** Large type grows less than body text, as in the systems' own apps. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  display: 1.2,
  title: 1.35,
  heading: 1.6,
};

/** Replaces the variants' limits for every text inside it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** Defaults to `textSecondary` for the `secondary` variant, otherwise to `text`. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Digits of equal width, for timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
