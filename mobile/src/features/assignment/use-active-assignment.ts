import type { Assignment, CrewState } from '@dispatch/common/api/assignments';
import type { IncidentDetail } from '@dispatch/common/api/incidents';
import { isStatusAfter } from '@dispatch/common/domain/incident-status';
import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { applyOutboxWrites } from '../../services/crew/crew-updates';

export interface ActiveAssignment {
  assignment: Assignment;
  incident: IncidentDetail;
}

/** The crew's assignment with its queued updates applied. Null once one of them ends it. */
export function useActiveAssignment(state: CrewState | undefined): ActiveAssignment | null {
  const outboxState = useStore(useServices().outbox.store);
  if (!state?.assignment || !state.incident) return null;
  const assignment = applyOutboxWrites(state.assignment, outboxState);
  if (assignment.endReason) return null;
  const hasArrived = isStatusAfter(assignment.status, 'en_route');
  const reporterPosition = hasArrived ? null : state.incident.reporterPosition;
  return { assignment, incident: { ...state.incident, reporterPosition } };
}
