import type { Database } from '../../database/database';
import type { IncidentRow } from '../../database/tables/incident-tables';
import type { MediaRow } from '../../database/tables/media-tables';
import { createNotFoundError } from '../../http/api-error';
import type { Caller } from '../auth/session-repository';
import { canSeeIncident } from '../incidents/incident-access';
import { getIncident, lockIncident } from '../incidents/incident-repository';
import { findMedia } from './media-repository';

async function getOwnMedia(database: Database, caller: Caller, id: string): Promise<MediaRow> {
  const media = await findMedia(database, id);
  if (media?.uploaderId !== caller.id) throw createNotFoundError('Media', id);
  return media;
}

/** The incident's lock guards its media rows, so the row is read again once that is held. */
export async function lockOwnMedia(
  transaction: Database,
  caller: Caller,
  id: string,
): Promise<{ incident: IncidentRow; media: MediaRow }> {
  const { incidentId } = await getOwnMedia(transaction, caller, id);
  const incident = await lockIncident(transaction, incidentId);
  return { incident, media: await getOwnMedia(transaction, caller, id) };
}

/** A stored item is visible to whoever can see its incident. */
export async function getVisibleMedia(
  database: Database,
  caller: Caller,
  id: string,
): Promise<MediaRow> {
  const media = await findMedia(database, id);
  if (media?.uploadState === 'done') {
    const incident = await getIncident(database, media.incidentId);
    if (await canSeeIncident(database, caller, incident)) return media;
  }
  throw createNotFoundError('Media', id);
}
