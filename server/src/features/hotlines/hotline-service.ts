import type { AuditAction } from '@dispatch/common/api/audit';
import {
  type HotlineDirectory,
  type HotlineRequest,
  MAX_HOTLINE_COUNT,
  type OfficeNumbers,
} from '@dispatch/common/api/hotlines';
import { ROLES } from '@dispatch/common/api/users';
import type { Database } from '../../database/database';
import { runWrite } from '../../database/write';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { recordAudit } from '../audit/audit-repository';
import {
  deleteHotline,
  getOfficeNumbers,
  listHotlines,
  lockHotlines,
  updateHotlineOrder,
  upsertHotline,
  upsertOfficeNumbers,
} from './hotline-repository';

export async function readHotlineDirectory(database: Database): Promise<HotlineDirectory> {
  return { items: await listHotlines(database), ...(await getOfficeNumbers(database)) };
}

function changeDirectory(
  context: ServerContext,
  audit: { actorId: string; action: AuditAction; subjectId: string | null },
  applyChange: (transaction: Database) => Promise<void>,
): Promise<HotlineDirectory> {
  return runWrite(context, async (write) => {
    await lockHotlines(write.transaction);
    await applyChange(write.transaction);
    await recordAudit(write, audit.actorId, audit.action, audit.subjectId);
    write.publishEvent({ roles: ROLES }, { type: 'hotlines_changed' });
    return readHotlineDirectory(write.transaction);
  });
}

/** A hotline that is new to its category goes to the end of it. */
export function saveHotline(
  context: ServerContext,
  actorId: string,
  id: string,
  request: HotlineRequest,
): Promise<HotlineDirectory> {
  return changeDirectory(
    context,
    { actorId, action: 'hotline.saved', subjectId: id },
    async (transaction) => {
      const hotlines = await listHotlines(transaction);
      const previous = hotlines.find((hotline) => hotline.id === id);
      if (!previous && hotlines.length >= MAX_HOTLINE_COUNT) {
        throw new ApiError(
          'too_many_hotlines',
          `MAX_HOTLINE_COUNT ${MAX_HOTLINE_COUNT} is reached`,
        );
      }
      const nextSortOrder = (hotlines.at(-1)?.sortOrder ?? 0) + 1;
      const sortOrder =
        previous?.category === request.category ? previous.sortOrder : nextSortOrder;
      await upsertHotline(transaction, { ...request, id, sortOrder });
    },
  );
}

export function removeHotline(
  context: ServerContext,
  actorId: string,
  id: string,
): Promise<HotlineDirectory> {
  return changeDirectory(
    context,
    { actorId, action: 'hotline.deleted', subjectId: id },
    (transaction) => deleteHotline(transaction, id),
  );
}

export function reorderHotlines(
  context: ServerContext,
  actorId: string,
  ids: string[],
): Promise<HotlineDirectory> {
  return changeDirectory(
    context,
    { actorId, action: 'hotline.reordered', subjectId: null },
    (transaction) => updateHotlineOrder(transaction, ids),
  );
}

export function saveOfficeNumbers(
  context: ServerContext,
  actorId: string,
  numbers: OfficeNumbers,
): Promise<HotlineDirectory> {
  return changeDirectory(
    context,
    { actorId, action: 'office_numbers.saved', subjectId: null },
    (transaction) => upsertOfficeNumbers(transaction, numbers),
  );
}
