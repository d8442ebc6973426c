import { setTimeout as delay } from 'node:timers/promises';
import type { CrewState } from '@dispatch/common/api/assignments';
import type { Route } from '@dispatch/common/api/routes';
import { MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import type { CrewStatus } from '@dispatch/common/domain/incident-status';
import type { ServerContext } from '@dispatch/server/server-context';
import { createRouteDriver, type RouteDriver } from '../fakes/route-driver';
import { DEMO_PHONES } from './demo-accounts';
import type { DemoData } from './demo-data';
import { type Account, signInUser } from './fixtures';

const STEP_INTERVAL_MS = 5 * SECOND_MS;
const TIME_ON_SCENE_MS = 3 * MINUTE_MS;

/** Returns a function that does, through the API, what `crew` would do next. */
function createSimulatedCrew({ callApi }: DemoData, crew: Account): () => Promise<unknown> {
  let trip: { assignmentId: string; getProgress: RouteDriver } | undefined;
  let arrivalTimeMs = Date.now();

  return async () => {
    const { unit, assignment, incident } = await callApi<CrewState>(crew, 'GET', '/me/crew-state');
    if (!unit || unit.availability === 'offline') return;
    const origin = unit.position ?? unit.station;
    const isDriving = assignment?.status === 'en_route' && incident !== null;
    if (isDriving && trip?.assignmentId !== assignment.id) {
      const route = await callApi<Route>(crew, 'GET', `/assignments/${assignment.id}/route`);
      trip = {
        assignmentId: assignment.id,
        getProgress: createRouteDriver(route, origin, incident),
      };
    }
    const progress = isDriving ? trip?.getProgress() : undefined;
    const { lat, lng } = progress?.position ?? origin;
    await callApi(crew, 'POST', `/units/${unit.id}/positions`, {
      positions: [{ lat, lng, recordedAt: new Date() }],
    });
    if (!assignment) return;

    const postStatus = (status: CrewStatus): Promise<unknown> =>
      callApi(crew, 'POST', `/assignments/${assignment.id}/status`, { status });
    if (assignment.status === 'dispatched') return postStatus('en_route');
    if (progress?.hasArrived) {
      arrivalTimeMs = Date.now();
      return postStatus('on_scene');
    }
    if (!isDriving && Date.now() - arrivalTimeMs > TIME_ON_SCENE_MS) return postStatus('completed');
  };
}

/** Simulates every seeded crew except the demo responder, whose phone a person operates. */
export async function runSimulatedCrews(context: ServerContext, data: DemoData): Promise<never> {
  const users = await context.database
    .selectFrom('users')
    .selectAll()
    .where('role', '=', 'responder')
    .where('fullName', 'like', 'Demo %')
    .where('phone', '<>', DEMO_PHONES.responder)
    .execute();
  const accounts = await Promise.all(users.map((user) => signInUser(context, user)));
  const crewSteps = accounts.map((account) => createSimulatedCrew(data, account));
  for (;;) {
    for (const runStep of crewSteps) {
      await runStep().catch((error: Error) => console.warn(`Simulated crew: ${error.message}`));
    }
    await delay(STEP_INTERVAL_MS);
  }
}
