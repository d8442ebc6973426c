import type { Incident } from '@dispatch/common/api/incidents';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { useOpenIncidents } from '../../queries/incident-queries';
import { isOutdated } from '../../queries/is-outdated';

/**
 * The citizen's open incident. When the signal fails right after an SOS is accepted, the list
 * predates the SOS, so the server's response to it is used instead.
 */
export function useOpenRequest(): { incident: Incident | undefined; isStale: boolean } {
  const { clock, outbox } = useServices();
  const query = useOpenIncidents();
  const response = useStore(
    outbox.store,
    ({ outcomes }) =>
      outcomes.findLast(({ incident, cancellation }) => incident ?? cancellation)?.incident,
  );
  const isStale = isOutdated(query);
  const isResponseNewer = response && clock.toPhoneTimeMs(response.updatedAt) > query.dataUpdatedAt;
  return { incident: isStale && isResponseNewer ? response : query.data?.[0], isStale };
}
