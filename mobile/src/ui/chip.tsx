import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { FLOATING_SHADOW, RADII } from './tokens';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Adds a shadow, for a chip over a map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  trailingIcon,
  isFloating,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.target}>
      <Row
        gap={4}
        justify="center"
        style={[
          styles.chip,
          trailingIcon && styles.withTrailingIcon,
          isFloating && styles.floating,
          {
            backgroundColor: isSelected ? colors.text : colors.surface,
            borderColor: isSelected ? colors.text : colors.border,
          },
        ]}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="secondaryStrong" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: { minHeight: 40, paddingHorizontal: 14, borderWidth: 1, borderRadius: RADII.pill },
  withTrailingIcon: { paddingRight: 8 },
  floating: { boxShadow: FLOATING_SHADOW },
});
