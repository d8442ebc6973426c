import { expect, test } from 'vitest';
import { simplifyRoute } from './route-geometry';

function simplifyVertices(...coordinates) {
  return simplifyRoute({ geometry: { type: 'LineString', coordinates } }).geometry.coordinates;
}

const start = [125, 9];
const end = [125.01, 9];

test('drops a vertex that is 1 m off the line', () => {
  expect(simplifyVertices(start, [125.005, 9.00001], end)).toEqual([start, end]);
});

test('keeps a vertex that is 11 m off the line', () => {
  const vertex = [125.005, 9.0001];

  expect(simplifyVertices(start, vertex, end)).toEqual([start, vertex, end]);
});

test('keeps both ends of a route without length', () => {
  expect(simplifyVertices(start, start)).toEqual([start, start]);
});
