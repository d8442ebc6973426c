import { expect, test } from 'vitest';
import { getNotificationPath, isShownOnScreen } from './notification-paths';

test.each([
  [{ kind: 'incident_status', incidentId: 'a' }, '/tracking/a'],
  [{ kind: 'incident_unacknowledged', incidentId: 'a' }, '/incidents/a'],
  [{ kind: 'assignment_created', incidentId: 'a' }, '/assignment'],
  [{ kind: 'alert', alertId: 'b' }, '/alerts/b'],
  [{ kind: 'verification_rejected' }, '/verification'],
])('opens %j at %s', (target, expectedPath) => {
  expect(getNotificationPath(target)).toBe(expectedPath);
});

test.each([
  ['incident_status', '/tracking/a', true],
  ['incident_status', '/tracking/other', false],
  ['incident_status', '/hotlines', false],
  ['dispatcher_message', '/home', false],
  ['incident_unacknowledged', '/queue', true],
  ['pin_moved', '/assignment', false],
])('reports whether %s is already shown on %s: %s', (kind, pathname, expected) => {
  expect(isShownOnScreen({ kind, incidentId: 'a' }, pathname)).toBe(expected);
});
