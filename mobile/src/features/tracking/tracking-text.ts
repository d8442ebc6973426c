import type { Assignment } from '@dispatch/common/api/assignments';
import { ACKNOWLEDGEMENT_TIMEOUT_MS, type Incident } from '@dispatch/common/api/incidents';
import { STALE_POSITION_AGE_MS } from '@dispatch/common/api/units';
import { findPrimaryAssignment } from '@dispatch/common/domain/incident-progress';
import type { TFunction } from 'i18next';
import { formatAge } from '../../i18n/format';

/** The fields that decide what the citizen reads. */
export type TrackedProgress = Pick<
  Incident,
  'progress' | 'assignments' | 'outcome' | 'isLinked' | 'createdAt'
>;

export function isAcknowledgementOverdue(incident: TrackedProgress, nowMs: number): boolean {
  const waitMs = nowMs - Date.parse(incident.createdAt);
  return incident.progress === 'submitted' && waitMs >= ACKNOWLEDGEMENT_TIMEOUT_MS;
}

export function isPositionStale({ position }: Assignment, nowMs: number): boolean {
  return position !== null && nowMs - Date.parse(position.recordedAt) > STALE_POSITION_AGE_MS;
}

export function formatHeadline(t: TFunction, { progress, assignments }: TrackedProgress): string {
  return t(`tracking.headline.${progress}`, {
    replace: { unit: findPrimaryAssignment(assignments)?.unitName },
  });
}

function formatEnRouteDetail(t: TFunction, assignment: Assignment, nowMs: number): string {
  const { estimate, position } = assignment;
  if (estimate?.etaSource === 'dispatcher') return t('tracking.eta.dispatcher');
  if (position && isPositionStale(assignment, nowMs)) {
    return t('tracking.eta.stale', { age: formatAge(t, nowMs - Date.parse(position.recordedAt)) });
  }
  if (estimate?.hasRoadRoute === false) return t('tracking.eta.noRoad');
  if (!position) return t('tracking.eta.noPosition');
  if (estimate?.etaSource === 'straight_line') return t('tracking.eta.rough');
  return t('tracking.detail.en_route');
}

/** The line under the headline. */
export function formatDetail(t: TFunction, incident: TrackedProgress, nowMs: number): string {
  const { progress, outcome, isLinked } = incident;
  const assignment = findPrimaryAssignment(incident.assignments);
  if (isAcknowledgementOverdue(incident, nowMs)) return t('tracking.overdue');
  if (progress === 'en_route' && assignment) return formatEnRouteDetail(t, assignment, nowMs);
  if (progress === 'acknowledged' && isLinked) return t('tracking.linked');
  if (progress === 'transporting' && assignment?.destination) return assignment.destination.name;
  if (progress === 'resolved' && outcome) return t(`tracking.outcome.${outcome}`);
  return t(`tracking.detail.${progress}`);
}
