import { RECEIPT_TIMEOUT_MS } from '@dispatch/common/api/assignments';
import { formatVillageName } from '@dispatch/common/api/province';
import { formatCoordinates } from '@dispatch/common/domain/coordinates';
import { addMilliseconds, SECOND_MS } from '@dispatch/common/domain/durations';
import type { Language } from '@dispatch/common/domain/language';
import { ASSIGNMENT_SMS, INCIDENT_TYPE_TEXTS } from '@dispatch/common/texts/assignment-texts';
import { formatText } from '@dispatch/common/texts/localized-text';
import { runWrite } from '../../database/write';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import { formatSmsTime } from '../../sms';
import type { Caller } from '../auth/session-repository';
import { changeIncident } from '../incidents/incident-change';
import { type IncidentRecord, lockIncident } from '../incidents/incident-repository';
import { listCrewMembers } from '../units/crew-member-repository';
import { lockAssignment } from './assignment-access';
import { type AssignmentRecord, getAssignment, updateAssignment } from './assignment-repository';
import { listUnconfirmedAssignments } from './crew-repository';

/** Records that a crew phone has shown the assignment. */
export function recordReceipt(
  context: ServerContext,
  caller: Caller,
  id: string,
): Promise<AssignmentRecord> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const { incident, assignment } = await lockAssignment(transaction, caller, id);
    if (assignment.receivedAt || assignment.endedAt) return assignment;
    await changeIncident(write, incident, () =>
      updateAssignment(transaction, id, { receivedAt: now }),
    );
    return { ...assignment, receivedAt: now };
  });
}

function formatAssignmentSms(
  assignment: AssignmentRecord,
  incident: IncidentRecord,
  language: Language,
  timeZone: string,
): string {
  const coordinates = formatCoordinates(incident);
  return formatText(ASSIGNMENT_SMS, language, {
    unit: assignment.unitName,
    number: incident.number,
    type: INCIDENT_TYPE_TEXTS[incident.type][language],
    location: incident.village
      ? `${formatVillageName(incident.village)} (${coordinates})`
      : coordinates,
    time: formatSmsTime(assignment.createdAt, timeZone),
  });
}

function escalateAssignment(context: ServerContext, incidentId: string, id: string): Promise<void> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const incident = await lockIncident(transaction, incidentId);
    const assignment = await getAssignment(transaction, id);
    if (assignment.receivedAt || assignment.endedAt || assignment.isReceiptOverdue) return;

    await changeIncident(write, incident, () =>
      updateAssignment(transaction, id, { isReceiptOverdue: true }),
    );
    const members = await listCrewMembers(transaction, assignment.unitId);
    await write.enqueueJobs(
      'send_sms',
      members.map(({ id: userId, phone, language }) => ({
        userId,
        incidentId,
        phone,
        text: formatAssignmentSms(assignment, incident, language, context.settings.TIME_ZONE),
      })),
    );
  });
}

export const escalateUnconfirmedAssignmentsTask: PeriodicTask = {
  name: 'escalate_unconfirmed_assignments',
  intervalMs: 2 * SECOND_MS,
  async run(context) {
    const createdBefore = addMilliseconds(context.clock.now(), -RECEIPT_TIMEOUT_MS);
    for (const { incidentId, id } of await listUnconfirmedAssignments(
      context.database,
      createdBefore,
    )) {
      await escalateAssignment(context, incidentId, id);
    }
  },
};
