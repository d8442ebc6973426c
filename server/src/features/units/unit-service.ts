import type { UnitRequest } from '@dispatch/common/api/fleet';
import type { Database } from '../../database/database';
import type { UnitRow } from '../../database/tables/unit-tables';
import { runWrite, type Write } from '../../database/write';
import { ApiError, createInvalidFieldError, createNotFoundError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { findActiveAssignment } from '../assignments/assignment-repository';
import { recordAudit } from '../audit/audit-repository';
import type { Caller } from '../auth/session-repository';
import { lockRoles } from '../staff/staff-repository';
import { lockStation } from '../stations/station-repository';
import { changeCrew, createUnitBusyError } from './crew-change';
import { areResponders, replaceCrew } from './crew-member-repository';
import { deletePosition } from './position-repository';
import {
  getUnit,
  insertUnit,
  listCrewUserIds,
  listUnits,
  lockUnit,
  type UnitRecord,
  updateUnit,
} from './unit-repository';

async function assertUnassigned(database: Database, unit: UnitRow): Promise<void> {
  if (await findActiveAssignment(database, unit.id)) throw createUnitBusyError(unit);
}

/** Tells dispatchers, the unit's present crew and `newCrewUserIds`. */
async function publishUnitChange(
  write: Write,
  unitId: string,
  newCrewUserIds: string[] = [],
): Promise<void> {
  const userIds = [...(await listCrewUserIds(write.transaction, [{ unitId }])), ...newCrewUserIds];
  write.publishEvent({ roles: ['dispatcher'], userIds }, { type: 'units_changed' });
}

/** `unitId` is null for a new unit. */
async function validateUnitRequest(
  transaction: Database,
  unitId: string | null,
  { name, stationId, crewUserIds }: UnitRequest,
): Promise<void> {
  if (!(await areResponders(transaction, crewUserIds))) {
    throw createInvalidFieldError('crewUserIds', 'must hold only the ids of responders');
  }
  await lockStation(transaction, stationId);
  const otherUnits = (await listUnits(transaction)).filter((unit) => unit.id !== unitId);
  if (otherUnits.some((unit) => unit.name.toLowerCase() === name.toLowerCase())) {
    throw new ApiError('unit_name_taken', `Another unit has the name ${name}`, { unitName: name });
  }
  const busyUnit = otherUnits.find(
    (unit) => unit.activeIncidentId && unit.crewUserIds.some((id) => crewUserIds.includes(id)),
  );
  if (busyUnit) throw createUnitBusyError(busyUnit);
}

/** A new unit is off duty. */
export function createUnit(
  context: ServerContext,
  caller: Caller,
  request: UnitRequest,
): Promise<UnitRecord> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const { crewUserIds, ...values } = request;
    await lockRoles(transaction);
    await validateUnitRequest(transaction, null, request);
    const { id } = await insertUnit(transaction, values);
    await changeCrew(write, id, crewUserIds);
    await publishUnitChange(write, id);
    await recordAudit(write, caller.id, 'unit.created', id);
    return getUnit(transaction, id);
  });
}

export function editUnit(
  context: ServerContext,
  caller: Caller,
  id: string,
  request: UnitRequest,
): Promise<UnitRecord> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const { crewUserIds, ...values } = request;
    await lockRoles(transaction);
    await validateUnitRequest(transaction, id, request);
    await lockUnit(transaction, id);
    await publishUnitChange(write, id, crewUserIds);
    await updateUnit(transaction, id, values);
    await changeCrew(write, id, crewUserIds);
    await recordAudit(write, caller.id, 'unit.updated', id);
    return getUnit(transaction, id);
  });
}

/** The row stays, because past assignments and timelines refer to it. */
export function retireUnit(context: ServerContext, caller: Caller, id: string): Promise<void> {
  return runWrite(context, async (write) => {
    const { transaction, now } = write;
    await assertUnassigned(transaction, await lockUnit(transaction, id));
    await publishUnitChange(write, id);
    await updateUnit(transaction, id, { retiredAt: now, stationId: null, isOnDuty: false });
    await replaceCrew(transaction, id, []);
    await deletePosition(transaction, id);
    await recordAudit(write, caller.id, 'unit.retired', id);
  });
}

/** For the unit's own crew, or a dispatcher on behalf of a crew with only a radio. */
export function changeDuty(
  context: ServerContext,
  caller: Caller,
  id: string,
  isOnDuty: boolean,
): Promise<UnitRecord> {
  return runWrite(context, async (write) => {
    const { transaction } = write;
    const unit = await lockUnit(transaction, id);
    const crewUserIds = await listCrewUserIds(transaction, [{ unitId: id }]);
    if (caller.role !== 'dispatcher' && !crewUserIds.includes(caller.id)) {
      throw createNotFoundError('Unit', id);
    }
    if (!isOnDuty) {
      await assertUnassigned(transaction, unit);
      await deletePosition(transaction, id);
    }
    await updateUnit(transaction, id, { isOnDuty });
    await publishUnitChange(write, id);
    await recordAudit(write, caller.id, 'unit.duty_changed', id, { isOnDuty });
    return getUnit(transaction, id);
  });
}
