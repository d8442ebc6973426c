import { findQueuedRequest, isCancellation } from '../../services/outbox/outbox-entries';
import type { OutboxState } from '../../services/outbox/outbox-state';

/** `dispatcher_told`: the incident stays open, with the note that help is no longer needed. */
export type CancellationState = 'queued' | 'dispatcher_told';

/** Null when the citizen has not cancelled, or has asked for help again since. */
export function getCancellationState(
  { entries, outcomes }: OutboxState,
  incidentId: string | undefined,
): CancellationState | null {
  if (findQueuedRequest(entries)) return null;
  if (entries.some(isCancellation)) return 'queued';
  const response = outcomes.findLast(
    ({ entry, cancellation }) => entry.kind === 'incident' || cancellation?.incidentId,
  )?.cancellation;
  const isNote = response?.result === 'dispatcher_told' && response.incidentId === incidentId;
  return isNote ? 'dispatcher_told' : null;
}
