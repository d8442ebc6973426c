import { DateTime, FixedOffsetZone } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useServices } from '../app-context';
import { useProvince } from '../queries/province-queries';

interface DateFormat {
  /** The instant in the province's time zone. */
  toLocalDateTime(timestamp: string): DateTime;
  isToday(timestamp: string): boolean;
  /** 9:41 AM, with a no-break space. */
  formatTime(timestamp: string): string;
  /** 8 January, with the year unless it is this year. */
  formatDate(timestamp: string): string;
  formatDateTime(timestamp: string): string;
  /** Today · 9:41 AM, or 7 January · 9:41 AM. */
  formatListTime(timestamp: string): string;
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { data: province } = useProvince();
  const zone = province ? FixedOffsetZone.instance(province.utcOffsetMinutes) : undefined;
  // With this locale luxon formats without Intl, which Hermes implements only in part.
  const toLocalDateTime = (timestamp: string): DateTime =>
    DateTime.fromISO(timestamp, { zone, locale: 'en-US' });
  const isToday = (timestamp: string): boolean =>
    toLocalDateTime(timestamp).hasSame(toLocalDateTime(clock.getTimestamp()), 'day');
  const formatTime = (timestamp: string): string =>
    toLocalDateTime(timestamp).toFormat('h:mm\u00A0a');

  function formatDate(timestamp: string): string {
    const { day, month, year } = toLocalDateTime(timestamp);
    const date = `${day} ${t('common.months', { returnObjects: true })[month - 1]}`;
    return year === new Date().getFullYear() ? date : `${date} ${year}`;
  }

  return {
    toLocalDateTime,
    isToday,
    formatTime,
    formatDate,
    formatDateTime: (timestamp) => `${formatDate(timestamp)}, ${formatTime(timestamp)}`,
    formatListTime(timestamp) {
      const day = isToday(timestamp) ? t('common.today') : formatDate(timestamp);
      return `${day} · ${formatTime(timestamp)}`;
    },
  };
}
