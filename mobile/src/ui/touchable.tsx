import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TARGET_SIZES } from './tokens';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a role, a minimum size and a pressed state. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET_SIZES.small, minHeight: TARGET_SIZES.small },
  pressed: { opacity: 0.7 },
});
