import { describe, expect, test } from 'vitest';
import { getFixSource, selectBestFix } from './best-fix';

function createFix({ seconds = 0, accuracyM = 8, lat = 9.78 } = {}) {
  return { lat, lng: 125.49, accuracyM, recordedAt: new Date(seconds * 1000).toISOString() };
}

describe('selectBestFix', () => {
  const heldFix = createFix();

  test.each([
    ['is more accurate', { seconds: 1, accuracyM: 5 }],
    ['is equally accurate', { seconds: 1 }],
    ['is less accurate but over 20 s newer', { seconds: 21, accuracyM: 50 }],
    ['is less accurate but lies outside both radii', { seconds: 5, accuracyM: 50, lat: 9.781 }],
  ])('selects a new fix that %s', (_condition, values) => {
    const newFix = createFix(values);

    expect(selectBestFix(heldFix, newFix)).toBe(newFix);
  });

  test('keeps the held fix when an older one arrives', () => {
    expect(selectBestFix(heldFix, createFix({ seconds: -60, accuracyM: 5 }))).toBe(heldFix);
  });

  test.each([500, null])('keeps the held fix when the next has accuracyM %s', (accuracyM) => {
    expect(selectBestFix(heldFix, createFix({ seconds: 1, accuracyM }))).toBe(heldFix);
  });
});

describe('getFixSource', () => {
  test.each([
    [30, 'gps'],
    [31, 'last_known'],
    [600, 'last_known'],
    [601, null],
  ])('for a fix that is %i s old returns %s', (ageSeconds, expectedSource) => {
    expect(getFixSource(createFix(), ageSeconds * 1000)).toBe(expectedSource);
  });
});
