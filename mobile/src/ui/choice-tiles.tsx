import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Choice } from './choice-list';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';
import { useTheme } from './use-theme';

interface ChoiceTilesProps<Value> {
  accessibilityLabel: string;
  options: (Choice<Value> & { icon: LucideIcon; tone: Tone })[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Up to four options side by side, or two to a row under large text. */
export function ChoiceTiles<Value extends string>({
  accessibilityLabel,
  options,
  value: selectedValue,
  onSelect,
}: ChoiceTilesProps<Value>): ReactNode {
  const { colors, tints } = useTheme();
  const minWidth = useIsLargeText() ? '45%' : '20%';
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} gap={8} isWrapping align="stretch">
      {options.map(({ value, label, icon, tone }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.tile,
              { minWidth },
              isSelected
                ? { backgroundColor: tints[tone], borderColor: colors[tone] }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Icon icon={icon} color={tone} />
            <Text variant="caption" color={isSelected ? tone : 'text'} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: RADII.button,
  },
});
