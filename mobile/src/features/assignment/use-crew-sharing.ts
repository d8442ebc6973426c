import type { Assignment, CrewState } from '@dispatch/common/api/assignments';
import { useEffect } from 'react';
import { useServices } from '../../app-context';

/**
 * Reports an on-duty unit while the app is open, and makes background sharing follow changes that
 * a dispatcher or another crew phone made.
 */
export function useCrewSharing(
  state: CrewState | undefined,
  assignment: Assignment | undefined,
): void {
  const { crew } = useServices().locationReporter;
  const isLoaded = state !== undefined;
  const unitId = state?.unit?.availability === 'offline' ? undefined : state?.unit?.id;
  const assignmentId = assignment?.status === 'dispatched' ? undefined : assignment?.id;

  useEffect(() => {
    if (unitId && assignmentId) crew.startSharing({ id: assignmentId, unitId });
    else if (isLoaded) crew.stopSharing();
  }, [crew, isLoaded, unitId, assignmentId]);

  useEffect(() => (unitId ? crew.shareInForeground(unitId) : undefined), [crew, unitId]);
}
