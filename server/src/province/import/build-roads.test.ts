import { expect, test } from 'vitest';
import { createGridProvince, findGridRoute } from '../../../../test/support/grid-province';

const SHORTCUT_M = 1200;
const DETOUR_M = 1600;

/** Drives east where a shortcut with the given tags runs beside a detour. */
function getEastboundDistanceM(shortcutTags, midpointTags?) {
  const province = createGridProvince({
    roads: [
      { points: '-100,0 0,0 0,200 1000,200 1000,0 1100,0' },
      { points: '0,0 500,0 1000,0', ...shortcutTags },
    ],
    nodeTags: { '500,0': midpointTags },
  });
  return findGridRoute(province, '-100,0', '1100,0').distanceM;
}

const WESTBOUND = '1000,0 500,0 0,0';

test.each([
  {},
  { oneway: 'yes' },
  { points: WESTBOUND, oneway: '-1' },
  { points: WESTBOUND, junction: 'roundabout', oneway: 'no' },
  { highway: 'primary_link' },
  { access: 'no', emergency: 'yes' },
  { access: 'no', motor_vehicle: 'yes' },
  { tunnel: 'yes' },
])('drives through a way with %j', (tags) => {
  expect(getEastboundDistanceM(tags)).toBe(SHORTCUT_M);
});

test.each([
  { points: WESTBOUND, oneway: 'yes' },
  { points: WESTBOUND, junction: 'roundabout' },
  { points: WESTBOUND, highway: 'motorway' },
  { oneway: '-1' },
  { highway: 'footway' },
  { highway: 'construction' },
  { highway: undefined, route: 'ferry' },
  { highway: 'track' },
  { access: 'no' },
  { access: 'private' },
  { access: 'yes', motorcar: 'no' },
])('drives around a way with %j', (tags) => {
  expect(getEastboundDistanceM(tags)).toBe(DETOUR_M);
});

test.each([{ barrier: 'gate' }, { barrier: 'bollard', emergency: 'yes' }])(
  'drives through a node with %j',
  (tags) => {
    expect(getEastboundDistanceM({}, tags)).toBe(SHORTCUT_M);
  },
);

test.each([{ barrier: 'bollard' }, { barrier: 'gate', access: 'no' }])(
  'drives around a node with %j',
  (tags) => {
    expect(getEastboundDistanceM({}, tags)).toBe(DETOUR_M);
  },
);

test('reaches a house on a private road', () => {
  const province = createGridProvince({
    roads: [{ points: '0,0 1000,0' }, { points: '1000,0 1000,500', access: 'private' }],
  });

  expect(findGridRoute(province, '0,0', '1000,500').distanceM).toBe(1500);
});
