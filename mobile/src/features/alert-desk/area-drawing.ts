import { MAX_ALERT_POLYGON_COUNT, MAX_RING_POSITION_COUNT } from '@dispatch/common/api/alerts';
import {
  type AlertArea,
  closeRing,
  createCircleArea,
  createPolygonArea,
  type Ring,
} from '@dispatch/common/domain/alert-area';
import { type Coordinates, type LngLat, toLngLat } from '@dispatch/common/domain/coordinates';

const DEFAULT_RADIUS_KM = 3;
const MIN_RING_POSITION_COUNT = 4;

/** Holds the state of both modes, so that switching between them loses nothing. */
export interface AreaDrawing {
  mode: 'circle' | 'polygons';
  center: Coordinates | null;
  radiusKm: number;
  finishedRings: Ring[];
  /** The polygon that is being drawn. */
  vertices: LngLat[];
}

export function createDrawing(area: AlertArea | null): AreaDrawing {
  const { centerLat = null, centerLng = null, radiusKm, polygons } = area ?? {};
  return {
    mode: polygons ? 'polygons' : 'circle',
    center: centerLat === null || centerLng === null ? null : { lat: centerLat, lng: centerLng },
    radiusKm: radiusKm ?? DEFAULT_RADIUS_KM,
    finishedRings: polygons ?? [],
    vertices: [],
  };
}

export function addPoint(drawing: AreaDrawing, point: Coordinates): AreaDrawing {
  if (drawing.mode === 'circle') return { ...drawing, center: point };
  const vertices = [...drawing.vertices, toLngLat(point)];
  const isOverLimit =
    drawing.finishedRings.length >= MAX_ALERT_POLYGON_COUNT ||
    vertices.length >= MAX_RING_POSITION_COUNT;
  return isOverLimit ? drawing : { ...drawing, vertices };
}

/** Removes the last vertex, or without one the last finished polygon. */
export function undoLastStep(drawing: AreaDrawing): AreaDrawing {
  return drawing.vertices.length > 0
    ? { ...drawing, vertices: drawing.vertices.slice(0, -1) }
    : { ...drawing, finishedRings: drawing.finishedRings.slice(0, -1) };
}

export function canFinishPolygon(drawing: AreaDrawing): boolean {
  return closeRing(drawing.vertices).length >= MIN_RING_POSITION_COUNT;
}

export function finishPolygon(drawing: AreaDrawing): AreaDrawing {
  if (!canFinishPolygon(drawing)) return drawing;
  return {
    ...drawing,
    finishedRings: [...drawing.finishedRings, closeRing(drawing.vertices)],
    vertices: [],
  };
}

/** Returns null until the drawing encloses an area. */
export function getDrawnArea(drawing: AreaDrawing): AlertArea | null {
  if (drawing.mode === 'circle')
    return drawing.center && createCircleArea(drawing.center, drawing.radiusKm);
  const { finishedRings } = finishPolygon(drawing);
  return finishedRings.length > 0 ? createPolygonArea(finishedRings) : null;
}
