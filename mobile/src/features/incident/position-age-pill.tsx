import { STALE_POSITION_AGE_MS } from '@dispatch/common/api/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../i18n/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FLOATING_SHADOW, RADII } from '../../ui/tokens';
import { useAgeMs } from '../../ui/use-now';
import { useTheme } from '../../ui/use-theme';

export function PositionAgePill({ recordedAt }: { recordedAt: string }): ReactNode {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const ageMs = useAgeMs(recordedAt);
  const isStale = ageMs > STALE_POSITION_AGE_MS;
  return (
    <Row
      gap={8}
      style={[styles.pill, { backgroundColor: isStale ? tints.warning : colors.surface }]}
    >
      <View style={[styles.dot, { backgroundColor: isStale ? colors.warning : colors.success }]} />
      <Text variant="secondaryStrong" color={isStale ? 'warning' : 'text'} isTabular>
        {t(isStale ? 'incident.lastSeen' : 'incident.live', { age: formatAge(t, ageMs) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
