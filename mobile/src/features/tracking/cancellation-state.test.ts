import { expect, test } from 'vitest';
import { getCancellationState } from './cancellation-state';

const noteOutcome = {
  entry: { kind: 'withdrawal' },
  cancellation: { result: 'dispatcher_told', incidentId: 'incident' },
};

test.each(['cancellation', 'withdrawal'])('is queued while a %s is in the outbox', (kind) => {
  expect(getCancellationState({ entries: [{ kind }], outcomes: [] }, 'incident')).toBe('queued');
});

test('is dispatcher_told when the cancellation became a note', () => {
  expect(getCancellationState({ entries: [], outcomes: [noteOutcome] }, 'incident')).toBe(
    'dispatcher_told',
  );
});

test('is null for another incident', () => {
  expect(getCancellationState({ entries: [], outcomes: [noteOutcome] }, 'other')).toBeNull();
});

test('is null after a later SOS', () => {
  const outcomes = [noteOutcome, { entry: { kind: 'incident' } }];

  expect(getCancellationState({ entries: [], outcomes }, 'incident')).toBeNull();
});
