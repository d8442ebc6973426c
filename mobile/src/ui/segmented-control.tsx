import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { RADII } from './tokens';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, scheme } = useTheme();
  // The selected segment is lighter than its track in both themes.
  const trackColor = scheme === 'dark' ? colors.surface : colors.border;
  const selectedColor = scheme === 'dark' ? colors.border : colors.surface;
  return (
    <Row
      role="radiogroup"
      align="stretch"
      style={[styles.track, { backgroundColor: trackColor, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: trackColor },
              isSelected && { backgroundColor: selectedColor },
            ]}
          >
            <Text
              variant="secondaryStrong"
              maxFontSizeMultiplier={1.4}
              align="center"
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderWidth: 1, borderRadius: RADII.button + 1 },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: 4,
    borderWidth: 3,
    borderRadius: RADII.button,
  },
});
