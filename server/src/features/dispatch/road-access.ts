import { SECOND_MS } from '@dispatch/common/domain/durations';
import { runWrite } from '../../database/write';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import { updateIncident } from '../incidents/incident-repository';

/**
 * Stores which open incidents no station can reach by road, so that neither an SOS nor the queue
 * waits for the road graph. The result changes with a pin, a station or a road closure.
 */
export const refreshRoadAccessTask: PeriodicTask = {
  name: 'refresh_road_access',
  intervalMs: 5 * SECOND_MS,
  async run(context) {
    const { database, province } = context;
    const stations = await database.selectFrom('stations').select(['lat', 'lng']).execute();
    const incidents = await database
      .selectFrom('incidents')
      .select(['id', 'lat', 'lng', 'hasRoadAccess'])
      .where('closedAt', 'is', null)
      .execute();
    if (stations.length === 0 || incidents.length === 0) return;

    const hasRoadAccess = province.createRoadAccessTest(stations);
    for (const incident of incidents) {
      if (hasRoadAccess(incident) === incident.hasRoadAccess) continue;
      const incidentId = incident.id;
      await runWrite(context, async ({ transaction, publishEvent }) => {
        await updateIncident(transaction, incidentId, { hasRoadAccess: !incident.hasRoadAccess });
        publishEvent({ roles: ['dispatcher'] }, { type: 'incident_changed', incidentId });
      });
    }
  },
};
