import { expect, test } from 'vitest';
import { findPrimaryAssignment, getIncidentProgress } from './incident-progress';

test('is finding_unit when a dispatched incident has no active assignment', () => {
  expect(getIncidentProgress('en_route', [])).toBe('finding_unit');
});

test('follows a replacement unit that is behind the incident status', () => {
  expect(getIncidentProgress('on_scene', [{ status: 'dispatched' }])).toBe('dispatched');
});

test('follows the furthest of several units', () => {
  const assignments = [{ status: 'dispatched' }, { status: 'en_route' }];

  expect(getIncidentProgress('en_route', assignments)).toBe('en_route');
});

test('equals the status before the first assignment', () => {
  expect(getIncidentProgress('acknowledged', [])).toBe('acknowledged');
});

test('selects the first of the furthest assignments as primary', () => {
  const assignments = [{ status: 'dispatched' }, { status: 'en_route' }, { status: 'en_route' }];

  expect(findPrimaryAssignment(assignments)).toBe(assignments[1]);
});
