import Joi from 'joi';
import type { Coordinates } from '../domain/coordinates';
import { SECOND_MS } from '../domain/durations';
import type { AssignmentStatus } from '../domain/incident-status';
import type { UnitKind } from '../domain/incident-type';
import { idSchema, type Timestamp } from './fields';
import type { IncidentDetail } from './incidents';
import type { TravelEstimate } from './routes';
import type { Unit, UnitPosition } from './units';

export type AssignmentEndReason = 'completed' | 'released' | 'declined' | 'incident_closed';

export const RECEIPT_TIMEOUT_MS = 30 * SECOND_MS;

/** `overdue`: no crew phone showed the assignment in time, and the crew was sent an SMS. */
export type ReceiptState = 'pending' | 'received' | 'overdue';

/** The hospital that a unit transports to. */
export interface Destination extends Coordinates {
  name: string;
}

export interface Assignment {
  id: string;
  incidentId: string;
  unitId: string;
  unitName: string;
  unitKind: UnitKind;
  plate: string;
  status: AssignmentStatus;
  endReason: AssignmentEndReason | null;
  /** Null once the unit has arrived. */
  estimate: TravelEstimate | null;
  /** Null before the unit's first fix and after the assignment has ended. */
  position: UnitPosition | null;
  destination: Destination | null;
  createdAt: Timestamp;
  /** Staff only. */
  receipt?: ReceiptState;
}

/** What a responder's phone shows. */
export interface CrewState {
  unit: Unit | null;
  assignment: Assignment | null;
  incident: IncidentDetail | null;
}

export interface AssignUnitRequest {
  unitId: string;
  /** Released in the same transaction, so the incident is never without a unit. */
  replacedAssignmentId?: string;
  /** The active assignments that the dispatcher saw. Any other one makes the request fail. */
  knownAssignmentIds?: string[];
}

export const assignUnitSchema = Joi.object<AssignUnitRequest, true>({
  unitId: idSchema,
  replacedAssignmentId: idSchema.optional(),
  knownAssignmentIds: Joi.array().max(100).items(idSchema.optional()).optional(),
});
