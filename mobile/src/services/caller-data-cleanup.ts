import type { CrewState } from '@dispatch/common/api/assignments';
import { getCrewState } from './api/assignment-endpoints';
import { ignoreRequestError } from './api/request-error';
import type { Services } from './create-services';
import { CREW_STATE_KEY } from './query-keys';
import { openAccountQueries } from './stored-queries';

/** Removes the caller's details from a crew's phone when the assignment ends. */
export function startCallerDataCleanup({
  api,
  device,
  queryClient,
  realtime,
  session,
}: Pick<Services, 'api' | 'device' | 'queryClient' | 'realtime' | 'session'>): void {
  const queryKey = [CREW_STATE_KEY];

  /** Does for a headless app what the query of a mounted screen does. */
  async function refreshStoredAssignment(): Promise<void> {
    const user = session.store.getState()?.user;
    if (user?.role !== 'responder') return;
    if (queryClient.getQueryCache().find({ queryKey })?.isActive()) return;
    const storedQueries = openAccountQueries(device, user.id);
    const getStoredIncidentId = (): string | undefined =>
      storedQueries.readResult<CrewState>(queryKey).data?.incident?.id;
    const incidentId = getStoredIncidentId();
    if (!incidentId) return;
    const crewState = await getCrewState(api);
    // A late response must not restore what a newer one, or a sign-out, has removed.
    if (getStoredIncidentId() === incidentId) storedQueries.writeResult(queryKey, crewState);
  }

  realtime.onRefetchNeeded(() => refreshStoredAssignment().catch(ignoreRequestError));
  realtime.onEvent(({ type }) => {
    if (type === 'incident_changed') refreshStoredAssignment().catch(ignoreRequestError);
  });
}
