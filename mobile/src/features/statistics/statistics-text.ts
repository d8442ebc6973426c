import type { OutcomeGroup, Period } from '@dispatch/common/api/statistics';
import { isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { TFunction } from 'i18next';
import type { DateTime } from 'luxon';
import { parseLocalTime, formatDay } from '../../i18n/format';

export function formatIsoDay(time: DateTime): string {
  return time.toFormat('yyyy-MM-dd');
}

export function formatPeriod(t: TFunction, { from, to }: Period): string {
  return [...new Set([from, to])].map((day) => formatDay(t, parseLocalTime(day))).join(' – ');
}

export function formatSeconds(t: TFunction, seconds: number): string {
  return seconds < 60
    ? t('statistics.seconds', { seconds })
    : t('statistics.minutesAndSeconds', {
        minutes: Math.floor(seconds / 60),
        seconds: seconds % 60,
      });
}

export function formatOutcomeGroup(t: TFunction, group: OutcomeGroup): string {
  if (group === 'open') return t('statistics.stillOpen');
  return isClosedStatus(group) ? t(`incident.progress.${group}`) : t(`dispatch.outcome.${group}`);
}
