import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { useIsTablet } from '../../ui/use-is-tablet';
import { useTheme } from '../../ui/use-theme';
import type { QueueSelectionProps } from '../queue/queue-props';
import { DeskMap } from './desk-map';

interface DeskLayoutProps extends QueueSelectionProps {
  queue?: ReactNode;
  detail?: ReactNode;
}

/**
 * A tablet shows the panes on either side of the map, and a narrower window shows one of them.
 * Both stay mounted when the width changes, so rotating a tablet loses no typed text or filter.
 */
export function DeskLayout({ queue, detail, ...selection }: DeskLayoutProps): ReactNode {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const paneStyle = isTablet ? styles.sidePane : styles.fullPane;
  const isQueueHidden = !isTablet && Boolean(detail);
  return (
    <Row flex={1} gap={1} align="stretch" style={{ backgroundColor: colors.border }}>
      {queue ? (
        <View aria-hidden={isQueueHidden} style={isQueueHidden ? styles.hidden : paneStyle}>
          {queue}
        </View>
      ) : null}
      {isTablet && <DeskMap {...selection} />}
      {detail ? <View style={paneStyle}>{detail}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  sidePane: { width: '33%', minWidth: 340, maxWidth: 440 },
  fullPane: { flex: 1 },
  // With `display: 'none'` the list would measure its rows as 0 dp high and mount all of them.
  hidden: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
