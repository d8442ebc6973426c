import { expect, test } from 'vitest';
import { createTextSchema, timestampSchema, VALIDATION_OPTIONS } from './fields';

const validateText = (text, maxLength = 20) =>
  createTextSchema(maxLength).validate(text, VALIDATION_OPTIONS);

test('counts an emoji as one character', () => {
  expect(validateText('🔥🔥🔥', 3)).toEqual({ value: '🔥🔥🔥' });
});

test('rejects text longer than maxLength', () => {
  expect(validateText('abcd', 3).error.details[0].type).toBe('string.max');
});

test('replaces control characters with spaces and keeps line breaks', () => {
  expect(validateText('blue\u0000gate\r\nchapel').value).toBe('blue gate\nchapel');
});

test('composes a decomposed ñ', () => {
  expect(validateText('Pen\u0303a').value).toBe('Peña');
});

test('treats blank text as missing', () => {
  expect(validateText(' \u0000\n').error.details[0].type).toBe('any.required');
});

test('replaces half of a truncated emoji and keeps a whole one', () => {
  expect(validateText('🚑\ud83d').value).toBe('🚑\uFFFD');
});

test('converts a timestamp with an offset to UTC', () => {
  expect(timestampSchema.validate('2027-01-09T18:00+08:00').value).toBe('2027-01-09T10:00:00.000Z');
});

test.each(['2027-01-09T18:00', '2027-01-09', '2027-02-30T18:00:00Z', '0001-01-01T00:00:00Z'])(
  'rejects the timestamp %s',
  (text) => {
    expect(timestampSchema.validate(text).error.message).toContain('UTC offset');
  },
);
