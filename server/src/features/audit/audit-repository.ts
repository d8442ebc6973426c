import type { AuditAction, AuditDetails } from '@dispatch/common/api/audit';
import type { Insert } from '../../database/database';
import type { WriteScope } from '../../database/write';

/** `actorId` is null for the admin command and for periodic tasks. */
export function buildAuditInsert(
  { transaction, now }: Pick<WriteScope, 'transaction' | 'now'>,
  actorId: string | null,
  action: AuditAction,
  subjectId: string | null,
  details: AuditDetails = {},
): Insert<'auditEntries'> {
  return transaction
    .insertInto('auditEntries')
    .values({ actorId, action, subjectId, details, createdAt: now });
}

export async function recordAudit(...entry: Parameters<typeof buildAuditInsert>): Promise<void> {
  await buildAuditInsert(...entry).execute();
}
