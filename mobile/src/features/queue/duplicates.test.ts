import { expect, test } from 'vitest';
import { choosePrimaryIncident, findDuplicates } from './duplicates';

const METERS_PER_DEGREE = 111_195;

function createIncident(id, { distanceM = 0, ...overrides } = {}) {
  return {
    id,
    type: 'fire',
    lat: 9 + distanceM / METERS_PER_DEGREE,
    lng: 125,
    requestedAt: '2027-01-08T10:00:00Z',
    reporterId: null,
    assignments: [],
    triage: {},
    ...overrides,
  };
}

function isSuggested(overrides, otherOverrides) {
  const incident = createIncident('first', overrides);
  return (
    findDuplicates(incident, [incident, createIncident('second', otherOverrides)]).length === 1
  );
}

test.each([
  ['fire', { distanceM: 290 }, true],
  ['fire', { distanceM: 310 }, false],
  ['fire', { type: 'unspecified' }, true],
  ['fire', { type: 'medical' }, false],
  ['fire', { requestedAt: '2027-01-08T12:01:00Z' }, false],
  ['fire', { isLinked: true }, false],
  ['disaster', { type: 'rescue', distanceM: 990 }, true],
  ['disaster', { type: 'rescue', distanceM: 1010 }, false],
])(
  'for type %s and another incident with %j, the suggestion is %s',
  (type, otherOverrides, expected) => {
    expect(isSuggested({ type }, otherOverrides)).toBe(expected);
  },
);

test.each([
  [{ callerPhone: '+639170000123' }, true],
  [{ callerName: 'DEMO NINO' }, true],
  [{ callerName: 'Demo Niño', callerPhone: '+639170000999' }, false],
  [{}, false],
])(
  "for a call with %j, the suggestion of the reporter's distant request is %s",
  (triage, expected) => {
    const request = {
      distanceM: 20_000,
      triage: { callerName: 'Demo Niño', callerPhone: '+639170000123' },
    };

    expect(isSuggested({ triage }, request)).toBe(expected);
  },
);

test('chooses the incident with a unit as the primary one', () => {
  const request = createIncident('request', { reporterId: 'citizen' });
  const call = createIncident('call', { assignments: [{}] });

  expect(choosePrimaryIncident(request, [call], [])).toBe(call);
});

test('chooses the incident that already has linked reports', () => {
  const primary = createIncident('primary');
  const report = createIncident('report', { triage: { primaryIncident: primary } });

  expect(choosePrimaryIncident(createIncident('new'), [primary], [report])).toBe(primary);
});

test('chooses a request from the app over a logged call', () => {
  const request = createIncident('request', { reporterId: 'citizen' });

  expect(choosePrimaryIncident(createIncident('call'), [request], [])).toBe(request);
});
