import type { RequestErrorCode } from '../api/request-error';
import type { OutboxEntry, WriteResult } from './outbox-writes';

const MAX_OUTCOME_COUNT_PER_KIND = 10;

export interface OutboxOutcome extends WriteResult {
  entry: OutboxEntry;
  /** Set when the server refused the write for good. */
  errorCode?: RequestErrorCode;
  /** True once the user has seen the refusal. */
  isAcknowledged?: boolean;
}

export interface OutboxState {
  entries: OutboxEntry[];
  /** The latest answers from the server, oldest first. */
  outcomes: OutboxOutcome[];
  /** In server-corrected time. Null unless an entry has failed and waits for a retry. */
  nextAttemptAtMs: number | null;
}

type RequestState =
  | { status: 'queued'; entry: OutboxEntry }
  | { status: 'sent'; incidentId: string }
  | { status: 'rejected'; errorCode: RequestErrorCode }
  | { status: 'cancelled' };

/** True for the entry's own `requestId`, and for that of an SOS which it superseded. */
export function hasRequestId(entry: OutboxEntry, requestId: string): boolean {
  return [entry, ...(entry.supersededEntries ?? [])].some(
    (candidate) => candidate.requestId === requestId,
  );
}

/** What became of an SOS or report. */
export function getRequestState(
  { entries, outcomes }: OutboxState,
  requestId: string,
): RequestState {
  const entry = entries.find((candidate) => hasRequestId(candidate, requestId));
  if (entry) return { status: 'queued', entry };
  const outcome = outcomes.find((candidate) => hasRequestId(candidate.entry, requestId));
  if (outcome?.incident) return { status: 'sent', incidentId: outcome.incident.id };
  if (outcome?.errorCode) return { status: 'rejected', errorCode: outcome.errorCode };
  return { status: 'cancelled' };
}

export function isUnacknowledgedRejection({ errorCode, isAcknowledged }: OutboxOutcome): boolean {
  return errorCode !== undefined && !isAcknowledged;
}

/** The limit is per kind, so that many notes cannot evict the outcome of their report. */
export function appendOutcome(outcomes: OutboxOutcome[], outcome: OutboxOutcome): OutboxOutcome[] {
  const allOutcomes = [...outcomes, outcome];
  const evictedOutcomes = allOutcomes
    .filter((other) => other.entry.kind === outcome.entry.kind && !isUnacknowledgedRejection(other))
    .slice(0, -MAX_OUTCOME_COUNT_PER_KIND);
  return allOutcomes.filter((other) => !evictedOutcomes.includes(other));
}
