import { countPeriodDays, type Period, type TrendUnit } from '@dispatch/common/api/statistics';
import { DateTime } from 'luxon';

const MAX_DAILY_TREND_DAYS = 62;

export interface LocalPeriod {
  timeZone: string;
  start: DateTime;
  /** Exclusive. */
  end: DateTime;
  trendUnit: TrendUnit;
}

function getTrendUnit(dayCount: number): TrendUnit {
  if (dayCount === 1) return 'hour';
  return dayCount <= MAX_DAILY_TREND_DAYS ? 'day' : 'month';
}

export function toLocalPeriod(period: Period, timeZone: string): LocalPeriod {
  return {
    timeZone,
    start: DateTime.fromISO(period.from, { zone: timeZone }),
    end: DateTime.fromISO(period.to, { zone: timeZone }).plus({ days: 1 }),
    trendUnit: getTrendUnit(countPeriodDays(period)),
  };
}

export function listTrendKeys({ start, end, trendUnit }: LocalPeriod): string[] {
  const keys: string[] = [];
  for (let time = start.startOf(trendUnit); time < end; time = time.plus({ [trendUnit]: 1 })) {
    keys.push(time.toFormat("yyyy-MM-dd'T'HH"));
  }
  return keys;
}
