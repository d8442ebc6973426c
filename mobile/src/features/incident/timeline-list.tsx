import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../i18n/use-date-format';
import { Badge } from '../../ui/badge';
import { Divider } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useNowMs } from '../../ui/use-now';
import { useTheme } from '../../ui/use-theme';
import type { TimelineEntry } from './timeline-entry';

const DOT_SIZE = 28;

interface TimelineRowProps {
  entry: TimelineEntry;
  time: string | null;
  isLast: boolean;
}

function TimelineRow({ entry, time, isLast }: TimelineRowProps): ReactNode {
  const { colors, tints } = useTheme();
  const { icon, tone, title, text, details, badge } = entry;
  const TitleLayout = useIsLargeText() ? Column : Row;
  return (
    <Row accessible gap={12} align="stretch">
      <Column align="center">
        <View style={[styles.dot, { backgroundColor: isLast ? colors[tone] : tints[tone] }]}>
          <Icon icon={icon} size={15} color={isLast ? 'onFill' : tone} />
        </View>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </Column>
      <Column flex={1} gap={2} style={[styles.content, !isLast && styles.spaced]}>
        <TitleLayout align="flex-start" justify="space-between" style={styles.titleLayout}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="secondary" isTabular style={styles.time}>
            {time}
          </Text>
        </TitleLayout>
        {text ? <Text>{text}</Text> : null}
        {details.map((detail) => (
          <Text key={detail} variant="secondary">
            {detail}
          </Text>
        ))}
        {badge && (
          <Row style={styles.badge}>
            <Badge {...badge} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

function DateRow({ date, isFirst }: { date: string; isFirst: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={12} align="stretch">
      <Column align="center" style={{ width: DOT_SIZE }}>
        {!isFirst && (
          <View style={[styles.line, styles.continuedLine, { backgroundColor: colors.border }]} />
        )}
      </Column>
      <Row flex={1} gap={8} style={styles.date}>
        <Text role="heading" variant="caption" color="textSecondary">
          {date}
        </Text>
        <Column flex={1}>
          <Divider />
        </Column>
      </Row>
    </Row>
  );
}

/** Names each day, unless every entry is from today. */
export function TimelineList({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const { formatDate, formatTime } = useDateFormat();
  const dates = entries.map(({ createdAt }) => createdAt && formatDate(createdAt));
  const today = formatDate(new Date(useNowMs(MINUTE_MS)).toISOString());
  const hasEarlierDate = dates.some((date) => date !== null && date !== today);
  return (
    <View>
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {hasEarlierDate && entry.createdAt !== null && dates[index] !== dates[index - 1] && (
            <DateRow date={formatDate(entry.createdAt)} isFirst={index === 0} />
          )}
          <TimelineRow
            entry={entry}
            time={entry.createdAt && formatTime(entry.createdAt)}
            isLast={index === entries.length - 1}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1 },
  continuedLine: { marginTop: -3 },
  content: { paddingTop: 3 },
  spaced: { paddingBottom: 18 },
  titleLayout: { columnGap: 8 },
  title: { fontSize: 16 },
  time: { flexShrink: 0, paddingTop: 1 },
  badge: { paddingTop: 4 },
  date: { paddingBottom: 8 },
});
