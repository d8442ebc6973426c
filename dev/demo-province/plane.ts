import type { Coordinates, LngLat } from '@dispatch/common/domain/coordinates';
import {
  interpolateSegment,
  listAdjacentPairs,
  roundLngLat,
} from '@dispatch/server/province/geometry/segments';
import { DEMO_LOCATIONS } from './demo-locations';

/** Kilometres east and north of the town centre. */
export type Point = [x: number, y: number];

/** Returns a seeded number from 0 to 1. */
export type Random = () => number;

const ORIGIN = DEMO_LOCATIONS.townCenter;
const KM_PER_DEGREE_LAT = 111.2;
const KM_PER_DEGREE_LNG = KM_PER_DEGREE_LAT * Math.cos((ORIGIN.lat * Math.PI) / 180);

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return [(lng - ORIGIN.lng) * KM_PER_DEGREE_LNG, (lat - ORIGIN.lat) * KM_PER_DEGREE_LAT];
}

export function unprojectPoint([x, y]: Point): LngLat {
  return roundLngLat([ORIGIN.lng + x / KM_PER_DEGREE_LNG, ORIGIN.lat + y / KM_PER_DEGREE_LAT]);
}

/** Parses "x,y x,y", as in the `points` attribute of SVG. */
export function parsePoints(text: string): Point[] {
  return [...text.matchAll(/(\S+),(\S+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
}

export function getDistanceKm(first: Point, second: Point): number {
  return Math.sqrt((second[0] - first[0]) ** 2 + (second[1] - first[1]) ** 2);
}

export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

export function movePoint([x, y]: Point, angle: number, distanceKm: number): Point {
  return [x + Math.cos(angle) * distanceKm, y + Math.sin(angle) * distanceKm];
}

export function findNearestPoint(points: Point[], target: Point): Point {
  return points.reduce((nearest, point) =>
    getDistanceKm(point, target) < getDistanceKm(nearest, target) ? point : nearest,
  );
}

/** Midpoint displacement: splits each segment at a random offset until none exceeds `stepKm`. */
export function roughenLine(
  points: Point[],
  stepKm: number,
  roughness: number,
  random: Random,
): Point[] {
  const result = points.slice(0, 1);
  function appendSegment(start: Point, end: Point): void {
    const lengthKm = getDistanceKm(start, end);
    if (lengthKm <= stepKm) {
      result.push(end);
      return;
    }
    const midpoint = movePoint(
      interpolateSegment({ start, end }, 0.5),
      getAngle(start, end) + Math.PI / 2,
      (random() - 0.5) * roughness * lengthKm,
    );
    appendSegment(start, midpoint);
    appendSegment(midpoint, end);
  }
  for (const [start, end] of listAdjacentPairs(points)) appendSegment(start, end);
  return result;
}

/** One pass of Chaikin's corner cutting. Both ends stay fixed. */
export function smoothLine(points: Point[]): Point[] {
  const innerPoints = listAdjacentPairs(points).flatMap(([start, end]) => [
    interpolateSegment({ start, end }, 0.25),
    interpolateSegment({ start, end }, 0.75),
  ]);
  return [...points.slice(0, 1), ...innerPoints.slice(1, -1), ...points.slice(-1)];
}

export function createWindingLine(points: Point[], roughness: number, random: Random): Point[] {
  return smoothLine(smoothLine(roughenLine(points, 0.45, roughness, random)));
}

/** Clips `ring` to the points that are nearer to `site` than to any other of `sites`. */
export function clipToVoronoiCell(ring: Point[], site: Point, sites: Point[]): Point[] {
  const neighbors = sites
    .filter((other) => other !== site)
    .sort((first, second) => getDistanceKm(first, site) - getDistanceKm(second, site));
  return neighbors.reduce((cell, neighbor) => {
    const getMargin = (point: Point): number =>
      getDistanceKm(point, neighbor) ** 2 - getDistanceKm(point, site) ** 2;
    const clipped: Point[] = [];
    for (const [start, end] of listAdjacentPairs(cell)) {
      const startMargin = getMargin(start);
      const endMargin = getMargin(end);
      if (startMargin >= 0) clipped.push(start);
      if (startMargin * endMargin < 0) {
        clipped.push(interpolateSegment({ start, end }, startMargin / (startMargin - endMargin)));
      }
    }
    return [...clipped, ...clipped.slice(0, 1)];
  }, ring);
}
