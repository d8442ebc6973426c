import { StatusBar } from 'expo-status-bar';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PRACTICE_COLORS, RADII, SOS_COLORS, TARGET_SIZES } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { useLocationName } from '../location/use-location-name';
import { usePosition } from '../location/use-position';
import { CountdownRing } from './countdown-ring';
import { SosGradient } from './sos-gradient';
import { COUNTDOWN_SECONDS, useCountdown } from './use-countdown';

/** Three seconds leave no time to scroll, so the ring must stay in view. */
const MAX_FONT_SCALE = 1.3;

interface CountdownProps {
  isPractice?: boolean;
  onFinish: () => void;
  onCancel: () => void;
}

/** Calls exactly one of `onFinish` and `onCancel`. It sends nothing itself. */
export function Countdown({ isPractice, onFinish, onCancel }: CountdownProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { base, dark } = isPractice ? PRACTICE_COLORS : SOS_COLORS;
  const catalog = isPractice ? 'practice' : 'sos';
  const { fix } = usePosition();
  const locationName = useLocationName(fix);
  const { remainingSeconds, cancelCountdown } = useCountdown(onFinish, onCancel);
  useAnnouncement(
    remainingSeconds === COUNTDOWN_SECONDS
      ? t(`${catalog}.countdownAnnouncement`)
      : String(remainingSeconds),
  );

  return (
    <Column flex={1} onAccessibilityEscape={cancelCountdown} style={{ backgroundColor: base }}>
      <StatusBar style="light" />
      <SosGradient topColor={base} bottomColor={dark} />
      <ScrollView contentContainerStyle={[styles.content, { paddingTop: insets.top + 16 }]}>
        <Column gap={8} align="center">
          <Text role="heading" variant="display" color="white" align="center">
            {t(`${catalog}.countdownTitle`)}
          </Text>
          <Text
            color="white"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.message}
          >
            {t(
              fix || isPractice ? `${catalog}.countdownMessage` : 'sos.countdownMessageWithoutFix',
            )}
          </Text>
        </Column>
        <CountdownRing remainingSeconds={remainingSeconds} />
        <Row gap={8} style={styles.location}>
          <Icon icon={fix ? MapPin : MapPinOff} color="white" size={18} />
          <Text variant="secondaryStrong" color="white" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {fix ? (locationName ?? t('location.own')) : t('sos.unknownLocationTitle')}
          </Text>
        </Row>
      </ScrollView>
      <Touchable
        onPress={cancelCountdown}
        style={[styles.cancel, { marginBottom: insets.bottom + 20 }]}
      >
        <X color={dark} size={24} />
        <Text variant="heading" style={{ color: dark }}>
          {t('common.cancel')}
        </Text>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 16,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: 20,
    paddingBottom: 16,
  },
  message: { maxWidth: 280 },
  location: {
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: 'rgba(0, 0, 0, 0.18)',
  },
  cancel: {
    flexDirection: 'row',
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET_SIZES.large,
    marginHorizontal: 20,
    borderRadius: RADII.button,
    backgroundColor: 'white',
  },
});
