import type { Coordinates } from '../domain/coordinates';
import type { IncidentType } from '../domain/incident-type';
import type { Timestamp } from './fields';

/** What any signed-in user may know of an incident. `lat` and `lng` are a grid cell's center. */
export interface PublicIncident extends Coordinates {
  /** Unrelated to the incident's own id, and accepted by no route. */
  id: string;
  type: IncidentType;
  /** Rounded down to a quarter of an hour. */
  reportedAt: Timestamp;
}
