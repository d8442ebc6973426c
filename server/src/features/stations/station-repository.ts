import type { StationRequest } from '@dispatch/common/api/fleet';
import type { Station } from '@dispatch/common/api/units';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/api-error';

const COLUMNS = ['id', 'name', 'lat', 'lng'] as const;

export function listStations(database: Database): Promise<Station[]> {
  return database.selectFrom('stations').select(COLUMNS).orderBy('name').execute();
}

export function lockStation(transaction: Database, id: string): Promise<Station> {
  return transaction
    .selectFrom('stations')
    .select(COLUMNS)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Station', id));
}

export function insertStation(database: Database, values: StationRequest): Promise<Station> {
  return database
    .insertInto('stations')
    .values(values)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateStation(
  database: Database,
  id: string,
  values: StationRequest,
): Promise<Station> {
  return database
    .updateTable('stations')
    .set(values)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError('Station', id));
}

export async function deleteStation(database: Database, id: string): Promise<void> {
  await database.deleteFrom('stations').where('id', '=', id).execute();
}
