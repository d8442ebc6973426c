import type { AuditAction } from '@dispatch/common/api/audit';
import type { StationRequest } from '@dispatch/common/api/fleet';
import type { Station } from '@dispatch/common/api/units';
import { runWrite, type Write } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { listUnits } from '../units/unit-repository';
import { deleteStation, insertStation, lockStation, updateStation } from './station-repository';

async function recordStationChange(
  write: Write,
  caller: Caller,
  action: AuditAction,
  id: string,
): Promise<void> {
  await recordAudit(write, caller.id, action, id);
  write.publishEvent({ roles: ['dispatcher'] }, { type: 'units_changed' });
}

export function createStation(
  context: ServerContext,
  caller: Caller,
  request: StationRequest,
): Promise<Station> {
  return runWrite(context, async (write) => {
    const station = await insertStation(write.transaction, request);
    await recordStationChange(write, caller, 'station.created', station.id);
    return station;
  });
}

export function editStation(
  context: ServerContext,
  caller: Caller,
  id: string,
  request: StationRequest,
): Promise<Station> {
  return runWrite(context, async (write) => {
    const station = await updateStation(write.transaction, id, request);
    await recordStationChange(write, caller, 'station.updated', id);
    return station;
  });
}

export function removeStation(context: ServerContext, caller: Caller, id: string): Promise<void> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    await lockStation(transaction, id);
    const unitName = (await listUnits(transaction)).find((unit) => unit.stationId === id)?.name;
    if (unitName) {
      throw new ApiError('station_in_use', `Unit ${unitName} is based at station ${id}`, {
        unitName,
      });
    }
    await deleteStation(transaction, id);
    await recordStationChange(write, caller, 'station.deleted', id);
  });
}
