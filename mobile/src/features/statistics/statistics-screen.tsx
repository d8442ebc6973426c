import type { Period } from '@dispatch/common/api/statistics';
import { useIsFocused } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useDateFormat } from '../../i18n/use-date-format';
import { useCsvExport, useStatistics } from '../../queries/statistics-queries';
import { Button } from '../../ui/button';
import { SectionTitle } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { showToast } from '../../ui/toast';
import { RADII } from '../../ui/tokens';
import { PeriodSheet } from './period-sheet';
import { StatisticsCharts } from './statistics-charts';
import { StatisticsSkeleton } from './statistics-skeleton';
import { formatIsoDay, formatPeriod } from './statistics-text';

const PRESET_DAY_COUNTS = [1, 7, 30];

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useDateFormat().toLocalDateTime(useServices().clock.getTimestamp());
  const today = formatIsoDay(now);
  // A number selects that many days up to today, so the period follows the date.
  const [selection, setSelection] = useState<number | Period>(7);
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const isPreset = typeof selection === 'number';
  const period = isPreset
    ? { from: formatIsoDay(now.minus({ days: selection - 1 })), to: today }
    : selection;
  const query = useStatistics(period, useIsFocused());
  const csvExport = useCsvExport(period);
  const statistics = query.data;
  const hasIncidents = statistics !== undefined && statistics.incidentCount > 0;

  const exportButton = (
    <Button
      label={t('statistics.export')}
      accessibilityLabel={t('statistics.exportLabel')}
      icon={Share}
      variant="outline"
      size="small"
      style={{ borderRadius: RADII.pill }}
      isLoading={csvExport.isPending}
      onPress={() =>
        csvExport.mutate(undefined, {
          onError: () => showToast('error', t('statistics.exportFailed')),
        })
      }
    />
  );

  return (
    <Screen
      isWide
      header={<LargeHeader title={t('statistics.title')} trailing={hasIncidents && exportButton} />}
      onRefresh={query.refetch}
    >
      <Row gap={8} isWrapping>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={dayCount === 1 ? t('statistics.today') : t('statistics.lastDays', { dayCount })}
            isSelected={selection === dayCount}
            onPress={() => setSelection(dayCount)}
          />
        ))}
        <IconButton
          icon={CalendarDays}
          tone={isPreset ? undefined : 'progress'}
          accessibilityLabel={t('statistics.chooseDates')}
          onPress={() => setIsChoosingDates(true)}
        />
      </Row>
      <StaleDataBanner query={query} />
      <SectionTitle>{formatPeriod(t, period)}</SectionTitle>
      {!statistics && <QueryFallback query={query} skeleton={<StatisticsSkeleton />} />}
      {statistics?.incidentCount === 0 && (
        <MessageState
          icon={ChartColumn}
          title={t('statistics.emptyTitle')}
          message={t('statistics.emptyMessage')}
        />
      )}
      {hasIncidents && <StatisticsCharts statistics={statistics} />}
      {isChoosingDates && (
        <PeriodSheet
          initialPeriod={period}
          today={today}
          onSelect={(selectedPeriod) => {
            setSelection(selectedPeriod);
            setIsChoosingDates(false);
          }}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </Screen>
  );
}
