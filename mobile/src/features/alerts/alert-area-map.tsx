import type { Coordinates } from '@dispatch/common/domain/coordinates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../ui/use-theme';
import { createOwnPositionMarker } from '../map/own-position-marker';
import { ProvinceMap } from '../map/province-map';
import { createAlertOverlay, type DrawnAlert, getAreaBounds } from './alert-appearance';

interface AlertAreaMapProps {
  alert: DrawnAlert;
  position?: Coordinates | null;
}

/** A still map for the top of a card. */
export function AlertAreaMap({ alert, position }: AlertAreaMapProps): ReactNode {
  const theme = useTheme();
  return (
    <View style={{ height: 240 }}>
      <ProvinceMap
        isInteractive={false}
        bounds={getAreaBounds([alert])}
        overlays={[createAlertOverlay([alert], theme)]}
        markers={position ? [createOwnPositionMarker(position)] : []}
      />
    </View>
  );
}
