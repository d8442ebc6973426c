import type { TriageRequest } from '@dispatch/common/api/dispatch';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { runWrite } from '../../database/write';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { assertIncidentOpen, changeIncident } from '../incidents/incident-change';
import { lockIncident, updateIncident } from '../incidents/incident-repository';

function getHandlerId(
  { handlerId }: IncidentRow,
  caller: Caller,
  isHandling: boolean | undefined,
): string | null {
  if (isHandling) return caller.id;
  return isHandling === false && handlerId === caller.id ? null : handlerId;
}

export function changeTriage(
  context: ServerContext,
  caller: Caller,
  incidentId: string,
  request: TriageRequest,
): Promise<void> {
  const { type, isUrgent, isHidden, isHandling, clearedAttentionReason } = request;
  return runWrite(context, async (write) => {
    const incident = await lockIncident(write.transaction, incidentId);
    assertIncidentOpen(incident);
    await recordAudit(write, caller.id, 'incident.triage_changed', incidentId, { ...request });
    await changeIncident(write, incident, () =>
      updateIncident(write.transaction, incidentId, {
        type,
        isUrgent,
        isHidden,
        handlerId: getHandlerId(incident, caller, isHandling),
        attentionReason: clearedAttentionReason === incident.attentionReason ? null : undefined,
      }),
    );
  });
}
