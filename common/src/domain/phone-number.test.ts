import { expect, test } from 'vitest';
import { formatPhoneNumber, parseContactNumber, parseMobileNumber } from './phone-number';

test.each([
  '0917 123 4567',
  '+63 917-123-4567',
  '9171234567',
  '639171234567',
  ' (0917) 123.4567 ',
  '+63 0917 123 4567',
  '0917\u202F123\t4567',
])('parses %j as the same mobile number', (text) => {
  expect(parseMobileNumber(text)).toBe('+639171234567');
});

test.each(['0813', '0817', '0895', '0898'])('accepts the mobile prefix %s', (prefix) => {
  expect(parseMobileNumber(`${prefix}1234567`)).toBe(`+63${prefix.slice(1)}1234567`);
});

test.each(['911', '(086) 826 1234', '+1 415 555 2671', 'none'])(
  'rejects %j as a mobile number',
  (text) => {
    expect(parseMobileNumber(text)).toBeNull();
  },
);

test('accepts a landline as a contact number', () => {
  expect(parseContactNumber('(086) 826 1234')).toBe('+63868261234');
});

test('formats a mobile number in the national format', () => {
  expect(formatPhoneNumber('+639171234567')).toBe('0917 123 4567');
});
