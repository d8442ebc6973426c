import type { Alert } from '@dispatch/common/api/alerts';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../app-context';
import { useAlerts } from '../../queries/alert-queries';
import { useIsVisible } from '../../ui/use-is-visible';

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Filters by the server-corrected time. The component renders when one expires, not on each tick. */
export function useUnexpiredAlerts<Item extends Alert>(alerts: Item[] = []): Item[] {
  const { clock } = useServices();
  const listUnexpired = (): Item[] =>
    alerts.filter((alert) => Date.parse(alert.expiresAt) > clock.getTimeMs());
  useSyncExternalStore(
    useIsVisible() ? subscribeToTicks : skipSubscription,
    () => listUnexpired().length,
  );
  return listUnexpired();
}

export function useActiveAlerts(): { query: UseQueryResult<Alert[]>; alerts: Alert[] } {
  const query = useAlerts();
  return { query, alerts: useUnexpiredAlerts(query.data) };
}
