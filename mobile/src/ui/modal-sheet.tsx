import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppModal } from './app-modal';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { MaxFontScaleContext, Text } from './text';
import { BAR_MAX_FONT_SCALES, RADII, SCREEN_MARGIN, SCRIM_COLOR } from './tokens';
import { useIsTablet } from './use-is-tablet';
import { useTheme } from './use-theme';

export interface ModalSheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet on a phone, and a centered dialog on a tablet. Open while it is mounted.
 * It covers toasts, so it must show its own errors.
 */
export function ModalSheet({ title, onClose, footer, children }: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  return (
    <AppModal
      transparent

      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isTablet && styles.centered, { paddingTop: insets.top + 8 }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, borderColor: colors.border },
            isTablet
              ? [styles.dialog, { marginBottom: insets.bottom + 8 }]
              : { paddingBottom: insets.bottom + 12 },
          ]}
        >
          <Row gap={12} justify="space-between" style={styles.section}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton
              icon={X}
              tone="neutral"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.section, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap={8} style={styles.section}>
              <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.footer}>{footer}</MaxFontScaleContext>
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: SCRIM_COLOR,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    gap: 12,
    width: '100%',
    maxWidth: 560,
    paddingTop: 16,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  dialog: { paddingBottom: 16, borderWidth: 1, borderRadius: RADII.sheet },
  section: { paddingHorizontal: SCREEN_MARGIN },
  content: { gap: 12, paddingBottom: 4 },
});
