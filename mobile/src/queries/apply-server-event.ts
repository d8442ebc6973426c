import type { ServerEvent } from '@dispatch/common/api/events';
import type { QueryClient } from '@tanstack/react-query';
import {
  ALERTS_KEY,
  CREW_STATE_KEY,
  CURRENT_USER_KEY,
  HOTLINES_KEY,
  INCIDENT_KEY,
  INCIDENT_LIST_KEY,
  REVIEWS_KEY,
  ROAD_CLOSURES_KEY,
  STAFF_KEY,
  UNITS_KEY,
} from '../services/query-keys';
import { applyReporterPosition, applyUnitPosition } from './apply-position-event';
import { refreshQueries } from './refresh-queries';

/** Every connected phone gets `alerts_changed` at the same moment, so their refetches are spread. */
const MAX_ALERT_REFETCH_DELAY_MS = 3000;

export function applyServerEvent(queryClient: QueryClient, event: ServerEvent): void {
  const invalidateKey = (...queryKey: string[]): void => refreshQueries(queryClient, { queryKey });
  switch (event.type) {
    case 'incident_changed':
      invalidateKey(CREW_STATE_KEY);
      invalidateKey(UNITS_KEY, 'suggested', event.incidentId);
      invalidateKey(INCIDENT_LIST_KEY);
      return invalidateKey(INCIDENT_KEY, event.incidentId);
    case 'road_closures_changed':
      invalidateKey(UNITS_KEY, 'suggested');
      return invalidateKey(ROAD_CLOSURES_KEY);
    case 'units_changed':
      invalidateKey(CREW_STATE_KEY);
      return invalidateKey(UNITS_KEY);
    case 'alerts_changed':
      setTimeout(() => invalidateKey(ALERTS_KEY), Math.random() * MAX_ALERT_REFETCH_DELAY_MS);
      return;
    case 'hotlines_changed':
      return invalidateKey(HOTLINES_KEY);
    case 'reviews_changed':
      return invalidateKey(REVIEWS_KEY);
    case 'staff_changed':
      return invalidateKey(STAFF_KEY);
    case 'user_changed':
      return invalidateKey(CURRENT_USER_KEY);
    case 'unit_position':
      return applyUnitPosition(queryClient, event);
    case 'reporter_position':
      return applyReporterPosition(queryClient, event);
  }
}
