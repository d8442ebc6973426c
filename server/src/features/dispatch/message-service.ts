import type { MessageRequest } from '@dispatch/common/api/dispatch';
import { parseMobileNumber } from '@dispatch/common/domain/phone-number';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { runWrite, type Write } from '../../database/write';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/session-repository';
import { assertIncidentOpen, changeIncident } from '../incidents/incident-change';
import { lockIncident } from '../incidents/incident-repository';
import { recordRequest } from '../incidents/request-repository';
import { appendUpdate } from '../incidents/timeline-repository';
import { acquireLinkLock, lockLinkedReports } from './link-repository';

async function deliverMessage(
  write: Write,
  caller: Caller,
  incident: IncidentRow,
  text: string,
): Promise<void> {
  const { id: incidentId, reporterId, contactPhone } = incident;
  await changeIncident(write, incident, () =>
    appendUpdate(write, caller, incidentId, { kind: 'dispatcher_message', text }),
  );
  if (reporterId) {
    return write.notifier.sendIncidentNotification([reporterId], {
      kind: 'dispatcher_message',
      incidentId,
    });
  }
  const phone = contactPhone && parseMobileNumber(contactPhone);
  if (phone) await write.enqueueJobs('send_sms', [{ userId: caller.id, phone, text }]);
}

/** A reporter reads the message in the app. A logged caller with a mobile number gets an SMS. */
export function sendMessage(
  context: ServerContext,
  caller: Caller,
  incidentId: string,
  { requestId, text, includesLinkedReports }: MessageRequest,
): Promise<void> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    if (includesLinkedReports) await acquireLinkLock(transaction);
    const incident = await lockIncident(transaction, incidentId);
    if (!(await recordRequest(transaction, { userId: caller.id, requestId, incidentId }))) return;
    assertIncidentOpen(incident);
    const reports = includesLinkedReports ? await lockLinkedReports(transaction, [incidentId]) : [];
    for (const recipient of [incident, ...reports]) {
      await deliverMessage(write, caller, recipient, text);
    }
  });
}
