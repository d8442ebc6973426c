import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { FLOATING_SHADOW, RADII, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone;
  /** Adds a shadow, for a button over a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  isFloating,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        tone
          ? { backgroundColor: tints[tone] }
          : { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
        isFloating && styles.floating,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  floating: { boxShadow: FLOATING_SHADOW },
  disabled: { opacity: 0.4 },
});
