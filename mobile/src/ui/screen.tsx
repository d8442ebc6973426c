import { createContext, type ReactNode, use, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { ScrollEdge } from './scroll-edge';
import { MaxFontScaleContext } from './text';
import { BAR_MAX_FONT_SCALES, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './tokens';
import { useIsTablet } from './use-is-tablet';
import { useRefresh } from './use-refresh';
import { useTheme } from './use-theme';

/** Kept visible under a focused input, for its counter, hint or error. */
const FIELD_MESSAGE_HEIGHT = 40;

/** True above a bottom tab bar, which already covers the bottom inset. */
export const HasBottomTabBarContext = createContext(false);

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list or map; it then has no margins. */
  isScrollable?: boolean;
  /** For content in `TabletColumns`: on a tablet it takes the whole width. */
  isWide?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isWide,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = use(HasBottomTabBarContext) ? 0 : insets.bottom;
  const refresh = useRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isTablet = useIsTablet();
  const hasColumns = isWide && isTablet;
  const columnStyle = hasColumns ? undefined : styles.column;
  return (
    <Column flex={1} style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <View style={isScrollable && columnStyle}>{header}</View>
      {isScrolled && <ScrollEdge />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
          keyboardShouldPersistTaps="handled"
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          refreshControl={onRefresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[
            columnStyle,
            styles.content,
            { paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column flex={1}>{children}</Column>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border }}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              hasColumns ? styles.rightColumn : styles.column,
              { paddingBottom: 12 + bottomInset },
            ]}
          >
            <MaxFontScaleContext value={BAR_MAX_FONT_SCALES.footer}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  rightColumn: { width: '50%', alignSelf: 'flex-end', paddingLeft: SCREEN_MARGIN / 2 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
