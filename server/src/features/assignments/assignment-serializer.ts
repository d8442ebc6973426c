import type { Assignment, ReceiptState } from '@dispatch/common/api/assignments';
import type { Role } from '@dispatch/common/api/users';
import { serializePosition } from '../units/unit-serializer';
import { applyDispatcherEta, isApproaching } from './assignment-estimates';
import type { AssignmentRecord } from './assignment-repository';

function getReceiptState({ receivedAt, isReceiptOverdue }: AssignmentRecord): ReceiptState {
  if (receivedAt) return 'received';
  return isReceiptOverdue ? 'overdue' : 'pending';
}

export function serializeAssignment(assignment: AssignmentRecord, viewerRole: Role): Assignment {
  return {
    id: assignment.id,
    incidentId: assignment.incidentId,
    unitId: assignment.unitId,
    unitName: assignment.unitName,
    unitKind: assignment.unitKind,
    plate: assignment.plate,
    status: assignment.status,
    endReason: assignment.endReason,
    estimate: isApproaching(assignment)
      ? applyDispatcherEta(assignment, assignment.estimate)
      : null,
    position: assignment.position ? serializePosition(assignment.position) : null,
    destination: assignment.destination,
    createdAt: assignment.createdAt.toISOString(),
    receipt: viewerRole === 'citizen' ? undefined : getReceiptState(assignment),
  };
}
