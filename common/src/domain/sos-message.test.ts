import { describe, expect, test } from 'vitest';
import { INCIDENT_TYPES } from './incident-type';
import { LANGUAGES } from './language';
import { formatSosMessage, parseSosMessage, SINGLE_SMS_LENGTH } from './sos-message';

const message = {
  type: 'unspecified',
  fullName: 'Demo Citizen Niño Jr.',
  coordinates: { lat: 9.78, lng: 125.49 },
  villageName: 'Washington, Surigao City',
};

test('formats the name, coordinates and village on their own lines', () => {
  expect(formatSosMessage(message, 'en').split('\n')).toEqual([
    'SOS! I need help.',
    'Name: Demo Citizen Niño Jr.',
    'GPS: 9.78000, 125.49000',
    'Near: Washington, Surigao City',
  ]);
});

describe.each(LANGUAGES)('in language %s', (language) => {
  test.each(INCIDENT_TYPES)('parses a formatted message of type %s', (type) => {
    const expected = { ...message, type };

    expect(parseSosMessage(formatSosMessage(expected, language))).toEqual(expected);
  });

  test('parses a formatted message without coordinates', () => {
    const expected = { ...message, coordinates: null };

    expect(parseSosMessage(formatSosMessage(expected, language))).toEqual(expected);
  });

  test.each([' ', '\r\n'])('parses a message whose line breaks became %j', (separator) => {
    const text = formatSosMessage(message, language).replaceAll('\n', separator);

    expect(parseSosMessage(text)).toEqual(message);
  });

  test('fits one SMS with a 55-character name and a 50-character village', () => {
    const longMessage = { ...message, fullName: 'N'.repeat(55), villageName: 'V'.repeat(50) };

    expect(formatSosMessage(longMessage, language).length).toBeLessThanOrEqual(SINGLE_SMS_LENGTH);
  });
});

test('replaces only the letters that the GSM alphabet lacks', () => {
  expect(formatSosMessage({ ...message, fullName: 'á ñ é Í ’' }, 'en')).toContain("a ñ é I '");
});

test('ignores the lines around a forwarded message', () => {
  const text = `Name: Forwarding phone\n${formatSosMessage(message, 'en')}\nSent 9:41 AM`;

  expect(parseSosMessage(text)).toEqual(message);
});

test.each([
  ['out of range', '99.78000, 125.49000'],
  ['truncated', '9.78000, 125.4'],
])('ignores coordinates that are %s', (_condition, coordinates) => {
  expect(parseSosMessage(`SOS!\nName: Demo Citizen\nGPS: ${coordinates}`).coordinates).toBeNull();
});

test.each(['', 'SOS! Please come', 'Name: Demo Citizen'])('returns null for %j', (text) => {
  expect(parseSosMessage(text)).toBeNull();
});
