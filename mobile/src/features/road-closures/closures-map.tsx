import type { RoadSection } from '@dispatch/common/api/road-closures';
import type { Bounds, Coordinates } from '@dispatch/common/domain/coordinates';
import { type ReactNode, useState } from 'react';
import { centerBounds } from '../map/map-bounds';
import type { MapViewProps } from '../map/map-view-props';
import { ProvinceMap } from '../map/province-map';
import { useMapCamera } from '../map/use-map-camera';

/** About 1.3 km wide: enough context, and streets far enough apart to tap. */
const FOCUS_EXTENT: Bounds = [0, 0, 0.012, 0.012];

interface ClosuresMapProps extends Pick<MapViewProps, 'onPress'> {
  /** The map moves whenever this object changes. Null shows the province. */
  focus: Coordinates | null;
  highlightedSection?: RoadSection | null;
  topInset: number;
  bottomInset: number;
}

export function ClosuresMap({
  focus,
  highlightedSection,
  ...mapProps
}: ClosuresMapProps): ReactNode {
  const { topInset: top, bottomInset: bottom } = mapProps;
  const { camera, stopFollowing, resumeFollowing } = useMapCamera(
    focus ? centerBounds(FOCUS_EXTENT, focus) : undefined,
    { top, bottom, left: 0, right: 0 },
  );
  const [followedFocus, setFollowedFocus] = useState(focus);
  if (focus !== followedFocus) {
    setFollowedFocus(focus);
    resumeFollowing();
  }
  return (
    <ProvinceMap
      {...mapProps}
      camera={camera}
      onUserMove={stopFollowing}
      route={highlightedSection?.geometry.coordinates}
      markers={
        highlightedSection ? [{ ...highlightedSection, id: 'section', tone: 'progress' }] : []
      }
    />
  );
}
