import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { RADII } from './tokens';
import { useTheme } from './use-theme';

export function Card({
  isPadded = true,
  style,
  ...props
}: ViewProps & { isPadded?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}

/** A card of rows with a divider between each two. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list, drawn so that consecutive rows look like a CardList. */
export function CardSegment({ isFirst, isLast, style, ...props }: CardSegmentProps): ReactNode {
  return (
    <Card
      {...props}
      isPadded={false}
      style={[!isFirst && styles.joinedTop, !isLast && styles.joinedBottom, style]}
    />
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="secondaryStrong"
      color="textSecondary"
      style={styles.sectionTitle}
    >
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  // The padding replaces the border: FlashList ignores a height difference of one pixel.
  joinedTop: { borderTopWidth: 0, paddingTop: 1, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  padded: { padding: 16 },
  sectionTitle: { paddingHorizontal: 4, paddingTop: 4 },
});
