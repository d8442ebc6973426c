import {
  DISPATCH_STANDARD_SECONDS,
  type ResponseStep,
  type ResponseTime,
} from '@dispatch/common/api/statistics';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BarRow } from './bar-row';
import { formatSeconds } from './statistics-text';

/** Keeps the standard's line inside the track when every time is below it. */
const MIN_SCALE_SECONDS = 1.5 * DISPATCH_STANDARD_SECONDS;

export function ResponseTimeChart({
  step,
  time,
}: {
  step: ResponseStep;
  time: ResponseTime;
}): ReactNode {
  const { t } = useTranslation();
  const { medianSeconds, p90Seconds } = time;
  const hasStandard = step !== 'arrive';
  const scaleSeconds = Math.max(p90Seconds ?? 0, MIN_SCALE_SECONDS);
  const isWithinStandard = (p90Seconds ?? 0) <= DISPATCH_STANDARD_SECONDS;

  function renderBar(label: string, seconds: number | null): ReactNode {
    if (seconds === null) return null;
    const standardTone = seconds <= DISPATCH_STANDARD_SECONDS ? 'success' : 'warning';
    return (
      <BarRow
        label={label}
        valueLabel={formatSeconds(t, seconds)}
        fraction={seconds / scaleSeconds}
        tone={hasStandard ? standardTone : 'progress'}
        referenceFraction={hasStandard ? DISPATCH_STANDARD_SECONDS / scaleSeconds : undefined}
      />
    );
  }

  return (
    <Card style={{ flexGrow: 1, gap: 12 }}>
      <Row
        gap={8}
        justify="space-between"
        isWrapping
        style={{ flexGrow: 1, alignContent: 'center' }}
      >
        <Text variant="label">{t(`statistics.step.${step}`)}</Text>
        {hasStandard && time.sampleCount > 0 && (
          <Badge
            tone={isWithinStandard ? 'success' : 'warning'}
            icon={isWithinStandard ? Check : TriangleAlert}
            label={t('statistics.withinStandard', {
              percent: Math.floor((100 * time.withinStandardCount) / time.sampleCount),
              seconds: DISPATCH_STANDARD_SECONDS,
            })}
          />
        )}
      </Row>
      {time.sampleCount === 0 && <Text variant="secondary">{t('statistics.noSamples')}</Text>}
      {renderBar(t('statistics.median'), medianSeconds)}
      {renderBar(t('statistics.p90'), p90Seconds)}
    </Card>
  );
}
