import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../ui/text';
import { PRACTICE_COLORS, SOS_COLORS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { SosGradient } from './sos-gradient';

const MIN_DIAMETER = 112;
/** With large text the screen scrolls anyway. */
const LARGE_TEXT_MIN_DIAMETER = 184;
const MAX_DIAMETER = 280;

function getCircleStyle(diameter: number, backgroundColor: string): ViewStyle {
  return { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor };
}

interface SosButtonProps {
  isPractice?: boolean;
  onPress: () => void;
}

/** Takes the height that the rest of the screen leaves. The halo shrinks before the button does. */
export function SosButton({ isPractice, onPress }: SosButtonProps): ReactNode {
  const { t } = useTranslation();
  const { light, base, dark } = isPractice ? PRACTICE_COLORS : SOS_COLORS;
  const minDiameter = useIsLargeText() ? LARGE_TEXT_MIN_DIAMETER : MIN_DIAMETER;
  const [availableHeight, setAvailableHeight] = useState(minDiameter);
  const outerDiameter = Math.max(minDiameter, Math.min(MAX_DIAMETER, availableHeight));
  const haloWidth = (outerDiameter - 100) / 6;
  const diameter = outerDiameter - 2 * haloWidth;
  return (
    <View
      style={[styles.centered, { flexGrow: 1, minHeight: minDiameter }]}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <View style={[getCircleStyle(outerDiameter, base), styles.halo]} />
      <View style={[getCircleStyle(outerDiameter - haloWidth, base), styles.halo]} />
      <Touchable
        aria-label={t(isPractice ? 'practice.buttonLabel' : 'sos.buttonLabel')}
        accessibilityHint={t('home.sosHint')}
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
        {isPractice && (
          <Text variant="label" color="white" allowFontScaling={false}>
            {t('practice.shortTitle')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', opacity: 0.12 },
  button: { position: 'absolute', overflow: 'hidden' },
});
