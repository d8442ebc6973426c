import { expect, test } from 'vitest';
import { findCurrentMessage } from './current-message';

const OLDER_MESSAGE = { kind: 'dispatcher_message', text: 'The crew is five minutes away.' };
const NEWER_MESSAGE = { kind: 'dispatcher_message', text: 'Stay indoors.' };

test('returns the newest message', () => {
  expect(findCurrentMessage([OLDER_MESSAGE, NEWER_MESSAGE, { kind: 'note' }])).toBe(NEWER_MESSAGE);
});

test.each(['unit_released', 'unit_declined', 'unlinked'])(
  'omits a message that precedes %s',
  (kind) => {
    expect(findCurrentMessage([OLDER_MESSAGE, { kind }])).toBeUndefined();
  },
);

test('returns a message that follows the release of a unit', () => {
  expect(findCurrentMessage([{ kind: 'unit_released' }, NEWER_MESSAGE])).toBe(NEWER_MESSAGE);
});
