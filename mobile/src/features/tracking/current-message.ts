import type { IncidentUpdate, UpdateKind } from '@dispatch/common/api/incidents';

/** A message from before one of these may describe a crew that is no longer coming. */
const SUPERSEDING_KINDS: UpdateKind[] = ['unit_released', 'unit_declined', 'unlinked'];

/** The dispatcher's message to repeat under the headline. The timeline keeps every message. */
export function findCurrentMessage(updates: IncidentUpdate[]): IncidentUpdate | undefined {
  const startIndex = updates.findLastIndex(({ kind }) => SUPERSEDING_KINDS.includes(kind)) + 1;
  return updates.slice(startIndex).findLast(({ kind }) => kind === 'dispatcher_message');
}
