import type { Bounds } from '@dispatch/common/domain/coordinates';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, MapPadding } from './map-view-props';

const CAMERA_DURATION_MS = 600;

interface MapCameraControl {
  camera: MapCamera | undefined;
  isFollowing: boolean;
  stopFollowing(): void;
  resumeFollowing(): void;
}

/** Follows `bounds` until the user moves the map. */
export function useMapCamera(bounds: Bounds | undefined, padding: MapPadding): MapCameraControl {
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const target = bounds && { bounds, padding, durationMs };
  const [camera, setCamera] = useState(target);
  const [isFollowing, setIsFollowing] = useState(true);
  if (isFollowing && JSON.stringify(target) !== JSON.stringify(camera)) setCamera(target);
  return {
    camera,
    isFollowing,
    stopFollowing: () => setIsFollowing(false),
    resumeFollowing() {
      setIsFollowing(true);
      setCamera(target);
    },
  };
}
