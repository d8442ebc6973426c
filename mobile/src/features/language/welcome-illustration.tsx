import { REPORT_TYPES } from '@dispatch/common/domain/incident-type';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RADII } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';

/** What the rest of the language screen needs, so that a small phone shows every language. */
const RESERVED_HEIGHT = 570;
const MIN_DIAMETER = 120;
const MAX_DIAMETER = 190;

/** Not red, so that nobody mistakes it for the SOS button. */
export function WelcomeIllustration(): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height - RESERVED_HEIGHT);
  if (isLargeText) return null;
  if (diameter < MIN_DIAMETER) {
    return (
      <Row gap={8} justify="center" style={styles.tileRow}>
        {REPORT_TYPES.map((type) => (
          <IconTile key={type} {...INCIDENT_APPEARANCES[type]} size={48} />
        ))}
      </Row>
    );
  }
  const tileSize = diameter * 0.27;
  return (
    <Row aria-hidden align="stretch" justify="center" style={styles.illustration}>
      <Column justify="space-between">
        <IconTile {...INCIDENT_APPEARANCES.medical} size={tileSize} />
        <IconTile {...INCIDENT_APPEARANCES.rescue} size={tileSize} />
      </Column>
      <Column align="center" justify="center" style={{ width: diameter, height: diameter }}>
        <View
          style={[
            styles.circle,
            { width: '100%', opacity: 0.08, backgroundColor: colors.progress },
          ]}
        />
        <View
          style={[styles.circle, { width: '76%', opacity: 0.12, backgroundColor: colors.progress }]}
        />
        <View style={[styles.circle, { width: '54%', backgroundColor: colors.surface }]} />
        <Icon icon={Ambulance} color="progress" size={diameter * 0.3} />
      </Column>
      <Column justify="space-between">
        <IconTile {...INCIDENT_APPEARANCES.fire} size={tileSize} />
        <IconTile {...INCIDENT_APPEARANCES.disaster} size={tileSize} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  illustration: { marginBottom: 16 },
  tileRow: { marginBottom: 4 },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.pill,
  },
});
