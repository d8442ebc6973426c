import type { CrewState } from '@dispatch/common/api/assignments';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { PreviewPhone } from '@dispatch/dev/fakes/preview-phone';
import { createRouteDriver, type RouteDriver } from '@dispatch/dev/fakes/route-driver';
import { getAssignmentRoute } from '@dispatch/mobile/src/services/api/assignment-endpoints';
import { CREW_STATE_KEY } from '@dispatch/mobile/src/services/query-keys';
import { useEffect } from 'react';

/** Moves a responder's phone along the route while its assignment is en route. */
export function useRouteDriving({ store, services }: PreviewPhone): void {
  useEffect(() => {
    let getProgress: RouteDriver | undefined;

    async function movePhone(): Promise<void> {
      const { assignment, incident } =
        services.queryClient.getQueryData<CrewState>([CREW_STATE_KEY]) ?? {};
      const { position } = store.getState();
      if (assignment?.status !== 'en_route' || !incident || !position) {
        getProgress = undefined;
        return;
      }
      getProgress ??= createRouteDriver(
        await getAssignmentRoute(services.api, assignment.id),
        position,
        incident,
      );
      store.setState({ position: getProgress().position });
    }

    const timer = setInterval(() => movePhone().catch(console.warn), SECOND_MS);
    return () => clearInterval(timer);
  }, [store, services]);
}
