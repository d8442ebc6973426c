import type { Assignment } from '@dispatch/common/api/assignments';
import type { Incident } from '@dispatch/common/api/incidents';

export const QUEUE_SECTIONS = [
  'new',
  'receiptOverdue',
  'confirm',
  'waiting',
  'inProgress',
] as const;
export type QueueSection = (typeof QUEUE_SECTIONS)[number];

export interface QueueEntry {
  incident: Incident;
  section: QueueSection;
  /** The number of open reports that the row stands for, its own included. */
  reportCount: number;
}

export type QueueItem =
  | { type: 'header'; key: QueueSection; rowCount: number; isCollapsed: boolean }
  | (QueueEntry & { type: 'incident'; key: string; isFirst: boolean; isLast: boolean });

export function isUnacknowledged({ triage }: Incident): boolean {
  return Boolean(triage?.unacknowledgedSince);
}

export function isReceiptOverdue({ status, receipt }: Assignment): boolean {
  return status === 'dispatched' && receipt === 'overdue';
}

export function getQueueSection(incident: Incident): QueueSection {
  const { progress, triage, assignments } = incident;
  if (isUnacknowledged(incident)) return 'new';
  if (assignments.some(isReceiptOverdue)) return 'receiptOverdue';
  if (triage?.primaryIncident?.isClosed) return 'confirm';
  return progress === 'acknowledged' || progress === 'finding_unit' ? 'waiting' : 'inProgress';
}

/** The start of the wait that a row's timer shows. */
export function getWaitingSince({ triage, createdAt }: Incident): string {
  return triage?.unacknowledgedSince ?? createdAt;
}

/** Urgent incidents first, then the longest wait. */
export function sortByPriority(incidents: Incident[]): Incident[] {
  return [...incidents].sort(
    (first, second) =>
      Number(second.triage?.isUrgent) - Number(first.triage?.isUrgent) ||
      Date.parse(getWaitingSince(first)) - Date.parse(getWaitingSince(second)),
  );
}

/**
 * One entry for each event. A linked report counts toward its primary incident's row, and those of
 * a closed one share a row. A highlighted report, or one whose primary incident is filtered out of
 * `incidents`, has its own.
 */
export function buildQueueEntries(incidents: Incident[]): QueueEntry[] {
  const listedIds = new Set(incidents.map((incident) => incident.id));
  const rowIdsByClosedPrimaryId = new Map<string, string>();

  function getRowId(incident: Incident): string {
    const primary = incident.triage?.primaryIncident;
    if (!primary || isUnacknowledged(incident)) return incident.id;
    if (!primary.isClosed) return listedIds.has(primary.id) ? primary.id : incident.id;
    const rowId = rowIdsByClosedPrimaryId.get(primary.id) ?? incident.id;
    rowIdsByClosedPrimaryId.set(primary.id, rowId);
    return rowId;
  }

  const reportCounts = new Map<string, number>();
  for (const rowId of incidents.map(getRowId))
    reportCounts.set(rowId, (reportCounts.get(rowId) ?? 0) + 1);
  return sortByPriority(incidents).flatMap((incident) => {
    const reportCount = reportCounts.get(incident.id);
    return reportCount ? [{ incident, section: getQueueSection(incident), reportCount }] : [];
  });
}

/** Flattens `entries` into a header and rows for each section that has any. */
export function buildQueueItems(
  entries: QueueEntry[],
  collapsedSections: QueueSection[],
): QueueItem[] {
  return QUEUE_SECTIONS.flatMap((section): QueueItem[] => {
    const members = entries.filter((entry) => entry.section === section);
    if (members.length === 0) return [];
    const isCollapsed = collapsedSections.includes(section);
    const header: QueueItem = {
      type: 'header',
      key: section,
      rowCount: members.length,
      isCollapsed,
    };
    const rows = members.map((entry, index): QueueItem => ({
      ...entry,
      type: 'incident',
      // The list keeps its first visible key in view, and must not follow a row to another section.
      key: `${section}/${entry.incident.id}`,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    }));
    return isCollapsed ? [header] : [header, ...rows];
  });
}
