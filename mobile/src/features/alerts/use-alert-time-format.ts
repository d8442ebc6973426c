import { useServices } from '../../app-context';
import { useDateFormat } from '../../i18n/use-date-format';

/** Returns a function that formats a time, with its date unless that is today. */
export function useAlertTimeFormat(): (timestamp: string) => string {
  const { clock } = useServices();
  const { toLocalDateTime, formatDateTime, formatTime } = useDateFormat();
  return (timestamp) => {
    const isToday = toLocalDateTime(timestamp).hasSame(
      toLocalDateTime(clock.getTimestamp()),
      'day',
    );
    return isToday ? formatTime(timestamp) : formatDateTime(timestamp);
  };
}
