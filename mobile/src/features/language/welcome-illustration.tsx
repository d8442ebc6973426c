import Ambulance from 'lucide-react-native/icons/ambulance';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RADII } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

/** What the rest of the language screen needs, so that a small phone shows every language. */
const RESERVED_HEIGHT = 570;
const MIN_DIAMETER = 120;
const MAX_DIAMETER = 190;

/** Not red, so that nobody mistakes it for the SOS button. */
export function WelcomeIllustration(): ReactNode {
  const { colors } = useTheme();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height - RESERVED_HEIGHT);
  if (diameter < MIN_DIAMETER) return null;
  const tileSize = diameter * 0.27;
  return (
    <Row aria-hidden align="stretch" justify="center" style={styles.illustration}>
      <Column justify="space-between">
        <IconTile icon={HeartPulse} tone="medical" size={tileSize} />
        <IconTile icon={LifeBuoy} tone="rescue" size={tileSize} />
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
        <IconTile icon={Flame} tone="fire" size={tileSize} />
        <IconTile icon={CloudRainWind} tone="disaster" size={tileSize} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  illustration: { marginBottom: 16 },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.pill,
  },
});
