import { hasRequestId, type OutboxState } from './outbox-state';
import type { OutboxEntry } from './outbox-writes';

export function isSos(entry: OutboxEntry): boolean {
  return entry.kind === 'incident' && entry.body.type === 'unspecified';
}

export function isCancellation({ kind }: OutboxEntry): boolean {
  return kind === 'cancellation' || kind === 'withdrawal';
}

/** The newest SOS or report that the server has not confirmed. */
export function findQueuedRequest(entries: OutboxEntry[]): OutboxEntry | undefined {
  return entries.findLast(({ kind }) => kind === 'incident');
}

export function hasQueuedRequest({ entries }: OutboxState): boolean {
  return findQueuedRequest(entries) !== undefined;
}

/** A higher priority is sent first. */
export function getPriority(entry: OutboxEntry): number {
  if (isSos(entry)) return 3;
  if (entry.kind === 'cancellation') return 2;
  return entry.kind === 'incident' || entry.kind === 'withdrawal' ? 1 : 0;
}

/** The oldest entry of the highest priority. */
export function findNextEntry(entries: OutboxEntry[]): OutboxEntry | undefined {
  const highestPriority = Math.max(...entries.map(getPriority));
  return entries.find((entry) => getPriority(entry) === highestPriority);
}

/**
 * A new SOS supersedes the queued SOS and keeps its time. A new SOS or report also supersedes
 * queued cancellations, which would otherwise close the incident that it joins.
 */
export function addEntry(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  if (entry.kind !== 'incident') return [...entries, entry];
  const earlierSos = isSos(entry) ? entries.find(isSos) : undefined;
  const replacedEntries = entries.filter((other) => other === earlierSos || isCancellation(other));
  const supersededEntries = replacedEntries.flatMap(({ supersededEntries = [], ...other }) => [
    ...supersededEntries,
    other,
  ]);
  // Cancelling another queued request restores these, and they must not end this one.
  const inheritedCancellations = entries
    .filter((other) => !replacedEntries.includes(other))
    .flatMap((other) => other.supersededEntries ?? [])
    .filter(isCancellation)
    .filter(({ requestId }) => !supersededEntries.some((other) => other.requestId === requestId));
  const body =
    earlierSos?.kind === 'incident'
      ? { ...earlierSos.body, ...entry.body, requestedAt: earlierSos.body.requestedAt }
      : entry.body;
  return [
    ...entries.filter((other) => !replacedEntries.includes(other)),
    { ...entry, body, supersededEntries: [...inheritedCancellations, ...supersededEntries] },
  ];
}

/**
 * Replaces a request with its cancellation, because an attempt may have reached the server. Each
 * SOS that it superseded is cancelled too, and each cancellation that it superseded is restored.
 */
export function cancelEntry(
  entries: OutboxEntry[],
  requestId: string,
  createId: () => string,
): OutboxEntry[] {
  const createCancellation = (cancelledRequestId: string): OutboxEntry => ({
    kind: 'cancellation',
    cancelledRequestId,
    requestId: createId(),
  });
  const entry = entries.find((candidate) => hasRequestId(candidate, requestId));
  if (!entry) return [...entries, createCancellation(requestId)];
  const cancellations = [...(entry.supersededEntries ?? []), entry]
    .reverse()
    .map((other) => (isCancellation(other) ? other : createCancellation(other.requestId)));
  return [...entries.filter((other) => other !== entry), ...cancellations];
}
