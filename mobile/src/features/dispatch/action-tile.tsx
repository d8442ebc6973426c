import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  color = 'text',
  style,
  onPress,
}: ActionTileProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.tile, style]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
});
