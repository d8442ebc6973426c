import type { Bounds } from '@dispatch/common/domain/coordinates';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapCamera } from './map-view-props';
import { useMapCamera } from './use-map-camera';

/** Clears a floating header and a MapPanel. */
const PADDING = { top: 88, right: 36, bottom: 60, left: 36 };

interface FocusCamera {
  camera: MapCamera | undefined;
  /** Moves to `bounds`, or without them back to the default, also after the user moved the map. */
  focusBounds(bounds?: Bounds): void;
  /** Keeps the camera where it is when the default bounds change. */
  holdCamera(): void;
}

export function useFocusCamera(defaultBounds: Bounds | undefined): FocusCamera {
  const insets = useSafeAreaInsets();
  const [focusedBounds, setFocusedBounds] = useState<Bounds>();
  const { camera, stopFollowing, resumeFollowing } = useMapCamera(focusedBounds ?? defaultBounds, {
    ...PADDING,
    top: PADDING.top + insets.top,
  });
  return {
    camera,
    focusBounds(bounds) {
      setFocusedBounds(bounds);
      resumeFollowing();
    },
    holdCamera: stopFollowing,
  };
}
