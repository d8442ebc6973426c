import type {
  ReporterPosition,
  SharingPhase,
  SharingResponse,
} from '@dispatch/common/api/reporter-positions';
import { isZeroPosition } from '@dispatch/common/domain/coordinates';
import { isStatusAfter } from '@dispatch/common/domain/incident-status';
import { clampToNow } from '../../clock';
import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import { runWrite } from '../../database/write';
import type { ServerContext } from '../../server-context';
import { listActiveAssignments } from '../assignments/assignment-repository';
import type { Caller } from '../auth/session-repository';
import { lockOpenIncident } from '../incidents/incident-repository';
import { listCrewUserIds } from '../units/unit-repository';
import { upsertReporterPosition } from './reporter-position-repository';

type SharingFields = Pick<IncidentRow, 'id' | 'status' | 'isReporterAtScene'>;

function findOpenIncident(
  database: Database,
  reporterId: string,
): Promise<SharingFields | undefined> {
  return database
    .selectFrom('incidents')
    .select(['id', 'status', 'isReporterAtScene'])
    .where('reporterId', '=', reporterId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
}

function getSharingPhase({ status, isReporterAtScene }: SharingFields): SharingPhase {
  if (!isReporterAtScene || isStatusAfter(status, 'en_route')) return 'ended';
  return isStatusAfter(status, 'acknowledged') ? 'active' : 'waiting';
}

export async function readSharingPhase(
  database: Database,
  caller: Caller,
): Promise<SharingResponse> {
  const incident = await findOpenIncident(database, caller.id);
  return { phase: incident ? getSharingPhase(incident) : 'ended' };
}

/** Outside the `active` phase the position is discarded, and the response tells the phone why. */
export function recordReporterPosition(
  context: ServerContext,
  caller: Caller,
  position: ReporterPosition,
): Promise<SharingResponse> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    const incident = await lockOpenIncident(transaction, caller.id);
    if (!incident) return { phase: 'ended' };
    const incidentId = incident.id;
    const phase = getSharingPhase(incident);
    if (phase !== 'active' || isZeroPosition(position)) return { phase };

    const recordedAt = clampToNow(position.recordedAt, now);
    if (await upsertReporterPosition(transaction, { ...position, incidentId, recordedAt })) {
      const assignments = await listActiveAssignments(transaction, [incidentId]);
      write.publishEvent(
        { roles: ['dispatcher'], userIds: await listCrewUserIds(transaction, assignments) },
        {
          type: 'reporter_position',
          incidentId,
          position: { ...position, recordedAt: recordedAt.toISOString() },
        },
      );
    }
    return { phase };
  });
}
