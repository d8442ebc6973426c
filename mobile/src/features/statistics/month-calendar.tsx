import type { Period } from '@dispatch/common/api/statistics';
import type { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';
import { formatIsoDay } from './statistics-text';

const WEEK_COUNT = 6;
const DAYS_PER_WEEK = 7;
const MAX_FONT_SCALE = 1.5;

/** Six weeks from the Sunday on or before the first of `month`, so every month has one height. */
function listWeeks(month: DateTime): DateTime[][] {
  const firstSunday = month.minus({ days: month.weekday % DAYS_PER_WEEK });
  return Array.from({ length: WEEK_COUNT }, (_week, weeks) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, days) => firstSunday.plus({ weeks, days })),
  );
}

interface MonthCalendarProps {
  /** The first day of the month. */
  month: DateTime;
  selection: Period;
  lastSelectableDay: string;
  onSelectDay: (day: string) => void;
}

export function MonthCalendar({
  month,
  selection,
  lastSelectableDay,
  onSelectDay,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();

  function renderDay(time: DateTime): ReactNode {
    const day = formatIsoDay(time);
    const isSelected = day >= selection.from && day <= selection.to;
    const isEndpoint = day === selection.from || day === selection.to;
    const isDisabled = day > lastSelectableDay;
    const color = time.month === month.month ? 'text' : 'textSecondary';
    return (
      <Touchable
        key={day}
        aria-label={formatDay(t, time)}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onSelectDay(day)}
        style={[
          styles.cell,
          isSelected && { backgroundColor: tints.progress },
          isEndpoint && { backgroundColor: colors.progress, borderRadius: RADII.tile },
          isDisabled && styles.disabled,
        ]}
      >
        <Text
          color={isEndpoint ? 'onFill' : color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isTabular
        >
          {time.day}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <Row aria-hidden>
        {t('statistics.weekdays', { returnObjects: true }).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </Row>
      {listWeeks(month).map((week, index) => (
        <Row key={index}>{week.map(renderDay)}</Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 48 dp targets need 8 dp more than the margins leave on a 360 dp screen.
  grid: { marginHorizontal: -4 },
  weekday: { flex: 1, paddingBottom: 4 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
