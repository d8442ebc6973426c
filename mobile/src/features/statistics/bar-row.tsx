import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

interface BarRowProps {
  label: string;
  valueLabel: string;
  detail?: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  tone: Tone;
  /** Where a reference line crosses the bar, from 0 to 1. */
  referenceFraction?: number;
}

export function BarRow({
  label,
  valueLabel,
  detail,
  fraction,
  tone,
  referenceFraction,
}: BarRowProps): ReactNode {
  const { colors, tints } = useTheme();
  return (
    <Column accessible gap={6}>
      <Row gap={12} justify="space-between">
        <Text variant="secondary" color="text">
          {label}
        </Text>
        <Text variant="secondaryStrong" align="right" isTabular>
          {valueLabel}
          {detail ? <Text variant="secondary"> · {detail}</Text> : null}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: tints.neutral }]}>
        <View
          style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[tone] }]}
        />
        {referenceFraction !== undefined && (
          <View
            style={[
              styles.reference,
              { left: `${referenceFraction * 100}%`, backgroundColor: colors.text },
            ]}
          />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, minWidth: 10, borderRadius: 5 },
  reference: { position: 'absolute', top: -4, bottom: -4, width: 2, borderRadius: 1 },
});
