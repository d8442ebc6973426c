import {
  DISPATCH_STANDARD_SECONDS,
  RESPONSE_STEPS,
  type Statistics,
} from '@dispatch/common/api/statistics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../ui/card';
import { TabletColumns } from '../../ui/tablet-columns';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { BarRow } from './bar-row';
import { ResponseTimeChart } from './response-time-chart';
import { formatOutcomeGroup } from './statistics-text';
import { TrendChart } from './trend-chart';

interface CountChartProps {
  title: string;
  groups: { label: string; count: number; tone?: Tone }[];
}

function CountChart({ title, groups }: CountChartProps): ReactNode {
  const totalCount = groups.reduce((sum, group) => sum + group.count, 0);
  const maxCount = Math.max(...groups.map((group) => group.count));
  return (
    <Section title={title}>
      <Card style={{ gap: 12 }}>
        {groups.map(({ label, count, tone = 'progress' }) => (
          <BarRow
            key={label}
            label={label}
            valueLabel={String(count)}
            detail={`${Math.round((100 * count) / totalCount)}%`}
            fraction={count / maxCount}
            tone={tone}
          />
        ))}
      </Card>
    </Section>
  );
}

export function StatisticsCharts({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useTranslation();
  const { byType, byMunicipality, byOutcome, responseTimes } = statistics;
  return (
    <>
      <TrendChart statistics={statistics} />
      <Section title={t('statistics.responseTimes')}>
        <TabletColumns>
          {RESPONSE_STEPS.map((step) => (
            <ResponseTimeChart key={step} step={step} time={responseTimes[step]} />
          ))}
        </TabletColumns>
        <Text variant="secondary" style={{ paddingHorizontal: 4 }}>
          {t('statistics.standardNote', { seconds: DISPATCH_STANDARD_SECONDS })}
        </Text>
      </Section>
      <TabletColumns>
        <CountChart
          title={t('statistics.byType')}
          groups={byType.map(({ key, count }) => ({
            label: t(`incident.type.${key}`),
            count,
            tone: INCIDENT_APPEARANCES[key].tone,
          }))}
        />
        <CountChart
          title={t('statistics.byOutcome')}
          groups={byOutcome.map(({ key, count }) => ({ label: formatOutcomeGroup(t, key), count }))}
        />
        <CountChart
          title={t('statistics.byMunicipality')}
          groups={byMunicipality.map(({ key, count }) => ({
            label: key ?? t('incident.outsideProvince'),
            count,
          }))}
        />
      </TabletColumns>
    </>
  );
}
