import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/layout';
import { FLOATING_SHADOW } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

const HEAD_SIZE = 36;
const STEM_HEIGHT = 16;
const DRAG_OFFSET = 10;

/** Fills its parent, and marks the parent's center with the pin's tip. */
export function CenterPin({ isDragging }: { isDragging: boolean }): ReactNode {
  const { colors } = useTheme();
  const offset = (HEAD_SIZE + STEM_HEIGHT) / 2 + (isDragging ? DRAG_OFFSET : 0);
  return (
    <Column aria-hidden align="center" justify="center" style={styles.container}>
      <View style={[styles.tip, { backgroundColor: colors.text }]} />
      <Column align="center" style={{ transform: [{ translateY: -offset }] }}>
        <Column
          align="center"
          justify="center"
          style={[styles.head, { backgroundColor: colors.danger, borderColor: colors.onFill }]}
        >
          <View style={[styles.dot, { backgroundColor: colors.onFill }]} />
        </Column>
        <View style={[styles.stem, { backgroundColor: colors.text }]} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderWidth: 3,
    borderRadius: HEAD_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  stem: { width: 3, height: STEM_HEIGHT },
  tip: { position: 'absolute', width: 7, height: 7, borderRadius: 4 },
});
