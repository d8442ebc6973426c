import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { ScrollEdge } from '../../ui/scroll-edge';
import { MaxFontScaleContext } from '../../ui/text';
import {
  BAR_MAX_FONT_SCALES,
  FLOATING_SHADOW,
  MAX_CONTENT_WIDTH,
  RADII,
  SCREEN_MARGIN,
  TARGET_SIZES,
} from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';

const HANDLE_HEIGHT = 24;
const SECTION_MARGIN = 20;
const HEADER_MARGIN = 8;
const MIN_VISIBLE_MAP_HEIGHT = 110;
/** The sheet yields to the header's banners only as long as its headline stays visible. */
const MIN_COLLAPSED_HEIGHT = 160;

interface MapSheetLayoutProps {
  renderMap: (insets: { topInset: number; bottomInset: number }) => ReactNode;
  /** Floats over the top of the map. */
  header: ReactNode;
  /** Visible while the sheet is collapsed. */
  summary: ReactNode;
  /** The main action. It stays at the bottom while the sheet moves or scrolls. */
  footer?: ReactNode;
  /** Revealed by pulling the sheet up. */
  children: ReactNode;
}

/** A button, because a screen reader's user cannot drag the sheet. */
function SheetHandle({ isExpanded }: { isExpanded: boolean }): ReactNode {
  const { t } = useTranslation();
  const { expand, collapse } = useBottomSheet();
  return (
    <Touchable
      aria-label={t(isExpanded ? 'tracking.hideDetails' : 'tracking.showDetails')}
      aria-expanded={isExpanded}
      onPress={() => (isExpanded ? collapse() : expand())}
      style={styles.handle}
    >
      <View style={[styles.indicator, { backgroundColor: useTheme().colors.textSecondary }]} />
    </Touchable>
  );
}

/** A map under a sheet. It fills its parent. */
export function MapSheetLayout({
  renderMap,
  header,
  summary,
  footer,
  children,
}: MapSheetLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [headerHeight, setHeaderHeight] = useState(TARGET_SIZES.small);
  const [summaryHeight, setSummaryHeight] = useState(300);
  const [isExpanded, setIsExpanded] = useState(false);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const headerTop = insets.top + HEADER_MARGIN;
  // The expanded sheet leaves the header's first row, which holds the back button, uncovered.
  const expandedHeight = height - headerTop - TARGET_SIZES.small - HEADER_MARGIN;
  const collapsedHeight = Math.min(
    HANDLE_HEIGHT + summaryHeight,
    expandedHeight - MIN_VISIBLE_MAP_HEIGHT,
    Math.max(height - headerTop - headerHeight - HEADER_MARGIN, MIN_COLLAPSED_HEIGHT),
  );
  const hasContentUnderFooter = isExpanded || collapsedHeight < HANDLE_HEIGHT + summaryHeight;
  const topInset = Math.min(
    headerTop + headerHeight,
    height - collapsedHeight - MIN_VISIBLE_MAP_HEIGHT,
  );
  const paddingHorizontal = Math.max(
    SECTION_MARGIN,
    (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2,
  );
  const paddingStyle = { paddingHorizontal, paddingBottom: insets.bottom + 12 };
  const sectionStyle = [styles.section, paddingStyle, Boolean(footer) && styles.aboveFooter];

  function handleSnap(snapIndex: number): void {
    setIsExpanded(snapIndex > 0);
    if (snapIndex === 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Column flex={1}>
      <Column
        flex={1}
        style={styles.container}
        // A screen that another one covers can report a height of 0.
        onLayout={(event) => setHeight(event.nativeEvent.layout.height || height)}
      >
        {renderMap({ topInset, bottomInset: collapsedHeight })}
        <View
          style={[styles.header, { top: headerTop }]}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.header}>{header}</MaxFontScaleContext>
        </View>
        <BottomSheet
          accessible={false}
          animateOnMount={false}
          enableDynamicSizing={false}
          snapPoints={[collapsedHeight, expandedHeight]}
          onChange={handleSnap}
          backgroundStyle={[styles.sheet, { backgroundColor: colors.surface }]}
          handleComponent={null}
        >
          <SheetHandle isExpanded={isExpanded} />
          <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            <View
              style={sectionStyle}
              onLayout={(event) => setSummaryHeight(event.nativeEvent.layout.height)}
            >
              {summary}
            </View>
            <View style={[sectionStyle, Boolean(footer) && styles.details]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Column>
      {footer && hasContentUnderFooter && <ScrollEdge />}
      {footer && (
        <View style={[styles.footer, paddingStyle, { backgroundColor: colors.surface }]}>
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.footer}>{footer}</MaxFontScaleContext>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  header: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
  sheet: {
    borderRadius: RADII.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    boxShadow: FLOATING_SHADOW,
  },
  // The touch target keeps its full height by overlapping the top of the summary.
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    paddingHorizontal: 28,
    paddingTop: 10,
    marginBottom: HANDLE_HEIGHT - TARGET_SIZES.small,
  },
  indicator: { width: 40, height: 5, borderRadius: 3, opacity: 0.3 },
  section: { gap: 12 },
  aboveFooter: { paddingBottom: 4 },
  details: { paddingTop: 12, paddingBottom: 16 },
  footer: { gap: 8, paddingTop: 8 },
});
