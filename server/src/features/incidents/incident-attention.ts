import type { AttentionReason } from '@dispatch/common/api/incidents';
import type { IncidentRow, IncidentUpdateRow } from '../../database/tables/incident-tables';
import type { Write } from '../../database/write';
import { updateIncident } from './incident-repository';

const REQUEST_REASONS: AttentionReason[] = ['repeated_sos', 'report_added', 'linked_pin_moved'];

type AttentionState = Pick<IncidentRow, 'status' | 'createdAt' | 'attentionReason' | 'attentionAt'>;

/** A new incident waits for an acknowledgement, and so does each highlight on an older one. */
export function getUnacknowledgedSince(incident: AttentionState): Date | null {
  if (incident.status === 'submitted') return incident.createdAt;
  return incident.attentionReason ? incident.attentionAt : null;
}

export function isJoinedRequest({ kind }: IncidentUpdateRow): boolean {
  return kind === 'repeated_sos' || kind === 'report_added';
}

/** Such a request may concern another scene, so no crew's completion or bulk closure ends it. */
export function hasUnacknowledgedRequest({ attentionReason }: AttentionState): boolean {
  return REQUEST_REASONS.some((reason) => reason === attentionReason);
}

/** A further reason keeps the earlier time, so repeated requests never postpone an escalation. */
export function raiseAttention(
  { transaction, now }: Write,
  incident: IncidentRow,
  attentionReason: AttentionReason,
): Promise<void> {
  return updateIncident(transaction, incident.id, {
    attentionReason,
    attentionAt: getUnacknowledgedSince(incident) ?? now,
  });
}
