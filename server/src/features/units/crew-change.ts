import type { UnitRow } from '../../database/tables/unit-tables';
import type { EventScope, Write } from '../../database/write';
import { ApiError } from '../../http/api-error';
import { deleteCrewMember, replaceCrew } from './crew-member-repository';
import { deletePosition } from './position-repository';
import { findCrewUnitId, getUnit, lockUnit, updateUnit } from './unit-repository';

export function createUnitBusyError({ name }: UnitRow): ApiError {
  return new ApiError('unit_busy', `Unit ${name} has an active assignment`, { unitName: name });
}

/**
 * A unit that loses its last member goes off duty, so that it is not suggested. The caller holds
 * `lockRoles`.
 */
export async function leaveCrew(write: EventScope, userId: string): Promise<void> {
  const { transaction } = write;
  const unitId = await findCrewUnitId(transaction, userId);
  if (!unitId) return;
  await lockUnit(transaction, unitId);
  const unit = await getUnit(transaction, unitId);
  const isLastMember = unit.crewUserIds.length === 1;
  if (isLastMember && unit.activeIncidentId) {
    throw new ApiError('last_crew_member', `Unit ${unitId} is assigned and has no other crew`, {
      unitName: unit.name,
    });
  }
  await deleteCrewMember(transaction, userId);
  if (isLastMember) {
    await updateUnit(transaction, unitId, { isOnDuty: false });
    await deletePosition(transaction, unitId);
  }
  write.publishEvent({ roles: ['dispatcher'] }, { type: 'units_changed' });
}

/**
 * An assigned unit must keep one of its members, because its reporter reads that they are coming.
 * The caller holds `lockRoles` and the unit's lock.
 */
export async function changeCrew(write: Write, unitId: string, userIds: string[]): Promise<void> {
  const { transaction } = write;
  const unit = await getUnit(transaction, unitId);
  const { activeIncidentId: incidentId, crewUserIds } = unit;
  const removesEveryMember =
    crewUserIds.length > 0 && crewUserIds.every((id) => !userIds.includes(id));
  if (incidentId && removesEveryMember) throw createUnitBusyError(unit);

  const addedUserIds = userIds.filter((id) => !crewUserIds.includes(id));
  for (const userId of addedUserIds) await leaveCrew(write, userId);
  await replaceCrew(transaction, unitId, userIds);
  // Without a phone the last fix would never be replaced, so the unit counts from its station.
  if (userIds.length === 0) await deletePosition(transaction, unitId);
  if (incidentId) {
    await write.notifier.sendIncidentNotification(addedUserIds, {
      kind: 'assignment_created',
      incidentId,
    });
  }
}
