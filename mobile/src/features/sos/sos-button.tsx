import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { LOCKED_SOS_COLORS, PRACTICE_COLORS, SOS_COLORS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { SosGradient } from './sos-gradient';

const MIN_DIAMETER = 112;
/** With large text the screen scrolls anyway. */
const LARGE_TEXT_MIN_DIAMETER = 184;
const MAX_DIAMETER = 280;
const VARIANT_COLORS = { active: SOS_COLORS, locked: LOCKED_SOS_COLORS, practice: PRACTICE_COLORS };

function getCircleStyle(diameter: number, backgroundColor: string): ViewStyle {
  return { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor };
}

interface SosButtonProps {
  /** A `locked` button looks disabled, and still takes a tap. */
  variant: keyof typeof VARIANT_COLORS;
  onPress: () => void;
  /** The caption under the button. */
  children: ReactNode;
}

/** Takes the height that the rest of the screen leaves. The halo shrinks before the button does. */
export function SosButton({ variant, onPress, children }: SosButtonProps): ReactNode {
  const { t } = useTranslation();
  const { light, base, dark } = VARIANT_COLORS[variant];
  const minDiameter = useIsLargeText() ? LARGE_TEXT_MIN_DIAMETER : MIN_DIAMETER;
  const [availableHeight, setAvailableHeight] = useState(minDiameter);
  const outerDiameter = Math.max(minDiameter, Math.min(MAX_DIAMETER, availableHeight));
  const haloWidth = (outerDiameter - 100) / 6;
  const diameter = outerDiameter - 2 * haloWidth;
  return (
    <Column gap={8} justify="center" style={styles.section}>
      <View
        style={[styles.centered, styles.circles, { minHeight: minDiameter }]}
        onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      >
        <View style={[getCircleStyle(outerDiameter, base), styles.halo]} />
        <View style={[getCircleStyle(outerDiameter - haloWidth, base), styles.halo]} />
        <Touchable
          aria-label={t(variant === 'practice' ? 'practice.buttonLabel' : 'sos.buttonLabel')}
          accessibilityHint={t(variant === 'locked' ? 'home.unverifiedHint' : 'home.sosHint')}
          onPress={onPress}
          style={[getCircleStyle(diameter, base), styles.centered, styles.button]}
        >
          <SosGradient topColor={light} bottomColor={dark} />
          <Text
            variant="display"
            color="white"
            allowFontScaling={false}
            style={{ fontSize: diameter * 0.29, lineHeight: diameter * 0.35 }}
          >
            {t('incident.type.unspecified')}
          </Text>
          {variant === 'locked' && <Icon icon={Lock} color="white" size={diameter * 0.14} />}
          {variant === 'practice' && (
            <Text variant="label" color="white" allowFontScaling={false}>
              {t('practice.shortTitle')}
            </Text>
          )}
        </Touchable>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
  circles: { flexGrow: 1, maxHeight: MAX_DIAMETER },
  centered: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', opacity: 0.12 },
  button: { position: 'absolute', overflow: 'hidden' },
});
