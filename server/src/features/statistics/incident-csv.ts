import { stringify } from 'csv-stringify/sync';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { LocalPeriod } from './local-period';

const BATCH_SIZE = 500;

const COLUMN_HEADERS = {
  number: 'Number',
  receivedTime: 'Received',
  channel: 'Channel',
  type: 'Type',
  barangay: 'Barangay',
  municipality: 'Municipality',
  peopleAffected: 'People affected',
  status: 'Status',
  outcome: 'Outcome',
  unitNames: 'Units',
  linkedReportCount: 'Linked reports',
  acknowledgeSeconds: 'Seconds to acknowledge',
  dispatchSeconds: 'Seconds to dispatch',
  arriveSeconds: 'Seconds to arrive',
  closedTime: 'Closed',
  description: 'Description',
};

type CsvRow = Record<keyof typeof COLUMN_HEADERS, unknown>;

function listRows(
  database: Database,
  period: LocalPeriod,
  previousRow: CsvRow | undefined,
): Promise<CsvRow[]> {
  const formatLocalTime = (column: string): RawBuilder<unknown> =>
    sql`to_char(${sql.ref(column)} at time zone ${period.timeZone}, 'YYYY-MM-DD HH24:MI:SS')`;
  const getSecondsUntil = (column: string): RawBuilder<unknown> =>
    sql`round(date_part('epoch', ${sql.ref(column)} - created_at))`;
  return database
    .selectFrom('incidents')
    .leftJoin('villages', 'villages.code', 'incidents.villageCode')
    .select([
      'number',
      'channel',
      'type',
      'name as barangay',
      'municipality',
      'peopleAffected',
      'description',
    ])
    .select([
      sql`replace(status, '_', ' ')`.as('status'),
      sql`replace(outcome, '_', ' ')`.as('outcome'),
      formatLocalTime('createdAt').as('receivedTime'),
      formatLocalTime('closedAt').as('closedTime'),
      getSecondsUntil('acknowledgedAt').as('acknowledgeSeconds'),
      getSecondsUntil('dispatchedAt').as('dispatchSeconds'),
      getSecondsUntil('arrivedAt').as('arriveSeconds'),
      sql`(
        select string_agg(units.name, ', ' order by sequence)
        from assignments join units on units.id = unit_id where incident_id = incidents.id
      )`.as('unitNames'),
      sql`(
        select count(*)::integer from incidents linked
        where linked.primary_incident_id = incidents.id
      )`.as('linkedReportCount'),
    ])
    .where('primaryIncidentId', 'is', null)
    .where('createdAt', '<', period.end.toJSDate())
    .where(
      previousRow
        ? sql<boolean>`(created_at, number) >
            (select created_at, number from incidents where number = ${previousRow.number})`
        : sql<boolean>`created_at >= ${period.start.toJSDate()}`,
    )
    .orderBy('createdAt')
    .orderBy('number')
    .limit(BATCH_SIZE)
    .execute();
}

/** Reads in batches, so that a slow download holds no database connection. */
export async function* generateIncidentCsv(
  database: Database,
  period: LocalPeriod,
): AsyncGenerator<string> {
  let rows: CsvRow[] = [];
  do {
    const isFirstBatch = rows.length === 0;
    rows = await listRows(database, period, rows.at(-1));
    yield stringify(rows, {
      columns: COLUMN_HEADERS,
      header: isFirstBatch,
      // Without a byte-order mark, Excel reads UTF-8 as the system's code page.
      bom: isFirstBatch,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
    });
  } while (rows.length === BATCH_SIZE);
}
