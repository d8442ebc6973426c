import { expect, test } from 'vitest';
import { applyOutboxWrites } from './crew-updates';

const assignment = { id: 'assignment', status: 'on_scene', destination: null, endReason: null };

function createEntry(status, assignmentId = assignment.id) {
  return { kind: 'crew_status', assignmentId, body: { status } };
}

test.each([
  ['a queued status', { entries: [createEntry('transporting')] }, 'transporting'],
  ['a sent status', { outcomes: [{ entry: createEntry('transporting') }] }, 'transporting'],
  [
    'a refused status',
    { outcomes: [{ entry: createEntry('completed'), errorCode: 'not_found' }] },
    'on_scene',
  ],
  ['an earlier status', { entries: [createEntry('en_route')] }, 'on_scene'],
  ["another assignment's status", { entries: [createEntry('completed', 'other')] }, 'on_scene'],
])('shows the right step when the outbox holds %s', (_content, state, expectedStatus) => {
  expect(applyOutboxWrites(assignment, { entries: [], outcomes: [], ...state }).status).toBe(
    expectedStatus,
  );
});

test('ends the assignment while its decline is queued', () => {
  const entries = [{ kind: 'crew_decline', assignmentId: assignment.id, reason: 'Flat tire' }];

  expect(applyOutboxWrites(assignment, { entries, outcomes: [] }).endReason).toBe('declined');
});
