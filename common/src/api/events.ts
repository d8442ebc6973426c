import Joi from 'joi';
import { SECOND_MS } from '../domain/durations';
import type { InboxNotification } from './notifications';
import type { ReporterPosition } from './reporter-positions';
import type { TravelEstimate } from './routes';
import type { UnitPosition } from './units';

/** The server sends a heartbeat at this interval; a client replaces a socket that stays silent. */
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

export const CLOSE_CODE_UNAUTHENTICATED = 4401;

export interface AuthenticateMessage {
  type: 'authenticate';
  token: string;
}

export const authenticateMessageSchema = Joi.object<AuthenticateMessage, true>({
  type: Joi.string().valid('authenticate'),
  token: Joi.string().max(200),
});

export interface UnitPositionEvent {
  type: 'unit_position';
  position: UnitPosition;
  incidentId: string | null;
  estimate: TravelEstimate | null;
}

export interface ReporterPositionEvent {
  type: 'reporter_position';
  incidentId: string;
  position: ReporterPosition;
}

export type ServerEvent =
  /** Sent after authentication, and again when the server may have missed events. */
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'incident_changed'; incidentId: string }
  | { type: 'road_closures_changed' }
  | { type: 'units_changed' }
  | { type: 'user_changed' }
  | { type: 'reviews_changed' }
  | { type: 'staff_changed' }
  | { type: 'alerts_changed' }
  | { type: 'hotlines_changed' }
  | { type: 'notification'; notification: InboxNotification }
  | ReporterPositionEvent
  | UnitPositionEvent;
