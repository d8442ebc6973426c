import type { Statistics } from '@dispatch/common/api/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseLocalTime, formatMonth, formatDay } from '../../i18n/format';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text, type TextProps } from '../../ui/text';
import { useIsTablet } from '../../ui/use-is-tablet';
import { useTheme } from '../../ui/use-theme';

const CHART_HEIGHT = 88;
/** With more bars than this, a count is wider than its bar. */
const MAX_LABELED_BAR_COUNTS = { phone: 8, tablet: 31 };

function BarLabel(props: TextProps): ReactNode {
  return (
    <Text
      {...props}
      variant="caption"
      align="center"
      allowFontScaling={false}
      numberOfLines={1}
      adjustsFontSizeToFit
    />
  );
}

export function TrendChart({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const { trend, trendUnit, incidentCount, linkedReportCount } = statistics;
  const hasBarLabels = trend.length <= MAX_LABELED_BAR_COUNTS[isTablet ? 'tablet' : 'phone'];
  const peak = trend.reduce((highest, bucket) => (bucket.count > highest.count ? bucket : highest));

  function formatBucket({ key } = peak): string {
    const time = parseLocalTime(key);
    if (trendUnit === 'hour') return time.toFormat('h a');
    return trendUnit === 'day' ? formatDay(t, time) : formatMonth(t, time);
  }

  function formatTick(key: string): string | undefined {
    const time = parseLocalTime(key);
    if (trendUnit === 'hour') return time.toFormat('h');
    if (trendUnit === 'month') return formatMonth(t, time).slice(0, 3);
    const weekdays = t('statistics.weekdays', { returnObjects: true });
    return trend.length <= weekdays.length
      ? weekdays[time.weekday % weekdays.length]
      : String(time.day);
  }

  return (
    <Card style={styles.card}>
      <Column accessible gap={2}>
        <Text variant="title" isTabular>
          {t('statistics.incidentCount', { count: incidentCount })}
        </Text>
        <Text variant="secondary">
          {t('statistics.peak', { time: formatBucket(peak), incidentCount: peak.count })}
        </Text>
        {linkedReportCount > 0 && (
          <Text variant="secondary">
            {t('statistics.linkedReports', { count: linkedReportCount })}
          </Text>
        )}
      </Column>
      <Column aria-hidden gap={6}>
        <Row gap={hasBarLabels ? 6 : 2} align="flex-end">
          {trend.map(({ key, count }) => (
            <Column key={key} flex={1} gap={4}>
              {hasBarLabels && count > 0 && <BarLabel color="text">{count}</BarLabel>}
              <View
                style={[
                  styles.bar,
                  {
                    height: (CHART_HEIGHT * count) / peak.count,
                    backgroundColor: count > 0 ? colors.progress : colors.border,
                  },
                ]}
              />
              {hasBarLabels && <BarLabel color="textSecondary">{formatTick(key)}</BarLabel>}
            </Column>
          ))}
        </Row>
        {(!hasBarLabels || trendUnit === 'hour') && (
          <Row gap={12} justify="space-between">
            <Text variant="caption" color="textSecondary">
              {formatBucket(trend[0])}
            </Text>
            <Text variant="caption" color="textSecondary" align="right">
              {formatBucket(trend.at(-1))}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  bar: { alignSelf: 'center', width: '100%', maxWidth: 64, minHeight: 3, borderRadius: 4 },
});
