import type { IncidentNotificationKind } from '@dispatch/common/api/notifications';
import type { AssignmentRow } from '../../database/tables/incident-tables';
import type { Write } from '../../database/write';
import { listCrewUserIds } from '../units/unit-repository';

export async function notifyCrews(
  { transaction, notifier }: Write,
  assignments: AssignmentRow[],
  kind: IncidentNotificationKind,
): Promise<void> {
  for (const assignment of assignments) {
    const userIds = await listCrewUserIds(transaction, [assignment]);
    await notifier.sendIncidentNotification(userIds, { kind, incidentId: assignment.incidentId });
  }
}
