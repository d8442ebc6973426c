import type { ClosedIncidentQuery } from '@dispatch/common/api/dispatch';
import type { List } from '@dispatch/common/api/fields';
import type { Incident } from '@dispatch/common/api/incidents';
import { parseContactNumber } from '@dispatch/common/domain/phone-number';
import { getCanonicalWord, splitPlaceName } from '@dispatch/common/domain/place-names';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { selectIncidents } from '../incidents/incident-repository';
import { serializeIncident } from '../incidents/incident-serializer';

const PAGE_SIZE = 50;
/** No index covers free text, so one request reads at most this many incidents. */
export const SEARCH_WINDOW_SIZE = 2000;

const INCIDENT_NUMBER_PATTERN = /^#?\s*([1-9]\d{0,8})$/;

const IGNORED_CHARACTERS = "[\u0300-\u036f'’-]";

/** Lower case without accents, apostrophes or hyphens, as `splitPlaceName` returns the search. */
const SEARCHED_TEXT = sql<string>`lower(regexp_replace(normalize(concat_ws(' ',
  description,
  contact_name,
  (select full_name from users where id = reporter_id),
  (select name || ' ' || municipality from villages where code = incidents.village_code)
), NFKD), ${IGNORED_CHARACTERS}, '', 'g'))`;

/** A regular expression for each word, so that "sto" also finds "santo". `\y` is a word boundary. */
function createWordPatterns(search: string): string[] {
  return splitPlaceName(search)
    .filter((word) => getCanonicalWord(word) !== 'barangay')
    .map((word) => String.raw`${word}|\y${getCanonicalWord(word)}\y`);
}

async function getNumberRange(database: Database): Promise<{ first: number; last: number }> {
  const { first, last } = await database
    .selectFrom('incidents')
    .select(({ fn }) => [
      fn.min<number | null>('number').as('first'),
      fn.max<number | null>('number').as('last'),
    ])
    .executeTakeFirstOrThrow();
  return { first: first ?? 0, last: last ?? 0 };
}

/**
 * Searches closed incidents, newest first. An incident number or phone number is looked up in the
 * whole history. Any other search reads one window, so a page may be short and still not the last.
 */
export async function searchClosedIncidents(
  database: Database,
  { search = '', type, status, municipality, cursor }: ClosedIncidentQuery,
): Promise<List<Incident>> {
  const range = await getNumberRange(database);
  const endNumber = cursor ? Number(cursor) : range.last + 1;
  const number = INCIDENT_NUMBER_PATTERN.exec(search)?.[1];
  const phone = parseContactNumber(search);
  const startNumber = number || phone ? range.first : endNumber - SEARCH_WINDOW_SIZE;

  let query = selectIncidents(database)
    .where('closedAt', 'is not', null)
    .where('number', '>=', startNumber)
    .where('number', '<', endNumber);
  if (type) query = query.where('type', '=', type);
  if (status) query = query.where('status', '=', status);
  if (municipality) {
    const villages = database.selectFrom('villages').where('municipality', '=', municipality);
    query = query.where('villageCode', 'in', villages.select('code'));
  }
  if (number) {
    query = query.where('number', '=', Number(number));
  } else if (phone) {
    query = query.where(sql<SqlBool>`id = any(array(
      select id from incidents
      where contact_phone = ${phone} or reporter_id = (select id from users where phone = ${phone})
    ))`);
  } else if (search) {
    query = query.where(
      SEARCHED_TEXT,
      '~',
      sql<string>`all(${createWordPatterns(search)}::text[])`,
    );
  }

  const incidents = await query.orderBy('number', 'desc').limit(PAGE_SIZE).execute();
  const items = incidents.map((incident) => serializeIncident(incident, [], 'dispatcher'));
  if (items.length === PAGE_SIZE) return { items, nextCursor: String(items.at(-1)?.number) };
  return { items, nextCursor: startNumber > range.first ? String(startNumber) : undefined };
}
