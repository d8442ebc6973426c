import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FLOATING_SHADOW, RADII } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

/** The height of the map that the panel's rounded corners cover: pass it as `bottomInset`. */
export const MAP_PANEL_OVERLAP = RADII.sheet;

/** A fixed panel under a map. */
export function MapPanel({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -MAP_PANEL_OVERLAP,
    paddingTop: 8,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: FLOATING_SHADOW,
  },
});
