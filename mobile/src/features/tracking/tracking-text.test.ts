import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { CATALOGS } from '../../i18n/catalogs';
import { formatDetail } from './tracking-text';

const translation = { common: CATALOGS.common.en, tracking: CATALOGS.tracking.en };
const t = await createInstance().init({ lng: 'en', resources: { en: { translation } } });
const startTimestamp = new Date(0).toISOString();

function createIncident(overrides = {}) {
  return { progress: 'submitted', assignments: [], createdAt: startTimestamp, ...overrides };
}

function createEnRouteIncident(assignmentOverrides = {}) {
  const assignment = {
    status: 'en_route',
    estimate: { etaSource: 'road', hasRoadRoute: true },
    position: { recordedAt: startTimestamp },
    ...assignmentOverrides,
  };
  return createIncident({ progress: 'en_route', assignments: [assignment] });
}

test('does not mention the hotline 59 s after submission', () => {
  expect(formatDetail(t, createIncident(), 59_000)).not.toContain('hotline');
});

test('offers the hotline after 60 s without acknowledgement', () => {
  expect(formatDetail(t, createIncident(), 60_000)).toContain('Call the hotline');
});

test('gives the age of a stale position', () => {
  expect(formatDetail(t, createEnRouteIncident(), 180_000)).toContain('Last seen 3 min ago');
});

test.each([
  [{ etaSource: 'straight_line', hasRoadRoute: false }, 'No road reaches you'],
  [{ etaSource: 'straight_line', hasRoadRoute: true }, 'rough estimate'],
  [{ etaSource: 'dispatcher', hasRoadRoute: false }, 'The dispatcher gave'],
])('explains the estimate %j', (estimate, expectedText) => {
  expect(formatDetail(t, createEnRouteIncident({ estimate }), 0)).toContain(expectedText);
});

test('names the outcome of a resolved incident', () => {
  const incident = createIncident({ progress: 'resolved', outcome: 'not_found' });

  expect(formatDetail(t, incident, 0)).toContain('could not find anyone');
});
