import { countPeriodDays, MAX_PERIOD_DAYS, type Period } from '@dispatch/common/api/statistics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLocalTime, formatMonth } from '../../i18n/format';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { MonthCalendar } from './month-calendar';
import { formatPeriod } from './statistics-text';

interface PeriodSheetProps {
  initialPeriod: Period;
  today: string;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({
  initialPeriod,
  today,
  onSelect,
  onClose,
}: PeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(parseLocalTime(initialPeriod.to).startOf('month'));
  const [period, setPeriod] = useState(initialPeriod);
  const [isAwaitingSecondDay, setIsAwaitingSecondDay] = useState(false);
  const isTooLong = countPeriodDays(period) > MAX_PERIOD_DAYS;
  const summary = isAwaitingSecondDay ? t('statistics.tapLastDay') : formatPeriod(t, period);

  function selectDay(day: string): void {
    const otherDay = isAwaitingSecondDay ? period.from : day;
    setPeriod(day < otherDay ? { from: day, to: otherDay } : { from: otherDay, to: day });
    setIsAwaitingSecondDay(!isAwaitingSecondDay);
  }

  return (
    <ModalSheet
      title={t('statistics.chooseDates')}
      onClose={onClose}
      footer={
        <>
          <Text
            aria-live="polite"
            variant="secondary"
            color={isTooLong ? 'danger' : 'textSecondary'}
            align="center"
          >
            {isTooLong ? t('statistics.periodTooLong') : summary}
          </Text>
          <Button
            label={t('statistics.showReport')}
            isDisabled={isTooLong}
            onPress={() => onSelect(period)}
          />
        </>
      }
    >
      <Row gap={8} justify="space-between">
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('statistics.previousMonth')}
          onPress={() => setMonth(month.minus({ months: 1 }))}
        />
        <Text variant="label" align="center">
          {formatMonth(t, month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t('statistics.nextMonth')}
          isDisabled={month.hasSame(parseLocalTime(today), 'month')}
          onPress={() => setMonth(month.plus({ months: 1 }))}
        />
      </Row>
      <MonthCalendar
        month={month}
        selection={period}
        lastSelectableDay={today}
        onSelectDay={selectDay}
      />
    </ModalSheet>
  );
}
