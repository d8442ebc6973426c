import { ROLES } from '@dispatch/common/api/users';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import pLimit from 'p-limit';
import { runWrite } from '../../database/write';
import type { ServerContext } from '../../server-context';
import {
  listIncidentsWithOutdatedEstimates,
  refreshEstimates,
} from '../assignments/assignment-estimates';
import { changeIncident } from '../incidents/incident-change';
import { lockIncident } from '../incidents/incident-repository';
import { listActiveClosures } from './road-closure-repository';

/** Bounds the delay after an expiry or a lost event. */
const SYNC_INTERVAL_MS = 2 * SECOND_MS;

export interface RoadClosureSync {
  /** Resolves once this process routes by the stored closures and the stored ETAs follow them. */
  syncClosures(): Promise<void>;
  stop(): Promise<void>;
}

/** One transaction for each incident, so that no dispatcher waits for all of them. */
async function refreshOutdatedEstimates(context: ServerContext): Promise<void> {
  const { database, province } = context;
  for (const { id } of await listIncidentsWithOutdatedEstimates(database, province)) {
    await runWrite(context, async (write) => {
      const incident = await lockIncident(write.transaction, id);
      await changeIncident(write, incident, () =>
        refreshEstimates(write.transaction, province, incident),
      );
    });
  }
}

/**
 * Each API process holds its own road graph. It publishes `road_closures_changed` after applying a
 * change, which makes the other processes sync, and makes screens refetch after the last has.
 */
export function startRoadClosureSync(context: ServerContext): RoadClosureSync {
  const { database, province, eventBus, clock, logger } = context;
  const runExclusively = pLimit(1);
  let appliedJson = JSON.stringify([]);
  let isStopped = false;

  async function applyClosures(): Promise<void> {
    const closures = await listActiveClosures(database, clock.now());
    const closuresJson = JSON.stringify(closures);
    if (closuresJson === appliedJson) return;
    // If the refresh fails, the next sync repeats it.
    appliedJson = '';
    province.setClosedPoints(closures);
    await refreshOutdatedEstimates(context);
    appliedJson = closuresJson;
    eventBus.publish([
      { type: 'event', audience: { roles: ROLES }, event: { type: 'road_closures_changed' } },
    ]);
  }

  function syncInBackground(): void {
    if (isStopped || runExclusively.pendingCount > 0) return;
    runExclusively(applyClosures).catch((error: Error) =>
      logger.error(error, 'Road closure sync failed'),
    );
  }

  const timer = setInterval(syncInBackground, SYNC_INTERVAL_MS);
  eventBus.subscribe({
    onMessage(message) {
      if (message.type === 'event' && message.event.type === 'road_closures_changed') {
        syncInBackground();
      }
    },
    onReconnect: syncInBackground,
  });

  return {
    syncClosures: () => runExclusively(applyClosures),
    stop() {
      isStopped = true;
      // Queued behind any sync that is in progress.
      return runExclusively(() => clearInterval(timer));
    },
  };
}
