import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, type Tone } from './tokens';
import { useTheme } from './use-theme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** For a background of the same tint, on which the badge would have no edge. */
  isFilled?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isFilled }: BadgeProps): ReactNode {
  const { colors, tints } = useTheme();
  const color = isFilled ? 'onFill' : tone;
  // Inter's tabular figures also widen the hyphen, which Filipino and Cebuano use often.
  const hasDigit = /\d/.test(label);
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: isFilled ? colors[tone] : tints[tone] }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="caption" color={color} isTabular={hasDigit} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.tile },
  label: { fontSize: 13, lineHeight: 18 },
});
