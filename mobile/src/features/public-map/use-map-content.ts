import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useOpenIncidents } from '../../queries/incident-queries';
import { useHospitals, usePublicIncidents } from '../../queries/public-map-queries';
import { useActiveAlerts } from '../alerts/use-active-alerts';
import { filterContent, type MapContent, type MapFilter } from './map-content';

/** What the map shows under `filter`, and the queries whose state the screen must report. */
export function useMapContent(filter: MapFilter): {
  content: MapContent;
  queries: UseQueryResult[];
} {
  const { query: alertQuery, alerts } = useActiveAlerts();
  const incidentQuery = usePublicIncidents(useIsFocused());
  const hospitalQuery = useHospitals();
  const { data: ownIncidents = [] } = useOpenIncidents();
  const queriesByFilter = {
    all: [alertQuery, incidentQuery],
    alerts: [alertQuery],
    incidents: [incidentQuery],
    hospitals: [hospitalQuery],
  };
  const content = {
    alerts,
    ownIncidents,
    incidents: incidentQuery.data ?? [],
    hospitals: hospitalQuery.data ?? [],
  };
  return { content: filterContent(content, filter), queries: queriesByFilter[filter] };
}
