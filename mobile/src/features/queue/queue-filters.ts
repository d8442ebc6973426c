import type { Incident } from '@dispatch/common/api/incidents';
import { CLOSED_STATUSES, isClosedStatus } from '@dispatch/common/domain/incident-status';
import type { IncidentType } from '@dispatch/common/domain/incident-type';
import { getCanonicalWord, splitPlaceName } from '@dispatch/common/domain/place-names';
import { buildQueueEntries, QUEUE_SECTIONS, type QueueEntry } from './queue-sections';

export const STATUS_FILTERS = ['open', ...QUEUE_SECTIONS, 'closed', ...CLOSED_STATUSES] as const;
type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface QueueFilters {
  status: StatusFilter;
  /** Undefined while the search field is hidden. */
  search?: string;
  type?: IncidentType;
  municipality?: string;
  handlerId?: string;
}

export const DEFAULT_FILTERS: QueueFilters = { status: 'open' };

/** Shorter runs of digits match incident numbers only. */
const MIN_PHONE_DIGIT_COUNT = 5;

export function isClosedFilter(status: StatusFilter): boolean {
  return status === 'closed' || isClosedStatus(status);
}

function matchesDigits({ number, triage }: Incident, digits: string): boolean {
  if (String(number).includes(digits)) return true;
  const phone = triage?.callerPhone ?? '';
  return digits.length >= MIN_PHONE_DIGIT_COUNT && phone.includes(digits.replace(/^0/, ''));
}

function matchesWords(
  { description, village, triage, assignments }: Incident,
  words: string[],
): boolean {
  const unitNames = assignments.map((assignment) => assignment.unitName);
  const fields = [
    triage?.callerName,
    village?.name,
    village?.municipality,
    description,
    ...unitNames,
  ];
  const text = ` ${splitPlaceName(fields.join(' ')).join(' ')}`;
  return words.every(
    (word) => text.includes(` ${word}`) || text.includes(` ${getCanonicalWord(word)}`),
  );
}

function createSearchTest(search: string): (incident: Incident) => boolean {
  const digits = search.replace(/[\s#+().-]/g, '');
  if (/^\d+$/.test(digits)) return (incident) => matchesDigits(incident, digits);
  const words = splitPlaceName(search).filter((word) => getCanonicalWord(word) !== 'barangay');
  return (incident) => words.length === 0 || matchesWords(incident, words);
}

/** Applies every filter but `status`, which selects whole sections. */
export function filterIncidents(
  incidents: Incident[],
  { search = '', type, municipality, handlerId }: QueueFilters,
): Incident[] {
  return incidents
    .filter((incident) => !type || incident.type === type)
    .filter(({ village }) => !municipality || village?.municipality === municipality)
    .filter(({ triage }) => !handlerId || triage?.handlerId === handlerId)
    .filter(createSearchTest(search));
}

/** The rows that the open queue shows under `filters`. */
export function listFilteredEntries(incidents: Incident[], filters: QueueFilters): QueueEntry[] {
  return buildQueueEntries(filterIncidents(incidents, filters)).filter(
    ({ section }) => filters.status === 'open' || filters.status === section,
  );
}
