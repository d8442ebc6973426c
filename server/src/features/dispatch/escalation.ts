import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@dispatch/common/api/incidents';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import { ESCALATION_SMS_TEXT } from '@dispatch/common/texts/escalation-texts';
import { formatText } from '@dispatch/common/texts/localized-text';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/tables/account-tables';
import { runWrite, type Write } from '../../database/write';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import { formatSmsTime } from '../../sms';
import { getUnacknowledgedSince } from '../incidents/incident-attention';

const ESCALATION_INTERVAL_MS = 5 * MINUTE_MS;

interface OverdueIncident {
  id: string;
  number: number;
  since: Date;
}

/** The longest wait is first. */
async function listOverdueIncidents(database: Database, now: Date): Promise<OverdueIncident[]> {
  const incidents = await database
    .selectFrom('incidents')
    .select(['id', 'number', 'status', 'createdAt', 'attentionReason', 'attentionAt'])
    .where('closedAt', 'is', null)
    .where((eb) => eb('status', '=', 'submitted').or('attentionReason', 'is not', null))
    .execute();
  const deadline = addMilliseconds(now, -ACKNOWLEDGEMENT_TIMEOUT_MS);
  return incidents
    .flatMap((incident) => {
      const since = getUnacknowledgedSince(incident);
      return since && since <= deadline
        ? [{ id: incident.id, number: incident.number, since }]
        : [];
    })
    .sort((first, second) => first.since.getTime() - second.since.getTime());
}

/** The upsert changes a dispatcher's row in one transaction only, however many processes run it. */
async function claimRecipients({ transaction, now }: Write): Promise<UserRow[]> {
  const dispatchers = await transaction
    .selectFrom('users')
    .selectAll()
    .where('role', '=', 'dispatcher')
    .orderBy('id')
    .execute();
  if (dispatchers.length === 0) return [];
  const claims = await transaction
    .insertInto('escalations')
    .values(dispatchers.map(({ id }) => ({ userId: id, sentAt: now })))
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ sentAt: now })
        .where('escalations.sentAt', '<=', addMilliseconds(now, -ESCALATION_INTERVAL_MS)),
    )
    .returning('userId')
    .execute();
  return dispatchers.filter(({ id }) => claims.some(({ userId }) => userId === id));
}

async function escalateOverdueIncidents(context: ServerContext): Promise<void> {
  const incidents = await listOverdueIncidents(context.database, context.clock.now());
  const [oldest] = incidents;
  if (!oldest) return;
  const values = {
    number: oldest.number,
    count: incidents.length,
    time: formatSmsTime(oldest.since, context.settings.TIME_ZONE),
  };

  await runWrite(context, async (write) => {
    const recipients = await claimRecipients(write);
    if (recipients.length === 0) return;
    await write.notifier.sendIncidentNotification(
      recipients.map((recipient) => recipient.id),
      { kind: 'incident_unacknowledged', incidentId: oldest.id },
    );
    await write.enqueueJobs(
      'send_sms',
      recipients.map(({ id, phone, language }) => ({
        userId: id,
        phone,
        text: formatText(ESCALATION_SMS_TEXT, language, values),
      })),
    );
  });
}

export const escalateOverdueIncidentsTask: PeriodicTask = {
  name: 'escalate_overdue_incidents',
  intervalMs: 5 * SECOND_MS,
  run: escalateOverdueIncidents,
};
