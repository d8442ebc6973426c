import type { IncidentDetail } from '@dispatch/common/api/incidents';

export interface IncidentProps {
  incident: IncidentDetail;
}

export interface IncidentNavigationProps extends IncidentProps {
  /** Shows another incident in the same pane. */
  onOpenIncident: (incidentId: string) => void;
}

export interface IncidentSheetProps extends IncidentProps {
  onClose: () => void;
}
