import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './use-theme';

/** The line at which scrolling content passes under a bar. It takes no room in the layout. */
export function ScrollEdge(): ReactNode {
  return <View style={[styles.edge, { backgroundColor: useTheme().colors.border }]} />;
}

const styles = StyleSheet.create({
  edge: { zIndex: 1, height: 1, marginTop: -1 },
});
