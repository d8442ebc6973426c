import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  children,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" size={20} />,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap={12} style={styles.row}>
      {leading}
      <Column flex={1}>
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: 16, paddingVertical: 12 },
});
