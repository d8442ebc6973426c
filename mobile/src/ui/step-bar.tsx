import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './use-theme';

/** Repeats the headline above it, so a screen reader skips it and its labels barely scale. */
export function StepBar({
  labels,
  currentIndex,
}: {
  labels: string[];
  currentIndex: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap={6} align="flex-start">
      {labels.map((label, index) => (
        <Column key={label} gap={6} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? colors.progress : colors.border },
            ]}
          />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.1}
            color={index === currentIndex ? 'progress' : 'textSecondary'}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1 },
  bar: { minWidth: 46, height: 5, borderRadius: 3 },
});
