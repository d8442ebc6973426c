import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import type { TFunction } from 'i18next';
import { DateTime, Duration } from 'luxon';
import { RequestError } from '../services/api/request-error';

export function formatAge(t: TFunction, ageMs: number): string {
  if (ageMs >= DAY_MS) return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t('common.age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
  if (ageMs >= MINUTE_MS)
    return t('common.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
  return t('common.age.seconds', { seconds: Math.floor(ageMs / SECOND_MS) });
}

export function formatTimer(durationMs: number): string {
  return Duration.fromMillis(durationMs).toFormat(durationMs < HOUR_MS ? 'm:ss' : 'h:mm:ss');
}

export function formatDistance(t: TFunction, distanceM: number): string {
  return Math.round(distanceM) < 1000
    ? t('common.meters', { meters: Math.round(distanceM) })
    : t('common.kilometers', { kilometers: (distanceM / 1000).toFixed(1) });
}

export function formatError(t: TFunction, error: unknown): string {
  return error instanceof RequestError
    ? t(`errors.${error.code}`, { replace: error.details })
    : t('errors.internal_error');
}

/** Parses a local day or hour of the province without shifting it. */
export function parseLocalTime(localTime: string): DateTime {
  return DateTime.fromISO(localTime, { zone: 'utc', locale: 'en-US' });
}

export function formatMonth(t: TFunction, { month, year }: DateTime): string {
  return `${t('common.months', { returnObjects: true })[month - 1]} ${year}`;
}

export function formatDay(t: TFunction, time: DateTime): string {
  return `${time.day} ${formatMonth(t, time)}`;
}
