import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppModal } from '../../ui/app-modal';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, THEMES } from '../../ui/tokens';
import { type ViewerItem, ViewerPage } from './viewer-page';

interface MediaViewerProps {
  items: ViewerItem[];
  initialIndex: number;
  onClose: () => void;
}

/** Full screen, and open while it is mounted. */
export function MediaViewer({ items, initialIndex, onClose }: MediaViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const lastIndex = items.length - 1;
  const index = Math.min(selectedIndex, lastIndex);
  const item = items[index];
  if (!item) return null;

  const moveBy = (step: number): void =>
    setSelectedIndex(Math.max(0, Math.min(index + step, lastIndex)));
  return (
    <AppModal animationType="fade" onRequestClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StatusBar style="light" />
        <Row gap={12} justify="space-between" style={styles.bar}>
          <Text role="heading" variant="heading" color="white">
            {t(`media.kind.${item.kind}`)}
          </Text>
          <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
        </Row>
        <ViewerPage key={item.source.uri} item={item} onSwipe={moveBy} />
        {items.length > 1 && (
          <Row gap={24} justify="center" style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={t('media.previous')}
              isDisabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <Text aria-live="polite" variant="label" color="white" isTabular>
              {t('media.countOfTotal', { number: index + 1, total: items.length })}
            </Text>
            <IconButton
              icon={ChevronRight}
              accessibilityLabel={t('media.next')}
              isDisabled={index === lastIndex}
              onPress={() => moveBy(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: THEMES.dark.colors.background },
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
