import type { Assignment } from '@dispatch/common/api/assignments';
import type { HospitalOption } from '@dispatch/common/api/crew';
import type { Timestamp } from '@dispatch/common/api/fields';
import type { Route } from '@dispatch/common/api/routes';
import { type Coordinates, formatCoordinates } from '@dispatch/common/domain/coordinates';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../app-context';
import {
  confirmReceipt,
  getAssignment,
  getAssignmentRoute,
  listHospitalOptions,
} from '../services/api/assignment-endpoints';
import { type PhoneReadiness, readPhoneReadiness } from '../services/crew/duty-checks';
import { STAFF_REFETCH_INTERVAL_MS } from './refetch-intervals';
import { useRoadClosures } from './road-closure-queries';
import { useStoredQuery } from './use-stored-query';

/** Android's quick settings switch location off without the app leaving the foreground. */
const READINESS_INTERVAL_MS = 2 * SECOND_MS;
const RECEIPT_RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** The phone stores one route and one hospital list. This identifies what they were fetched for. */
function createTargetKey(assignment: Assignment, target: Coordinates): string {
  return `${assignment.id} ${formatCoordinates(target)}`;
}

export function usePhoneReadiness(): UseQueryResult<PhoneReadiness> {
  const { device } = useServices();
  return useQuery({
    queryKey: ['phone-readiness'],
    queryFn: () => readPhoneReadiness(device),
    refetchInterval: READINESS_INTERVAL_MS,
  });
}

export function useAssignment(id: string): UseQueryResult<Assignment> {
  const { api } = useServices();
  return useQuery({ queryKey: ['assignment', id], queryFn: () => getAssignment(api, id) });
}

/** Confirms `assignment` once it is on screen. A locked phone sends no receipt, and gets the SMS. */
export function useReceiptConfirmation(assignment: Assignment | undefined): void {
  const { api, device } = useServices();
  const id = assignment?.receipt === 'received' ? undefined : assignment?.id;
  useEffect(() => {
    function sendReceipt(): void {
      if (!id || !device.lifecycle.isForeground()) return;
      confirmReceipt(api, id).then(
        () => clearInterval(timer),
        (error: Error) => console.warn('The assignment receipt failed and will be retried', error),
      );
    }
    if (!id) return;
    const timer = setInterval(sendReceipt, RECEIPT_RETRY_INTERVAL_MS);
    sendReceipt();
    return () => clearInterval(timer);
  }, [api, device, id]);
}

/** Fetched when the assignment arrives and then kept, because the scene may have no signal. */
export function useHospitalOptions(assignment: Assignment, scene: Coordinates): HospitalOption[] {
  const { api } = useServices();
  const targetKey = createTargetKey(assignment, scene);
  const { data } = useStoredQuery<{ targetKey: string; items: HospitalOption[] }>({
    queryKey: ['hospital-options'],
    queryFn: async () => ({ targetKey, ...(await listHospitalOptions(api, assignment.id)) }),
    scope: 'account',
    enabled: ({ state }) => state.data?.targetKey !== targetKey,
    refetchInterval: STAFF_REFETCH_INTERVAL_MS,
  });
  return data?.targetKey.startsWith(assignment.id) ? data.items : [];
}

/**
 * The route from the unit to `target`, the incident or the hospital. It outlives a failed refetch
 * and a restart. `reroutedAt` is the time at which the unit left the last route.
 */
export function useStoredRoute(
  assignment: Assignment,
  target: Coordinates,
  reroutedAt: Timestamp | undefined,
): Route | undefined {
  const { api, outbox } = useServices();
  const targetKey = createTargetKey(assignment, target);
  const closureIds = useRoadClosures()
    .closures.map(({ id }) => id)
    .join();
  // While a choice of hospital is queued, the server would still route to the previous target.
  const isTargetSent = useStore(outbox.store, ({ entries }) => entries.length === 0);
  const { data, refetch } = useStoredQuery<{ targetKey: string; route: Route }>({
    queryKey: ['crew-route'],
    queryFn: async () => ({ targetKey, route: await getAssignmentRoute(api, assignment.id) }),
    scope: 'account',
    enabled: isTargetSent,
    staleTime: 'static',
    refetchInterval: ({ state }) => state.status === 'error' && STAFF_REFETCH_INTERVAL_MS,
  });
  useEffect(() => {
    if (isTargetSent) void refetch();
  }, [isTargetSent, targetKey, closureIds, reroutedAt, refetch]);
  return data?.targetKey === targetKey ? data.route : undefined;
}
