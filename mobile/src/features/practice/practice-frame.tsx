import { StatusBar } from 'expo-status-bar';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MaxFontScaleContext, Text } from '../../ui/text';
import { BAR_MAX_FONT_SCALES, PRACTICE_COLORS, SCREEN_MARGIN } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface PracticeFrameProps {
  onExit: () => void;
  children: ReactNode;
}

/** The bar that stands above every practice screen. It takes the top inset from `children`. */
export function PracticeFrame({ onExit, children }: PracticeFrameProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1}>
      <StatusBar style="light" />
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.header}>
        <Row gap={12} style={[styles.bar, { paddingTop: insets.top + 6 }]}>
          <Icon icon={GraduationCap} color="white" size={24} />
          <Column accessible flex={1}>
            <Text variant="label" color="white">
              {t('practice.barTitle')}
            </Text>
            <Text variant="secondary" color="white">
              {t('practice.barMessage')}
            </Text>
          </Column>
          <Touchable onPress={onExit} style={styles.exit}>
            <Text variant="secondaryStrong" color="white">
              {t('practice.exit')}
            </Text>
            <Icon icon={X} color="white" size={20} />
          </Touchable>
        </Row>
      </MaxFontScaleContext>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 6,
    backgroundColor: PRACTICE_COLORS.dark,
  },
  exit: { flexDirection: 'row', gap: 4, alignItems: 'center' },
});
