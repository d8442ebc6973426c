import type { Bounds, Coordinates } from '@dispatch/common/domain/coordinates';
import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../ui/tokens';
import { centerBounds, getBounds } from '../map/map-bounds';
import type { MapCamera, MapViewProps } from '../map/map-view-props';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface PinCamera {
  /** Null until the user has chosen a point. */
  pin: Coordinates | null;
  isDragging: boolean;
  hasMoved: boolean;
  /** Moves the pin and zooms to the streets around it. */
  zoomToPin(coordinates: Coordinates): void;
  mapProps: Partial<Pick<MapViewProps, 'camera' | 'onPress' | 'onUserMove' | 'onMoveEnd'>>;
}

/** Keeps a pin at the center of the map: a drag moves the pin, and any other change the camera. */
export function usePinCamera(initialCoordinates: Coordinates | null): PinCamera {
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const createCamera = (bounds: Bounds | undefined): MapCamera | undefined =>
    bounds && { bounds, padding: NO_PADDING, durationMs };
  const [initialPin] = useState(initialCoordinates);
  const [movedPin, setMovedPin] = useState<Coordinates>();
  const pin = movedPin ?? initialPin;
  const [camera, setCamera] = useState(() => createCamera(getBounds(pin ? [pin] : [])));
  const [isDragging, setIsDragging] = useState(false);
  const visibleBoundsRef = useRef(camera?.bounds);

  function movePin(coordinates: Coordinates, bounds = getBounds([coordinates])): void {
    setIsDragging(false);
    setMovedPin(coordinates);
    setCamera(createCamera(bounds));
  }

  return {
    pin,
    isDragging,
    hasMoved: movedPin !== undefined,
    zoomToPin: (coordinates) => movePin(coordinates),
    mapProps: {
      camera,
      onPress(coordinates) {
        // The first tap, on the whole province, zooms in. A later one keeps the zoom level.
        const visibleBounds = pin ? visibleBoundsRef.current : undefined;
        movePin(coordinates, visibleBounds && centerBounds(visibleBounds, coordinates));
      },
      onUserMove: () => setIsDragging(true),
      onMoveEnd({ center, bounds }) {
        visibleBoundsRef.current = bounds;
        if (isDragging) setMovedPin(center);
        setIsDragging(false);
      },
    },
  };
}
