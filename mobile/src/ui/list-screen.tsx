import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './tokens';

/** A pushed screen whose content scrolls by itself, at the width of a form. */
export function ListScreen({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen isScrollable={false}>
      <Column flex={1} style={styles.column}>
        <ScreenHeader title={title} subtitle={subtitle} />
        <Column flex={1} gap={12} style={styles.content}>
          {children}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
