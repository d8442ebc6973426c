import type { NoteRequest } from '@dispatch/common/api/incident-requests';
import { runWrite } from '../../database/write';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { lockVisibleIncident } from './incident-access';
import { assertIncidentOpen, changeIncident } from './incident-change';
import { recordRequest } from './request-repository';
import { appendUpdate } from './timeline-repository';

export function addNote(
  context: ServerContext,
  caller: Caller,
  incidentId: string,
  { requestId, text, visibility = 'staff' }: NoteRequest,
): Promise<void> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const incident = await lockVisibleIncident(transaction, caller, incidentId);
    if (!(await recordRequest(transaction, { userId: caller.id, requestId, incidentId }))) return;
    const isReporter = caller.role === 'citizen';
    if (isReporter) assertIncidentOpen(incident);
    await changeIncident(write, incident, () =>
      appendUpdate(write, caller, incidentId, {
        kind: 'note',
        text,
        visibility: isReporter ? 'everyone' : visibility,
      }),
    );
  });
}
