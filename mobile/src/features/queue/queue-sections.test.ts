import { expect, test } from 'vitest';
import { buildQueueEntries } from './queue-sections';

function createIncident(minute, triage = {}, progress = 'acknowledged') {
  const createdAt = `2027-01-08T10:0${minute}:00Z`;
  return {
    id: minute,
    createdAt,
    progress,
    assignments: [],
    triage: { isUrgent: false, ...triage },
  };
}

function listRows(...incidents) {
  return buildQueueEntries(incidents).map(({ incident, section, reportCount }) => [
    incident.id,
    section,
    reportCount,
  ]);
}

const OPEN_LINK = { primaryIncident: { id: 1, isClosed: false } };
const CLOSED_LINK = { primaryIncident: { id: 1, isClosed: true } };

test('lists an urgent incident before an older one', () => {
  const rows = listRows(
    createIncident(2),
    createIncident(1),
    createIncident(3, { isUrgent: true }),
  );

  expect(rows.map(([id]) => id)).toEqual([3, 1, 2]);
});

test("counts linked reports in their primary incident's row", () => {
  const rows = listRows(
    createIncident(1, {}, 'en_route'),
    createIncident(2, OPEN_LINK),
    createIncident(3, OPEN_LINK),
  );

  expect(rows).toEqual([[1, 'inProgress', 3]]);
});

test('lists an incident whose crew has not confirmed apart from those in progress', () => {
  const assignments = [{ status: 'dispatched', receipt: 'overdue' }];

  expect(listRows({ ...createIncident(1, {}, 'dispatched'), assignments })).toEqual([
    [1, 'receiptOverdue', 1],
  ]);
});

test('gives a highlighted linked report its own row among the new ones', () => {
  const report = createIncident(2, { ...OPEN_LINK, unacknowledgedSince: '2027-01-08T10:05:00Z' });

  expect(listRows(createIncident(1), report)).toContainEqual([2, 'new', 1]);
});

test('gives the reports of a closed primary incident one row to confirm', () => {
  expect(listRows(createIncident(2, CLOSED_LINK), createIncident(3, CLOSED_LINK))).toEqual([
    [2, 'confirm', 2],
  ]);
});

test('lists a linked report whose primary incident is filtered out', () => {
  expect(listRows(createIncident(2, OPEN_LINK))).toEqual([[2, 'waiting', 1]]);
});
