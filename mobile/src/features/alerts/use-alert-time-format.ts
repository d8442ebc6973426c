import { useDateFormat } from '../../i18n/use-date-format';

/** Returns a function that formats a time, with its date unless that is today. */
export function useAlertTimeFormat(): (timestamp: string) => string {
  const { isToday, formatDateTime, formatTime } = useDateFormat();
  return (timestamp) => (isToday(timestamp) ? formatTime(timestamp) : formatDateTime(timestamp));
}
