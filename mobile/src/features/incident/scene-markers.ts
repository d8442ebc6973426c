import type { IncidentDetail } from '@dispatch/common/api/incidents';
import type { MapMarker } from '../map/map-overlays';
import { createIncidentDot } from './incident-appearance';
import { createReporterMarkers } from './reporter-position';

export function createLinkedReportMarkers({ linkedReports = [] }: IncidentDetail): MapMarker[] {
  return linkedReports.map(createIncidentDot);
}

/** What only staff see around an incident's pin: linked reports and the reporter's live position. */
export function createStaffMarkers(incident: IncidentDetail): MapMarker[] {
  return [
    ...createLinkedReportMarkers(incident),
    ...createReporterMarkers(incident.reporterPosition),
  ];
}
