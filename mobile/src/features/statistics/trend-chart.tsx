import type { Statistics } from '@dispatch/common/api/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseLocalTime, formatMonth, formatDay } from '../../i18n/format';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsTablet } from '../../ui/use-is-tablet';
import { useTheme } from '../../ui/use-theme';

const CHART_HEIGHT = 88;
/** With more bars than this, a count is wider than its bar. */
const MAX_LABELED_BAR_COUNTS = { phone: 8, tablet: 31 };

export function TrendChart({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const { trend, trendUnit, incidentCount, linkedReportCount } = statistics;
  const hasCountLabels = trend.length <= MAX_LABELED_BAR_COUNTS[isTablet ? 'tablet' : 'phone'];
  const peak = trend.reduce((highest, bucket) => (bucket.count > highest.count ? bucket : highest));

  function formatBucket({ key } = peak): string {
    const time = parseLocalTime(key);
    if (trendUnit === 'hour') return time.toFormat('h a');
    return trendUnit === 'day' ? formatDay(t, time) : formatMonth(t, time);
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
        <Row gap={hasCountLabels ? 6 : 2} align="flex-end">
          {trend.map(({ key, count }) => (
            <Column key={key} flex={1} gap={2}>
              {hasCountLabels && count > 0 && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  allowFontScaling={false}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {count}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  {
                    height: (CHART_HEIGHT * count) / peak.count,
                    backgroundColor: count > 0 ? colors.progress : colors.border,
                  },
                ]}
              />
            </Column>
          ))}
        </Row>
        <Row gap={12} justify="space-between">
          <Text variant="caption" color="textSecondary">
            {formatBucket(trend[0])}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {formatBucket(trend.at(-1))}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  bar: { minHeight: 3, borderRadius: 4 },
});
