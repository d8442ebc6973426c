import { alertAreaSchema } from '@dispatch/common/api/alerts';
import { VALIDATION_OPTIONS } from '@dispatch/common/api/fields';
import { expect, test } from 'vitest';
import { addPoint, createDrawing, finishPolygon, getDrawnArea, undoLastStep } from './area-drawing';

function addVertices(vertexCount, drawing = { ...createDrawing(null), mode: 'polygons' }) {
  const points = Array.from({ length: vertexCount }, (_, index) => ({
    lat: index % 2,
    lng: index / 10,
  }));
  return points.reduce(addPoint, drawing);
}

test('moves the center of a circle to the last point', () => {
  expect(getDrawnArea(addVertices(2, createDrawing(null)))).toMatchObject({
    centerLat: 1,
    centerLng: 0.1,
    polygons: null,
  });
});

test('has no area with two vertices', () => {
  expect(getDrawnArea(addVertices(2))).toBeNull();
});

test('closes the ring of three vertices', () => {
  expect(getDrawnArea(addVertices(3)).polygons).toEqual([
    [
      [0, 0],
      [0.1, 1],
      [0.2, 0],
      [0, 0],
    ],
  ]);
});

test('starts a second polygon after the first is finished', () => {
  expect(getDrawnArea(addVertices(3, finishPolygon(addVertices(3)))).polygons).toHaveLength(2);
});

test('undoes the last vertex', () => {
  expect(undoLastStep(addVertices(4))).toEqual(addVertices(3));
});

test('undoes a finished polygon when no vertex follows it', () => {
  expect(getDrawnArea(undoLastStep(finishPolygon(addVertices(3))))).toBeNull();
});

test("stays within the server's limits after 500 points", () => {
  expect(
    alertAreaSchema.validate(getDrawnArea(addVertices(500)), VALIDATION_OPTIONS).error,
  ).toBeUndefined();
});
