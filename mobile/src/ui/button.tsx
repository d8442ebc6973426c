import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { type ColorName, RADII, TARGET_SIZES } from './tokens';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

export type ButtonVariant =
  'neutral' | 'danger' | 'progress' | 'outline' | 'dangerOutline' | 'plain' | 'link';

const VARIANTS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  neutral: { content: 'onFill', fill: 'text' },
  danger: { content: 'onFill', fill: 'danger' },
  progress: { content: 'onFill', fill: 'progress' },
  outline: { content: 'text', fill: 'surface', border: 'border' },
  dangerOutline: { content: 'danger', fill: 'surface', border: 'border' },
  plain: { content: 'textSecondary' },
  link: { content: 'progress' },
};

const LABEL_VARIANTS = { small: 'secondaryStrong', medium: 'label', large: 'heading' } as const;

export interface ButtonProps {
  label: string;
  /** Needed when `label` alone is ambiguous, as in a list of Assign buttons. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof TARGET_SIZES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'neutral',
  size = 'medium',
  icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: TARGET_SIZES[size], backgroundColor: fill && colors[fill] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Row gap={8} justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon icon={icon} color={content} size={size === 'small' ? 20 : 22} />}
        <Text variant={LABEL_VARIANTS[size]} color={content} align="center">
          {label}
        </Text>
      </Row>
      {isLoading && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  disabled: { opacity: 0.4 },
  hidden: { opacity: 0 },
});
